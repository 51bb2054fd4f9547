import {createMigrate, type PersistedState} from 'redux-persist';

/** Increment it, and add a migration, when a persisted value changes shape. */
export const STORAGE_VERSION = 1;

/** Each function receives one slice stored by the previous version. */
export const migrateStoredSlice = createMigrate({
  // No release precedes version 1, so anything older is discarded.
  1: () => undefined,
});

/** The board is a cache: one stored by any other version is discarded and fetched again. */
export async function migrateStoredBoard(
  state: PersistedState,
): Promise<PersistedState> {
  return state?._persist?.version === STORAGE_VERSION ? state : undefined;
}
