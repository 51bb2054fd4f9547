import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {persistReducer, persistStore, type Storage} from 'redux-persist';
import {api} from '../api/generatedApi';
import type {AppDependencies} from '../types/dependencies';
import {boardSlice} from './board/slice';
import {connectionSlice} from './connection/slice';
import {
  migrateStoredBoard,
  migrateStoredSlice,
  STORAGE_VERSION,
} from './migrations';
import {notificationsSlice} from './notifications/slice';
import {createResponseListeners} from './responseListeners';
import {sessionSlice} from './session/slice';
import {restoreSession} from './session/thunks';
import {settingsSlice} from './settings/slice';

/** Each slice has its own storage key, so one unreadable value does not discard the others. */
function createRootReducer(storage: Storage) {
  const config = {
    storage,
    version: STORAGE_VERSION,
    migrate: migrateStoredSlice,
  };
  return combineReducers({
    [api.reducerPath]: api.reducer,
    session: persistReducer(
      {...config, key: 'session', whitelist: ['account', 'hasLaunched']},
      sessionSlice.reducer,
    ),
    board: persistReducer(
      {
        ...config,
        key: 'board',
        whitelist: ['snapshot', 'alertedTurnId'],
        migrate: migrateStoredBoard,
      },
      boardSlice.reducer,
    ),
    connection: persistReducer(
      {...config, key: 'connection', whitelist: ['clockOffsetMs']},
      connectionSlice.reducer,
    ),
    notifications: notificationsSlice.reducer,
    settings: persistReducer(
      {...config, key: 'settings'},
      settingsSlice.reducer,
    ),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<
  RootState,
  AppDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;

export function createAppStore(dependencies: AppDependencies) {
  const store = configureStore({
    reducer: createRootReducer(dependencies.keyValueStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // redux-persist dispatches actions that carry functions.
        serializableCheck: false,
        // Immer already freezes the state.
        immutableCheck: false,
      })
        .prepend(createResponseListeners())
        .concat(api.middleware),
  });
  const persistor = persistStore(store, null, () =>
    store.dispatch(restoreSession()),
  );
  return {store, persistor};
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
