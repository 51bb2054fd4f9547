import {expect} from 'vitest';
import {expectRefusal} from '../support/assertions.js';
import {
  assignTurn,
  clockInTechnician,
  clockInTechnicians,
  completeTurn,
  createService,
  createShop,
  getBoard,
  getRotationEntry,
  requestAdjustment,
  requestTurnOperation,
  startTurn,
  updateShop,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';
import {clockIn, clockOut} from '../support/shifts.js';

test('turnCredit, not the number of turns, orders the rotation', async ({
  shop,
}) => {
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  const half = await createService(shop, {turnWeight: 0.5});
  const double = await createService(shop, {turnWeight: 2});
  await completeTurn(shop, mai, {serviceId: double.id});
  await completeTurn(shop, linh, {serviceId: half.id});
  await completeTurn(shop, linh);

  expect((await getBoard(shop)).rotation).toMatchObject([
    {displayName: 'Linh', turnsToday: 2, turnCredit: 1.5},
    {displayName: 'Mai', turnsToday: 1, turnCredit: 2},
  ]);
});

test('a turn keeps the weight and the rules of its assignment', async ({
  shop,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  const turn = await startTurn(shop, mai, {source: 'appointment'});
  await shop.manager.client
    .patch(`/services/${shop.service.id}`)
    .send({turnWeight: 2})
    .expect(200);
  await updateShop(shop, {appointmentCountsAsTurn: false});

  await requestTurnOperation(shop, turn, 'finish').expect(200);

  expect(await getRotationEntry(shop, mai)).toMatchObject({turnCredit: 1});
});

test.for([
  ['customer_request', {}, 1],
  ['appointment', {}, 1],
  ['customer_request', {requestCountsAsTurn: false}, 0],
  ['appointment', {requestCountsAsTurn: false}, 1],
  ['appointment', {appointmentCountsAsTurn: false}, 0],
  ['walk_in', {requestCountsAsTurn: false, appointmentCountsAsTurn: false}, 1],
])(
  'source %s with the rules %j has credit %i',
  async ([source, rules, turnCredit], {server}) => {
    const shop = await createShop(server, rules);
    const mai = await clockInTechnician(shop, 'Mai');

    await completeTurn(shop, mai, {source});

    expect(await getRotationEntry(shop, mai)).toMatchObject({
      turnsToday: 1,
      turnCredit,
    });
  },
);

test('a turn with credit 0 changes neither lastTurnEndedAt nor the position', async ({
  shop,
}) => {
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  const {id: serviceId} = await createService(shop, {turnWeight: 0});
  const {endedAt} = await completeTurn(shop, mai);
  await completeTurn(shop, linh);

  await completeTurn(shop, mai, {serviceId});

  expect(await getRotationEntry(shop, mai)).toMatchObject({
    position: 1,
    lastTurnEndedAt: endedAt,
  });
});

test.for([
  ['start_at_zero', 0],
  ['start_at_minimum', 1],
])(
  'with %s a late arrival starts at %i',
  async ([lateArrivalPolicy, turnCredit], {server}) => {
    const shop = await createShop(server, {lateArrivalPolicy});
    const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
    await completeTurn(shop, mai);
    await completeTurn(shop, linh);
    await completeTurn(shop, linh);
    await assignTurn(shop, mai);

    const kim = await clockInTechnician(shop, 'Kim');

    expect(await getRotationEntry(shop, kim)).toMatchObject({
      turnsToday: 0,
      turnCredit,
    });
  },
);

test('start_at_minimum applies only to the first clock-in of the day', async ({
  server,
}) => {
  const shop = await createShop(server, {
    lateArrivalPolicy: 'start_at_minimum',
  });
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await clockOut(linh);
  await completeTurn(shop, mai);

  await clockIn(linh);

  expect(await getRotationEntry(shop, linh)).toMatchObject({turnCredit: 0});
});

test('an adjustment changes turnCredit and the order, but not turnsToday', async ({
  shop,
}) => {
  const [mai] = await clockInTechnicians(shop, ['Mai', 'Linh']);

  await requestAdjustment(shop, mai, {reason: ' Passed '}).expect(201);

  expect(await getRotationEntry(shop, mai)).toMatchObject({
    position: 2,
    turnsToday: 0,
    turnCredit: 0.5,
    adjustments: [{kind: 'manual', amount: 0.5, reason: 'Passed'}],
  });
});

test('a replayed Idempotency-Key adjusts once', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');

  const first = await requestAdjustment(shop, mai).set('Idempotency-Key', 'a');
  const replay = await requestAdjustment(shop, mai).set('Idempotency-Key', 'a');

  expect(replay.body).toEqual(first.body);
  expect(await getRotationEntry(shop, mai)).toMatchObject({turnCredit: 0.5});
});

test('an adjustment expires with the day', async ({shop, clock}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  await requestAdjustment(shop, mai).expect(201);

  clock.set('2027-01-10T08:00:00Z');

  expect(await getRotationEntry(shop, mai)).toMatchObject({turnCredit: 0});
});

test.for([
  {amount: 0},
  {amount: 0.25},
  {amount: 5.5},
  {amount: -5.5},
  {amount: '1'},
  {reason: '  '},
])('an adjustment with %j is refused', async (values, {shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');

  const {fields} = await expectRefusal(
    shop,
    requestAdjustment(shop, mai, values),
    'VALIDATION_FAILED',
  );

  expect(Object.keys(fields)).toEqual(Object.keys(values));
});

test("another shop's technician cannot be adjusted", async ({shop, server}) => {
  const mai = await clockInTechnician(shop, 'Mai');

  await expectRefusal(
    shop,
    requestAdjustment(await createShop(server), mai),
    'NOT_FOUND',
  );
});
