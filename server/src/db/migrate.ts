import {Migrator} from 'kysely';
import {migrations} from '../../migrations/index.js';
import type {Database} from './database.js';

/** Applies pending migrations under Kysely's advisory lock and returns their names. */
export async function migrateDatabase(db: Database): Promise<string[]> {
  const migrator = new Migrator({
    db,
    provider: {getMigrations: async () => migrations},
  });
  const {error, results = []} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
  return results.map(result => result.migrationName);
}
