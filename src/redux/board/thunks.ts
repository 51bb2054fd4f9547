import {getErrorCode} from '../../api/errors';
import {api, type Board, type LiveMessage} from '../../api/generatedApi';
import {serverTimeReceived} from '../connection/slice';
import {refreshAccount} from '../session/thunks';
import type {AppThunk} from '../store';
import {selectBoardVersion} from './selectors';
import {boardLoadFailed, boardReceived} from './slice';

function receiveBoard(board: Board): AppThunk {
  return dispatch => {
    dispatch(serverTimeReceived(board.serverTime));
    dispatch(boardReceived(board));
  };
}

export function refreshBoard(): AppThunk<Promise<void>> {
  return async dispatch => {
    const {data: board, error} = await dispatch(
      api.endpoints.getBoard.initiate(undefined, {track: false}),
    );
    if (board) {
      dispatch(receiveBoard(board));
    } else {
      dispatch(boardLoadFailed(getErrorCode(error)));
    }
  };
}

export function receiveLiveMessage(
  message: Exclude<LiveMessage, {type: 'push'}>,
): AppThunk {
  return (dispatch, getState) => {
    switch (message.type) {
      case 'turn.assigned':
      case 'turn.updated':
      case 'rotation.changed':
        dispatch(receiveBoard(message.payload.board));
        break;
      case 'heartbeat':
        dispatch(serverTimeReceived(message.serverTime));
        if (message.version > (selectBoardVersion(getState()) ?? -1)) {
          dispatch(refreshBoard());
        }
        break;
      case 'account.changed':
        dispatch(refreshAccount());
        break;
    }
  };
}
