import {createApp} from './app.js';
import {loadConfig} from './config.js';
import {runEntryPoint, waitForShutdownSignal} from './entryPoint.js';
import {closeContext, createProductionContext} from './productionContext.js';
import {startServer} from './server.js';

await runEntryPoint(async () => {
  const config = loadConfig();
  const context = createProductionContext(config);
  const requestListener = createApp(context, config.trustedProxyCount);
  const server = await startServer({...config, context, requestListener});
  const shutdownSignal = waitForShutdownSignal();
  context.logger.info({port: server.port}, 'Server started');

  await shutdownSignal;
  context.logger.info('Server stopping');
  await server.stop();
  await closeContext(context);
});
