import {loadConfig} from '../config.js';
import {runEntryPoint} from '../entryPoint.js';
import {closeContext, createProductionContext} from '../productionContext.js';
import {runAdminCommand} from './adminCommands.js';

await runEntryPoint(async () => {
  const context = createProductionContext(loadConfig());
  console.log(await runAdminCommand(context, process.argv.slice(2)));
  await closeContext(context);
});
