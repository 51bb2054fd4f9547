import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {type Account, api} from '../../api/generatedApi';

export type SignOutReason = 'requested' | 'expired' | 'deactivated' | 'deleted';

export interface SessionState {
  /** False until the token has been read from secure storage. */
  isRestored: boolean;
  token: string | null;
  account: Account | null;
  hasAccountLoadFailed: boolean;
  signOutReason: SignOutReason | null;
  /** A deletion also closes the socket, and the 401 that follows can precede its own response. */
  isDeletingAccount: boolean;
  /** False on the first launch after an install, when a Keychain token is a leftover. */
  hasLaunched: boolean;
}

const initialState: SessionState = {
  isRestored: false,
  token: null,
  account: null,
  hasAccountLoadFailed: false,
  signOutReason: null,
  isDeletingAccount: false,
  hasLaunched: false,
};

const signedOutState = {...initialState, isRestored: true, hasLaunched: true};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (state, {payload: token}: PayloadAction<string>) => ({
      ...signedOutState,
      token,
      account: state.account,
    }),
    sessionStarted: (_state, {payload: token}: PayloadAction<string>) => ({
      ...signedOutState,
      token,
    }),
    sessionEnded: (
      state,
      {payload}: PayloadAction<SignOutReason | null>,
    ): SessionState => ({
      ...signedOutState,
      signOutReason:
        state.isDeletingAccount && payload === 'expired' ? 'deleted' : payload,
    }),
  },
  extraReducers: builder => {
    const {deleteAccount, getAccount, joinShop} = api.endpoints;
    builder
      .addMatcher(
        isAnyOf(getAccount.matchFulfilled, joinShop.matchFulfilled),
        (state, {payload}) => {
          state.account = payload;
          state.hasAccountLoadFailed = false;
        },
      )
      .addMatcher(getAccount.matchRejected, state => {
        state.hasAccountLoadFailed = true;
      })
      .addMatcher(deleteAccount.matchPending, state => {
        state.isDeletingAccount = true;
      })
      .addMatcher(deleteAccount.matchRejected, state => {
        state.isDeletingAccount = false;
      });
  },
});

export const {sessionRestored, sessionStarted, sessionEnded} =
  sessionSlice.actions;
