import {afterEach, expect, vi} from 'vitest';
import {
  assignTurn,
  clockInTechnician,
  createService,
  getBoard,
} from '../support/builders.js';
import {START_TIME, test} from '../support/fixtures.js';
import {openLiveClient} from '../support/liveClient.js';

/** Opens a client whose heartbeat timer runs only in `advanceHeartbeats`. */
async function openTimedClient(server, member, options?) {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  const client = await openLiveClient(server, member, options);
  await server.context.backgroundTasks.waitUntilIdle();
  return client;
}

async function advanceHeartbeats(client, heartbeatCount) {
  for (let index = 0; index < heartbeatCount; index++) {
    vi.advanceTimersByTime(10_000);
    // The second round trip follows the pong with which the client answers the ping.
    await client.flush();
    await client.flush();
  }
}

afterEach(() => void vi.useRealTimers());

test('a heartbeat every 10 s carries the version and the server time', async ({
  server,
  shop,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  const client = await openTimedClient(server, mai);

  await advanceHeartbeats(client, 2);

  const heartbeat = {type: 'heartbeat', version: 1, serverTime: START_TIME};
  expect(client.messages.filter(({type}) => type === 'heartbeat')).toEqual([
    heartbeat,
    heartbeat,
  ]);
});

test('a heartbeat carries the version of the last board', async ({
  server,
  shop,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  const client = await openTimedClient(server, mai);
  await assignTurn(shop, mai);

  await advanceHeartbeats(client, 1);

  expect(client.messages.at(-1)).toMatchObject({
    type: 'heartbeat',
    version: (await getBoard(shop)).version,
  });
});

test('a client that answers pings stays connected', async ({server, shop}) => {
  const client = await openTimedClient(server, shop.manager);

  await advanceHeartbeats(client, 10);

  expect(client.socket.readyState).toBe(client.socket.OPEN);
});

test('a client that answers no ping for 60 s is dropped', async ({
  server,
  shop,
}) => {
  const client = await openTimedClient(server, shop.manager, {autoPong: false});
  await advanceHeartbeats(client, 5);

  vi.advanceTimersByTime(10_000);

  expect(await client.waitForClose()).toBe(1006);
});

test('a stalled client is dropped while another receives every board', async ({
  server,
  shop,
}) => {
  // A 1 MB board fills the kernel's socket buffers within the 30 broadcasts.
  await createService(shop, {name: 'x'.repeat(1_000_000)});
  const mai = await clockInTechnician(shop, 'Mai');
  const stalledClient = await openTimedClient(server, mai);
  const client = await openLiveClient(server, shop.manager);
  stalledClient.socket.pause();

  for (let index = 0; index < 15; index++) {
    await mai.client.post('/breaks/start').expect(200);
    await mai.client.post('/breaks/end').expect(200);
    await client.flush();
  }
  stalledClient.socket.resume();

  expect(await stalledClient.waitForClose()).toBe(1006);
  expect(client.getBoards()).toHaveLength(30);
});

test('an inbound message of 1 KiB is ignored', async ({server, shop}) => {
  const client = await openLiveClient(server, shop.manager);

  client.socket.send('{'.repeat(1024));
  await client.flush();

  expect(client.messages).toEqual([]);
});

test('an inbound message above 1 KiB closes the socket with 1009', async ({
  server,
  shop,
}) => {
  const client = await openLiveClient(server, shop.manager);

  client.socket.send('x'.repeat(1025));

  expect(await client.waitForClose()).toBe(1009);
});

test('an inbound text message that is not UTF-8 closes the socket with 1007', async ({
  server,
  shop,
}) => {
  const client = await openLiveClient(server, shop.manager);

  client.socket.send(Buffer.from([0xff, 0xfe]), {binary: false});

  expect(await client.waitForClose()).toBe(1007);
});
