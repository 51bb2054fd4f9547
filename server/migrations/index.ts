import type {Migration} from 'kysely';
import * as accounts from './0001_accounts.js';
import * as shops from './0002_shops.js';
import * as shifts from './0003_shifts.js';
import * as turns from './0004_turns.js';

/** Applied in key order. A released migration is never edited or renamed. */
export const migrations: Record<string, Migration> = {
  '0001_accounts': accounts,
  '0002_shops': shops,
  '0003_shifts': shifts,
  '0004_turns': turns,
};
