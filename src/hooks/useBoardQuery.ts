import {selectBoard, selectBoardLoadErrorCode} from '../redux/board/selectors';
import {refreshBoard} from '../redux/board/thunks';
import {useAppDispatch, useAppSelector} from '../redux/store';

/** Presents the stored board to `QueryView`. It has an error only while there is no board to show. */
export function useBoardQuery() {
  const dispatch = useAppDispatch();
  const board = useAppSelector(selectBoard);
  const errorCode = useAppSelector(selectBoardLoadErrorCode);
  return {
    currentData: board ?? undefined,
    error: !board && errorCode ? {code: errorCode} : undefined,
    refetch: () => dispatch(refreshBoard()),
  };
}
