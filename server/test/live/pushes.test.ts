import {describe, expect} from 'vitest';
import {runDeadlinePass} from '../../src/jobs/deadlines.js';
import {
  assignTurn,
  clockInTechnician,
  clockInTechnicians,
  completeTurn,
  createShop,
  requestAssignment,
  requestMove,
  requestReassignment,
  startTurn,
} from '../support/builders.js';
import {getPushes, registerDevice} from '../support/devices.js';
import {test as baseTest} from '../support/fixtures.js';

/** Linh is next and Mai is second. Only Mai has a device. */
const test = baseTest
  .extend('technicians', async ({shop, context}) => {
    const technicians = await clockInTechnicians(shop, ['Linh', 'Mai']);
    await context.backgroundTasks.waitUntilIdle();
    return technicians;
  })
  .extend('linh', ({technicians}) => technicians[0])
  .extend('mai', ({technicians}) => technicians[1])
  .extend('getMaiPushes', async ({context, mai}) => {
    const deviceToken = await registerDevice(mai);
    return () => getPushes(context, deviceToken);
  });

async function moveToFront(shop, technician) {
  await requestMove(shop, technician, 1).expect(204);
  await shop.server.context.backgroundTasks.waitUntilIdle();
}

function getTypes(pushes) {
  return pushes.map(push => push.type);
}

describe('turns', () => {
  test('an assignment names the service and the customer', async ({
    shop,
    mai,
    getMaiPushes,
  }) => {
    const turn = await assignTurn(shop, mai, {customerLabel: 'Ana'});

    expect(await getMaiPushes()).toEqual([
      {
        type: 'turn.assigned',
        turnId: turn.id,
        serviceName: 'Gel Manicure',
        customerLabel: 'Ana',
      },
    ]);
  });

  test('a replayed assignment sends no second push', async ({
    shop,
    mai,
    getMaiPushes,
  }) => {
    await requestAssignment(shop, mai).set('Idempotency-Key', 'a').expect(201);
    await requestAssignment(shop, mai).set('Idempotency-Key', 'a').expect(201);

    expect(await getMaiPushes()).toHaveLength(1);
  });

  test('a cancellation is pushed', async ({shop, mai, getMaiPushes}) => {
    const turn = await assignTurn(shop, mai);

    await shop.manager.client.post(`/turns/${turn.id}/cancel`).expect(200);

    expect(await getMaiPushes()).toContainEqual(
      expect.objectContaining({type: 'turn.cancelled', turnId: turn.id}),
    );
  });

  test('a reassignment is a cancellation for one technician and an assignment for the other', async ({
    shop,
    context,
    linh,
    mai,
    getMaiPushes,
  }) => {
    const turn = await assignTurn(shop, mai);
    await context.backgroundTasks.waitUntilIdle();
    const linhToken = await registerDevice(linh);

    await requestReassignment(shop, turn, linh).expect(200);

    expect(getTypes(await getPushes(context, linhToken))).toEqual([
      'turn.assigned',
    ]);
    expect(getTypes(await getMaiPushes())).toContain('turn.cancelled');
  });

  test('the reassignment of a finished turn sends no turn push', async ({
    shop,
    linh,
    mai,
    getMaiPushes,
  }) => {
    const turn = await completeTurn(shop, linh);

    await requestReassignment(shop, turn, mai).expect(200);

    expect(getTypes(await getMaiPushes())).not.toContain('turn.assigned');
  });

  test('a failed push is logged and does not fail the action', async ({
    shop,
    context,
    mai,
    log,
  }) => {
    await registerDevice(mai);
    context.pushSender.send = () => Promise.reject(new Error('Refused'));

    const response = await requestAssignment(shop, mai);
    await context.backgroundTasks.waitUntilIdle();

    expect(response.status).toBe(201);
    expect(log.lines.join('')).toContain('Push failed');
  });

  test('a pending push does not delay the action', async ({
    shop,
    context,
    mai,
  }) => {
    await registerDevice(mai);
    let finishPush;
    const pendingPush = new Promise(resolve => (finishPush = resolve));
    context.pushSender.send = () => pendingPush;

    const response = await requestAssignment(shop, mai);
    finishPush();

    expect(response.status).toBe(201);
  });
});

describe('breaks', () => {
  test('an automatic break pushes its start and its end', async ({
    server,
    context,
    clock,
  }) => {
    const shop = await createShop(server, {
      breakAfterMin: 2,
      breakLengthMin: 1,
    });
    const mai = await clockInTechnician(shop, 'Mai');
    const deviceToken = await registerDevice(mai);

    for (const minutes of [2, 1]) {
      clock.advanceMinutes(minutes);
      await runDeadlinePass(context);
      await context.backgroundTasks.waitUntilIdle();
    }

    expect(await getPushes(context, deviceToken)).toEqual([
      {type: 'break.started', kind: 'auto', lengthMin: 1},
      {type: 'break.ended'},
      {type: 'rotation.next'},
    ]);
  });

  test('a break that a manager starts is pushed', async ({
    shop,
    mai,
    getMaiPushes,
  }) => {
    await shop.manager.client.post(`/staff/${mai.id}/breaks/start`).expect(200);

    expect(await getMaiPushes()).toEqual([
      {type: 'break.started', kind: 'manual', lengthMin: 30},
    ]);
  });

  test('a break that a manager ends is pushed', async ({
    shop,
    mai,
    getMaiPushes,
  }) => {
    await mai.client.post('/breaks/start').expect(200);

    await shop.manager.client.post(`/staff/${mai.id}/breaks/end`).expect(200);

    expect(await getMaiPushes()).toEqual([{type: 'break.ended'}]);
  });

  test("a technician's own break is not pushed", async ({
    mai,
    getMaiPushes,
  }) => {
    await mai.client.post('/breaks/start').expect(200);
    await mai.client.post('/breaks/end').expect(200);

    expect(await getMaiPushes()).toEqual([]);
  });

  test('a break that a clock-out ends is not pushed', async ({
    shop,
    mai,
    getMaiPushes,
  }) => {
    await mai.client.post('/breaks/start').expect(200);

    await shop.manager.client.post(`/staff/${mai.id}/clock-out`).expect(200);

    expect(await getMaiPushes()).toEqual([]);
  });
});

describe('becoming next', () => {
  const NEXT = {type: 'rotation.next'};

  test('is pushed when the technician ahead gets a turn', async ({
    shop,
    linh,
    getMaiPushes,
  }) => {
    await assignTurn(shop, linh);

    expect(await getMaiPushes()).toEqual([NEXT]);
  });

  test('is not pushed to the technician whose action caused it', async ({
    shop,
    linh,
    mai,
    getMaiPushes,
  }) => {
    await mai.client.post('/breaks/start').expect(200);
    await assignTurn(shop, linh);

    await mai.client.post('/breaks/end').expect(200);

    expect(await getMaiPushes()).toEqual([]);
  });

  test('is not repeated while she stays next', async ({
    shop,
    clock,
    linh,
    getMaiPushes,
  }) => {
    await startTurn(shop, linh);
    await getMaiPushes();
    clock.advanceMinutes(11);

    await clockInTechnician(shop, 'Thuy');

    expect(await getMaiPushes()).toEqual([NEXT]);
  });

  test.for([
    {minutes: 9, expectedPushes: [NEXT]},
    {minutes: 11, expectedPushes: [NEXT, NEXT]},
  ])(
    'twice in $minutes minutes gives $expectedPushes.length pushes',
    async (
      {minutes, expectedPushes},
      {shop, clock, linh, mai, getMaiPushes},
    ) => {
      await moveToFront(shop, mai);
      await moveToFront(shop, linh);
      clock.advanceMinutes(minutes);

      await moveToFront(shop, mai);

      expect(await getMaiPushes()).toEqual(expectedPushes);
    },
  );

  test('is pushed again after she finishes a turn', async ({
    shop,
    linh,
    mai,
    getMaiPushes,
  }) => {
    await moveToFront(shop, mai);
    await completeTurn(shop, mai);

    await assignTurn(shop, linh);

    const pushes = await getMaiPushes();
    expect(pushes.filter(push => push.type === NEXT.type)).toHaveLength(2);
  });
});
