import {expect} from 'vitest';
import {
  assignTurn,
  clockInTechnician,
  clockInTechnicians,
  getBoard,
  requestAssignment,
} from '../support/builders.js';
import {startDatabaseProxy} from '../support/databaseProxy.js';
import {test} from '../support/fixtures.js';
import {openLiveClient} from '../support/liveClient.js';
import {lockRow, waitForLockWait} from '../support/locks.js';
import {
  connectShop,
  createProcessShop,
  spawnEntryPoint,
  startServerProcess,
} from '../support/serverProcess.js';

const TURN_STATUSES = ['assigned', 'in_progress', 'done'];
const MAX_TURN_COUNT = 100;

/** Runs turns until a request fails, and passes each acknowledged turn to `onAcknowledged`. */
async function runTurns(shop, technician, onAcknowledged) {
  for (let index = 0; index < MAX_TURN_COUNT; index++) {
    const turn = await assignTurn(shop, technician);
    onAcknowledged(turn);
    for (const action of ['start', 'finish']) {
      const path = `/turns/${turn.id}/${action}`;
      onAcknowledged((await technician.client.post(path).expect(200)).body);
    }
  }
}

test('SIGKILL during a stream of actions loses no acknowledged action', async ({
  databaseUrl,
  context,
}) => {
  const killedProcess = await startServerProcess(databaseUrl);
  const shop = await createProcessShop(context, killedProcess);
  const technicians = await clockInTechnicians(shop, ['A', 'B', 'C', 'D']);
  const acknowledgedTurns = [];

  await Promise.allSettled(
    technicians.map(technician =>
      runTurns(shop, technician, turn => {
        if (acknowledgedTurns.push(turn) === 40) {
          killedProcess.child.kill('SIGKILL');
        }
      }),
    ),
  );
  const board = await getBoard(
    connectShop(shop, await startServerProcess(databaseUrl)),
  );

  const storedSteps = new Map([
    ...board.activeTurns.map(turn => [
      turn.id,
      TURN_STATUSES.indexOf(turn.status),
    ]),
    ...board.rotation
      .flatMap(entry => entry.finishedTurns)
      .map(turn => [turn.id, TURN_STATUSES.indexOf('done')]),
  ]);
  expect(acknowledgedTurns.length).toBeGreaterThanOrEqual(40);
  for (const {id, status} of acknowledgedTurns) {
    expect(storedSteps.get(id)).toBeGreaterThanOrEqual(
      TURN_STATUSES.indexOf(status),
    );
  }
  // Each action stores its rows, one audit event and one version increment, or none of them.
  const turnActionCount = [...storedSteps.values()].reduce(
    (total, step) => total + step + 1,
    0,
  );
  const events = await context.db
    .selectFrom('auditEvents')
    .select('id')
    .where('shopId', '=', shop.id)
    .execute();
  expect(events).toHaveLength(technicians.length + turnActionCount);
  expect(board.version).toBe(events.length);
  expect(board.rotation.map(entry => entry.position)).toEqual([1, 2, 3, 4]);
});

test('SIGTERM finishes the request in progress, closes the sockets and exits', async ({
  databaseUrl,
  context,
}) => {
  const serverProcess = await startServerProcess(databaseUrl);
  const shop = await createProcessShop(context, serverProcess);
  const mai = await clockInTechnician(shop, 'Mai');
  const client = await openLiveClient(serverProcess, mai);
  const transaction = await lockRow(context, 'shops', 'id', shop.id);
  const pendingStatus = requestAssignment(shop, mai).then(({status}) => status);
  await waitForLockWait(context);

  serverProcess.child.kill('SIGTERM');
  const closeCode = await client.waitForClose();
  await transaction.commit().execute();

  expect(closeCode).toBe(1001);
  expect(await pendingStatus).toBe(201);
  expect(await serverProcess.waitForExit()).toBe(0);
  expect(serverProcess.getOutput()).not.toContain('"level":50');
});

test('an invalid configuration stops the server with one message', async () => {
  const run = spawnEntryPoint('src/main.ts', {DATABASE_URL: ''});

  expect(await run.waitForExit()).toBe(1);
  expect(run.getOutput()).toMatch(/^Invalid configuration. DATABASE_URL.*\n$/);
});

test('the development server stops with one message if PostgreSQL is unreachable', async ({
  databaseUrl,
}) => {
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.disconnect();

  const run = spawnEntryPoint('dev/main.ts', {DATABASE_URL: proxy.databaseUrl});

  expect(await run.waitForExit()).toBe(1);
  expect(run.getOutput()).toMatch(
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ .*DATABASE_URL.*\n$/,
  );
});
