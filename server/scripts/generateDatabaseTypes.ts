import {execFileSync} from 'node:child_process';
import {
  createDatabaseName,
  dropDatabase,
  ensureMigratedDatabase,
} from '../dev/postgres.js';

const databaseName = createDatabaseName('codegen');
const databaseUrl = await ensureMigratedDatabase(databaseName);
try {
  execFileSync(
    'kysely-codegen',
    [
      '--dialect=postgres',
      '--camel-case',
      '--out-file=src/db/generatedTypes.ts',
    ],
    {stdio: 'inherit', env: {...process.env, DATABASE_URL: databaseUrl}},
  );
} finally {
  await dropDatabase(databaseName);
}
