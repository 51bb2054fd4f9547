import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Board} from '../../api/generatedApi';
import {sessionEnded} from '../session/slice';

/**
 * Messages that race differ by moments. A lower version that is this much
 * newer comes from a database that was restored from a backup.
 */
const MAX_REORDERING_MS = 30_000;

export interface BoardState {
  snapshot: Board | null;
  /** False while `snapshot` is the one read from storage. */
  isFromServer: boolean;
  loadErrorCode: string | null;
  /** The assigned turn for which the banner and the haptic have fired. */
  alertedTurnId: string | null;
  /** The turn that the My Turn sheet shows. */
  openTurnId: string | null;
}

const initialState: BoardState = {
  snapshot: null,
  isFromServer: false,
  loadErrorCode: null,
  alertedTurnId: null,
  openTurnId: null,
};

function isOutdated(board: Board, current: Board): boolean {
  const ageMs = Date.parse(board.serverTime) - Date.parse(current.serverTime);
  return (
    board.shopId === current.shopId &&
    board.version < current.version &&
    ageMs < MAX_REORDERING_MS
  );
}

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    boardReceived(state, {payload: board}: PayloadAction<Board>) {
      const current = state.isFromServer ? state.snapshot : null;
      if (!current || !isOutdated(board, current)) {
        state.snapshot = board;
        state.isFromServer = true;
        state.loadErrorCode = null;
      }
    },
    boardLoadFailed(state, {payload: errorCode}: PayloadAction<string>) {
      state.loadErrorCode = errorCode;
    },
    /** A stored snapshot that cannot be rendered is corrupt; the next response replaces it. */
    renderFailed(state) {
      if (!state.isFromServer) {
        state.snapshot = null;
      }
    },
    alertedTurnChanged(state, {payload}: PayloadAction<string | null>) {
      state.alertedTurnId = payload;
    },
    myTurnOpened(state, {payload: turnId}: PayloadAction<string>) {
      state.openTurnId = turnId;
    },
    myTurnClosed(state) {
      state.openTurnId = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const {
  boardReceived,
  boardLoadFailed,
  renderFailed,
  alertedTurnChanged,
  myTurnOpened,
  myTurnClosed,
} = boardSlice.actions;
