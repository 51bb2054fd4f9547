import type {RootState} from '../store';

export const selectConnectionStatus = (state: RootState) =>
  state.connection.status;

export const selectClockOffsetMs = (state: RootState) =>
  state.connection.clockOffsetMs;

export const selectLastUpdateAt = (state: RootState) =>
  state.connection.lastUpdateAt ?? state.board.snapshot?.serverTime;
