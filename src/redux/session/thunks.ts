import {api} from '../../api/generatedApi';
import type {AppThunk} from '../store';
import {
  sessionEnded,
  sessionRestored,
  sessionStarted,
  type SignOutReason,
} from './slice';

export function refreshAccount(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      api.endpoints.getAccount.initiate(undefined, {track: false}),
    );
  };
}

/** Removes the token, the notifications and every stored trace of the account from this phone. */
export function endSession(
  reason: SignOutReason | null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {tokenStorage, notifications}) => {
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    await Promise.all([tokenStorage.clearToken(), notifications.clearAll()]);
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {tokenStorage}) => {
    let token: string | null;
    try {
      // The iOS Keychain survives an uninstall.
      token = getState().session.hasLaunched
        ? await tokenStorage.readToken()
        : null;
    } catch {
      // The failure can be temporary, so the token is kept for the next launch.
      dispatch(sessionEnded(null));
      return;
    }
    if (!token) {
      await dispatch(endSession(null));
      return;
    }
    dispatch(sessionRestored(token));
    await dispatch(refreshAccount());
  };
}

export function startSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {tokenStorage}) => {
    await tokenStorage.writeToken(token);
    dispatch(sessionStarted(token));
    await dispatch(refreshAccount());
  };
}

/** Signs out on this phone even if the server is unreachable; the session then expires there. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(api.endpoints.signOut.initiate(undefined, {track: false}));
    await dispatch(endSession('requested'));
  };
}
