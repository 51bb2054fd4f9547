import {describe, expect} from 'vitest';
import {
  assignTurn,
  createMember,
  FIX_AT_SHOP,
  getBoard,
  getRotationEntry,
  startTurn,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';
import {clockIn, getToday, toInstant} from '../support/shifts.js';

async function createTechnicianInState(shop, state) {
  const mai = await createMember(shop, 'Mai');
  if (state !== 'off') {
    await clockIn(mai);
  }
  if (state === 'assigned') {
    await assignTurn(shop, mai);
  } else if (state === 'in_progress') {
    await startTurn(shop, mai);
  } else if (state === 'on_break') {
    await mai.client.post('/breaks/start').expect(200);
  }
  shop.server.context.clock.advanceMinutes(10);
  return mai;
}

const ACTORS = {
  technician: (_shop, technician, action) =>
    technician.client
      .post(action.startsWith('clock') ? `/shifts/${action}` : `/${action}`)
      .send(FIX_AT_SHOP),
  manager: (shop, technician, action) =>
    shop.manager.client
      .post(`/staff/${technician.id}/${action}`)
      .send({fix: FIX_AT_SHOP}),
};

const CHANGES = [
  ['clock-in', 'off', 'available'],
  ['clock-out', 'available', 'off'],
  ['clock-out', 'on_break', 'off'],
  ['breaks/start', 'available', 'on_break'],
  ['breaks/end', 'on_break', 'available'],
];

const NO_OPS = [
  ['clock-in', 'available'],
  ['clock-in', 'assigned'],
  ['clock-in', 'in_progress'],
  ['clock-in', 'on_break'],
  ['clock-out', 'off'],
  ['breaks/start', 'on_break'],
  ['breaks/end', 'off'],
  ['breaks/end', 'available'],
  ['breaks/end', 'assigned'],
  ['breaks/end', 'in_progress'],
];

const REFUSALS = [
  ['clock-out', 'assigned', 'FINISH_TURN_FIRST'],
  ['clock-out', 'in_progress', 'FINISH_TURN_FIRST'],
  ['breaks/start', 'off', 'NOT_CLOCKED_IN'],
  ['breaks/start', 'assigned', 'FINISH_TURN_FIRST'],
  ['breaks/start', 'in_progress', 'FINISH_TURN_FIRST'],
];

describe.for(Object.keys(ACTORS))('sent by the %s', actorName => {
  const requestAction = ACTORS[actorName];

  test.for(CHANGES)(
    '%s changes %s to %s',
    async ([action, state, expectedStatus], {shop}) => {
      const mai = await createTechnicianInState(shop, state);

      await requestAction(shop, mai, action).expect(200);

      const entry = await getRotationEntry(shop, mai);
      expect(entry?.status ?? 'off').toBe(expectedStatus);
    },
  );

  test.for(NO_OPS)(
    '%s while %s changes nothing',
    async ([action, state], {shop}) => {
      const mai = await createTechnicianInState(shop, state);
      const board = await getBoard(shop);

      await requestAction(shop, mai, action).expect(200);

      expect(await getBoard(shop)).toEqual(board);
    },
  );

  test.for(REFUSALS)(
    '%s while %s is %s',
    async ([action, state, expectedCode], {shop}) => {
      const mai = await createTechnicianInState(shop, state);
      const board = await getBoard(shop);

      const {body} = await requestAction(shop, mai, action).expect(409);

      expect(body.code).toBe(expectedCode);
      expect(await getBoard(shop)).toEqual(board);
    },
  );

  test('clock-out on a break closes both at the server time', async ({
    shop,
  }) => {
    const mai = await createTechnicianInState(shop, 'on_break');

    await requestAction(shop, mai, 'clock-out').expect(200);

    expect((await getToday(mai)).shifts).toMatchObject([
      {clockOutAt: toInstant('09:10'), breaks: [{endAt: toInstant('09:10')}]},
    ]);
  });

  test('a second break start returns the open break', async ({shop}) => {
    const mai = await createTechnicianInState(shop, 'on_break');

    const {body} = await requestAction(shop, mai, 'breaks/start').expect(200);

    expect(body).toMatchObject({kind: 'manual', startAt: toInstant('09:00')});
  });
});
