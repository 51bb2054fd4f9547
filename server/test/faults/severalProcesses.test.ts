import {expect, onTestFinished} from 'vitest';
import {
  createDatabaseName,
  dropDatabase,
  ensureDatabase,
} from '../../dev/postgres.js';
import {createSession} from '../../src/services/sessions.js';
import {
  assignTurn,
  clockInTechnician,
  createClient,
} from '../support/builders.js';
import {registerDevice} from '../support/devices.js';
import {test} from '../support/fixtures.js';
import {openLiveClient} from '../support/liveClient.js';
import {
  connectShop,
  createProcessShop,
  spawnEntryPoint,
  startServerProcess,
} from '../support/serverProcess.js';

async function startTwoProcesses(databaseUrl, context) {
  const [first, second] = await Promise.all([
    startServerProcess(databaseUrl),
    startServerProcess(databaseUrl),
  ]);
  return {first, second, shop: await createProcessShop(context, first)};
}

test('actions on either process reach the sockets of both, in version order', async ({
  databaseUrl,
  context,
}) => {
  const {first, second, shop} = await startTwoProcesses(databaseUrl, context);
  const clients = [
    await openLiveClient(first, shop.manager),
    await openLiveClient(second, shop.manager),
  ];

  await Promise.all(
    [shop, connectShop(shop, second)].flatMap(connectedShop =>
      Array.from({length: 10}, () => clockInTechnician(connectedShop, 'Mai')),
    ),
  );

  for (const client of clients) {
    await client.waitForBoard(board => board.rotation.length === 20);
    const versions = client.getBoards().map(board => board.version);
    expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
  }
});

test('a deadline fires once with two processes', async ({
  databaseUrl,
  context,
}) => {
  const {first, second, shop} = await startTwoProcesses(databaseUrl, context);
  const mai = await clockInTechnician(shop, 'Mai');
  const clients = [
    await openLiveClient(first, mai),
    await openLiveClient(second, mai),
  ];
  const {db, clock} = context;

  clock.advanceMinutes(-300);
  await db
    .updateTable('shifts')
    .set({clockInAt: clock.now()})
    .where('shopId', '=', shop.id)
    .execute();
  await db
    .updateTable('shops')
    .set({nextDeadlineAt: clock.now()})
    .where('id', '=', shop.id)
    .execute();

  for (const client of clients) {
    await client.waitForBoard(board => board.rotation[0].status === 'on_break');
  }
  // A process finishes its running pass before it exits.
  for (const serverProcess of [first, second]) {
    serverProcess.child.kill('SIGTERM');
    await serverProcess.waitForExit();
  }
  const events = await db
    .selectFrom('auditEvents')
    .select('action')
    .where('shopId', '=', shop.id)
    .orderBy('id')
    .execute();
  expect(events).toEqual([{action: 'shift.opened'}, {action: 'break.started'}]);
});

test('a push reaches a device on the other process, and no signed-out device', async ({
  databaseUrl,
  context,
}) => {
  const {second, shop} = await startTwoProcesses(databaseUrl, context);
  const mai = await clockInTechnician(shop, 'Mai');
  const token = await createSession(context.db, mai.userId, new Date());
  const oldPhone = {token, client: createClient(second, token)};
  await registerDevice(oldPhone);
  await registerDevice(mai);
  const oldClient = await openLiveClient(second, oldPhone);
  const client = await openLiveClient(second, mai);
  await oldPhone.client.post('/auth/logout').expect(204);

  const turn = await assignTurn(shop, mai);

  const {payload} = await client.waitForMessage('push');
  expect(payload).toMatchObject({type: 'turn.assigned', turnId: turn.id});
  expect(await oldClient.waitForClose()).toBe(4401);
  expect(oldClient.messages.filter(({type}) => type === 'push')).toEqual([]);
});

test('two processes can run the migrations at once', async () => {
  const databaseName = createDatabaseName('test');
  const environment = {DATABASE_URL: await ensureDatabase(databaseName)};
  onTestFinished(() => dropDatabase(databaseName));

  const runs = [1, 2].map(() =>
    spawnEntryPoint('src/cli/migrate.ts', environment),
  );

  expect(await Promise.all(runs.map(run => run.waitForExit()))).toEqual([0, 0]);
  expect(runs.map(run => run.getOutput()).sort()).toEqual([
    expect.stringMatching(/^Applied 0001_accounts, /),
    'The database is up to date.\n',
  ]);
});
