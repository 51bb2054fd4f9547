import {sql} from 'kysely';
import {expect, onTestFinished, vi} from 'vitest';
import {startNotificationListener} from '../../src/db/notificationListener.js';
import {sendNotification} from '../../src/db/notifications.js';
import {
  assignTurn,
  clockInTechnician,
  createMember,
  requestAssignment,
} from '../support/builders.js';
import {waitUntil} from '../support/concurrency.js';
import {startDatabaseProxy} from '../support/databaseProxy.js';
import {test} from '../support/fixtures.js';
import {getUpgradeRefusal, openLiveClient} from '../support/liveClient.js';
import {lockRow, waitForLockWait} from '../support/locks.js';
import {
  connectShop,
  createProcessShop,
  startServerProcess,
} from '../support/serverProcess.js';

const UNAVAILABLE = {status: 503, body: {code: 'DATABASE_UNAVAILABLE'}};

/** Starts a process that reaches the database through a proxy. `shop` uses the unaffected `server`. */
async function startProxiedProcess(databaseUrl, server) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const serverProcess = await startServerProcess(proxy.databaseUrl);
  const shop = await createProcessShop(server.context, server);
  return {proxy, serverProcess, shop};
}

/** Returns a client for which the server has finished the queries that follow an upgrade. */
async function openSettledClient(serverProcess, shop, member) {
  const client = await openLiveClient(serverProcess, member);
  await sendNotification(shop.server.context.db, {
    kind: 'shop',
    shopId: shop.id,
  });
  await client.waitForMessage('account.changed');
  await clockInTechnician(shop, 'Linh');
  await client.waitForMessage('rotation.changed');
  return client;
}

test('a process answers 503 during an outage and recovers by itself', async ({
  databaseUrl,
  server,
}) => {
  const {proxy, serverProcess, shop} = await startProxiedProcess(
    databaseUrl,
    server,
  );
  const {client, token} = connectShop(shop, serverProcess).manager;
  await client.get('/board').expect(200);

  proxy.disconnect();
  expect(await client.get('/board')).toMatchObject(UNAVAILABLE);
  expect(await client.get('/health')).toMatchObject(UNAVAILABLE);
  expect(
    await getUpgradeRefusal(serverProcess, `/live?token=${token}`),
  ).toMatchObject(UNAVAILABLE);

  proxy.restore();
  await client.get('/board').expect(200);
});

test('a socket gets the board that changed during an outage', async ({
  databaseUrl,
  server,
}) => {
  const {proxy, serverProcess, shop} = await startProxiedProcess(
    databaseUrl,
    server,
  );
  const mai = await clockInTechnician(shop, 'Mai');
  const client = await openSettledClient(serverProcess, shop, mai);

  proxy.disconnect();
  const turn = await assignTurn(shop, mai);
  await waitUntil(() =>
    serverProcess.getOutput().includes('LISTEN reconnection failed'),
  );
  proxy.restore();

  const board = await client.waitForBoard(({activeTurns}) => activeTurns[0]);
  expect(board.activeTurns).toEqual([turn]);
});

test('a socket whose session was revoked during an outage is closed with 4401', async ({
  databaseUrl,
  server,
}) => {
  const {proxy, serverProcess, shop} = await startProxiedProcess(
    databaseUrl,
    server,
  );
  const mai = await createMember(shop, 'Mai');
  const client = await openSettledClient(serverProcess, shop, mai);

  proxy.disconnect();
  await mai.client.post('/auth/logout').expect(204);
  proxy.restore();

  expect(await client.waitForClose()).toBe(4401);
});

test('terminated backends fail the open transaction with 503, and the board catches up', async ({
  databaseUrl,
  context,
}) => {
  const url = new URL(databaseUrl);
  url.searchParams.set('application_name', 'terminated');
  const serverProcess = await startServerProcess(url.href);
  const shop = await createProcessShop(context, serverProcess);
  const mai = await clockInTechnician(shop, 'Mai');
  const client = await openSettledClient(serverProcess, shop, mai);
  client.messages.length = 0;
  const transaction = await lockRow(context, 'shops', 'id', shop.id);
  const pendingResponse = requestAssignment(shop, mai).then(
    response => response,
  );
  await waitForLockWait(context);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'terminated'
  `.execute(context.db);
  const response = await pendingResponse;
  await transaction.commit().execute();
  await client.waitForMessage('account.changed');
  const turn = await assignTurn(shop, mai);

  expect(response).toMatchObject(UNAVAILABLE);
  const board = await client.waitForBoard(({activeTurns}) => activeTurns[0]);
  expect(board.activeTurns).toEqual([turn]);
});

test('a LISTEN connection that dies silently is replaced', async ({
  databaseUrl,
  context,
}) => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const onNotification = vi.fn();
  const onRestore = vi.fn();
  const listener = await startNotificationListener({
    databaseUrl: proxy.databaseUrl,
    logger: context.logger,
    onNotification,
    onRestore,
  });
  onTestFinished(() => listener.stop());

  proxy.dropTraffic();
  await waitUntil(() => onRestore.mock.calls.length > 0);
  await sendNotification(context.db, {kind: 'user', userId: 'a'});

  await waitUntil(() => onNotification.mock.calls.length > 0);
  expect(onNotification).toHaveBeenCalledWith({kind: 'user', userId: 'a'});
});
