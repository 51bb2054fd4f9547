import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {onTestFinished} from 'vitest';
import {findAfternoonTimeZone} from '../../dev/demoSalon/timeZone.js';
import {createClient, createShop} from './builders.js';
import {waitUntil} from './concurrency.js';

/** Runs an entry point of the server in a child process, which is killed when the test ends. */
export function spawnEntryPoint(path, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: {...process.env, HOST: '127.0.0.1', PORT: '0', ...environment},
  });
  let output = '';
  child.stdout.on('data', data => (output += data));
  child.stderr.on('data', data => (output += data));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return {child, getOutput: () => output, waitForExit: () => exitCode};
}

export async function startServerProcess(databaseUrl) {
  const serverProcess = spawnEntryPoint('src/main.ts', {
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'info',
  });
  const [, port] = await waitUntil(() =>
    serverProcess.getOutput().match(/"port":(\d+),"msg":"Server started"/),
  );
  return {...serverProcess, url: `http://127.0.0.1:${port}`};
}

/** A server process uses the system clock, so the shop gets a zone that is far from midnight. */
export function createProcessShop(context, {url}) {
  context.clock.set(new Date());
  const timeZone = findAfternoonTimeZone(new Date());
  return createShop({context, url}, {timeZone});
}

/** Returns `shop` with its manager connected to another server process. */
export function connectShop(shop, {url}) {
  const client = createClient({url}, shop.manager.token);
  return {
    ...shop,
    server: {...shop.server, url},
    manager: {...shop.manager, client},
  };
}
