import type {ReactNode} from 'react';
import type {Board} from '../../api/generatedApi';
import {LoadError, Skeleton} from '../../components/ui';
import {
  selectBoard,
  selectBoardLoadErrorCode,
} from '../../redux/board/selectors';
import {refreshBoard} from '../../redux/board/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/store';

interface Props {
  children: (board: Board) => ReactNode;
}

/** Renders the stored board, or the loading or error state while there is none. */
const BoardView = ({children}: Props) => {
  const dispatch = useAppDispatch();
  const board = useAppSelector(selectBoard);
  const errorCode = useAppSelector(selectBoardLoadErrorCode);

  if (board) {
    return children(board);
  }
  return errorCode ? (
    <LoadError
      isOffline={errorCode === 'NO_CONNECTION'}
      onRetry={() => dispatch(refreshBoard())}
    />
  ) : (
    <Skeleton hasBanner />
  );
};

export default BoardView;
