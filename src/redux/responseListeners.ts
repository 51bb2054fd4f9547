import {
  createListenerMiddleware,
  isFulfilled,
  isRejectedWithValue,
} from '@reduxjs/toolkit';
import type {RequestMeta} from '../api/baseQuery';
import {getErrorCode} from '../api/errors';
import {refreshBoard} from './board/thunks';
import {selectConnectionStatus} from './connection/selectors';
import {selectSessionPhase, selectToken} from './session/selectors';
import {endSession, refreshAccount} from './session/thunks';
import type {AppDispatch, RootState} from './store';

/** Creates the middleware for the reactions that apply to every API response. */
export function createResponseListeners() {
  const listeners = createListenerMiddleware();
  const listen = listeners.startListening.withTypes<RootState, AppDispatch>();

  listen({
    predicate: action => isRejectedWithValue(action),
    effect({payload}, {dispatch, getState}) {
      if (!selectToken(getState())) {
        return;
      }
      switch (getErrorCode(payload)) {
        case 'UNAUTHENTICATED':
          return dispatch(endSession('expired'));
        case 'MEMBERSHIP_INACTIVE':
          return dispatch(endSession('deactivated'));
        case 'NO_SHOP':
        case 'SHOP_INACTIVE':
        case 'FORBIDDEN':
          return dispatch(refreshAccount());
      }
    },
  });

  // A write that timed out may have succeeded, a refused one implies an outdated
  // board, and without the live feed the result of any write has to be fetched.
  listen({
    predicate: action => isFulfilled(action) || isRejectedWithValue(action),
    effect(action, {dispatch, getState}) {
      const {baseQueryMeta} = action.meta as {baseQueryMeta?: RequestMeta};
      const state = getState();
      const isResultBroadcast =
        isFulfilled(action) && selectConnectionStatus(state) === 'live';
      if (
        baseQueryMeta?.isWrite &&
        selectSessionPhase(state) === 'inShop' &&
        !isResultBroadcast
      ) {
        return dispatch(refreshBoard());
      }
    },
  });

  return listeners.middleware;
}
