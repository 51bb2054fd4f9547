import {loadConfig} from '../config.js';
import {migrateDatabase} from '../db/migrate.js';
import {runEntryPoint} from '../entryPoint.js';
import {closeContext, createProductionContext} from '../productionContext.js';

await runEntryPoint(async () => {
  const context = createProductionContext(loadConfig());
  const migrationNames = await migrateDatabase(context.db);
  console.log(
    migrationNames.length > 0
      ? `Applied ${migrationNames.join(', ')}.`
      : 'The database is up to date.',
  );
  await closeContext(context);
});
