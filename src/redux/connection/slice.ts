import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded} from '../session/slice';

/** Network latency varies the measured offset; smaller changes would only make timers jitter. */
const MIN_OFFSET_CHANGE_MS = 1000;

export interface ConnectionState {
  status: 'connecting' | 'live' | 'reconnecting';
  /** The server time of the last board or heartbeat. */
  lastUpdateAt: string | null;
  /** Server time minus phone time. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  status: 'connecting',
  lastUpdateAt: null,
  clockOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionOpened(state) {
      state.status = 'live';
    },
    connectionDropped(state) {
      state.status = 'reconnecting';
    },
    serverTimeReceived: {
      prepare: (serverTime: string) => ({
        payload: {serverTime, offsetMs: Date.parse(serverTime) - Date.now()},
      }),
      reducer(
        state,
        {payload}: PayloadAction<{serverTime: string; offsetMs: number}>,
      ) {
        state.lastUpdateAt = payload.serverTime;
        const changeMs = Math.abs(payload.offsetMs - state.clockOffsetMs);
        if (changeMs >= MIN_OFFSET_CHANGE_MS) {
          state.clockOffsetMs = payload.offsetMs;
        }
      },
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const {connectionOpened, connectionDropped, serverTimeReceived} =
  connectionSlice.actions;
