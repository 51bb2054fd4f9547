import cors from 'cors';
import express from 'express';
import {createApp} from '../src/app.js';
import {loadConfig} from '../src/config.js';
import {runEntryPoint, waitForShutdownSignal} from '../src/entryPoint.js';
import {
  closeContext,
  createProductionContext,
} from '../src/productionContext.js';
import {startServer} from '../src/server.js';
import {seedDemoSalon} from './demoSalon/index.js';
import logins from './demoSalon/logins.json' with {type: 'json'};
import {ensureMigratedDatabase} from './postgres.js';

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

function printDemoLogins(invite: {email: string; inviteCode: string}): void {
  console.log(`Demo logins, all with the password ${logins.password}:`);
  for (const {email, name, role} of logins.accounts) {
    console.log(`  ${email.padEnd(20)} ${name} (${role})`);
  }
  console.log(`Pending invite: code ${invite.inviteCode} for ${invite.email}`);
}

await runEntryPoint(async () => {
  const config = loadConfig({
    // The demo logins are public, so other machines get access only if HOST is set.
    HOST: '127.0.0.1',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: await ensureMigratedDatabase('turnbloom_dev'),
  });
  const context = createProductionContext(config);
  const {invite} = await seedDemoSalon(context);

  const requestListener = express().use(
    cors({origin: PREVIEW_ORIGIN}),
    createApp(context, config.trustedProxyCount),
  );
  const server = await startServer({...config, context, requestListener});
  console.log(`API: http://${config.host}:${server.port}`);
  printDemoLogins(invite);

  await waitForShutdownSignal();
  await server.stop();
  await closeContext(context);
});
