import {expect} from 'vitest';
import {
  assignTurn,
  clockInTechnician,
  clockInTechnicians,
  completeTurn,
  createService,
  getBoard,
  getRotationEntry,
  getRotationNames,
  requestMove,
  requestTurnOperation,
  startTurn,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';
import {clockIn, clockOut} from '../support/shifts.js';

test('the morning order is the arrival order', async ({shop}) => {
  const [, , hana] = await clockInTechnicians(shop, ['Mai', 'Linh', 'Hana']);

  expect(await getRotationEntry(shop, hana)).toMatchObject({
    position: 3,
    ahead: [{reason: 'clocked_in_earlier', positions: [1, 2]}],
  });
});

test('fewer turns precede a longer idle time', async ({shop}) => {
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await completeTurn(shop, mai);
  await completeTurn(shop, mai);
  await completeTurn(shop, linh);

  expect(await getRotationEntry(shop, mai)).toMatchObject({
    position: 2,
    ahead: [{reason: 'fewer_turns', positions: [1]}],
  });
});

test('with equal turns, the earlier finish precedes the earlier clock-in', async ({
  shop,
}) => {
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await completeTurn(shop, linh);
  await completeTurn(shop, mai);

  expect(await getRotationEntry(shop, mai)).toMatchObject({
    position: 2,
    ahead: [{reason: 'free_longer', positions: [1]}],
  });
});

test('the membership id is the last tie-break', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  const linh = await clockInTechnician(shop, 'Linh');

  const {rotation} = await getBoard(shop);

  expect(rotation.map(entry => entry.membershipId)).toEqual(
    [mai.id, linh.id].sort(),
  );
  expect(rotation[1].ahead).toEqual([{reason: 'tie_break', positions: [1]}]);
});

test('the preceding technicians are grouped by reason', async ({shop}) => {
  const [mai, linh] = await clockInTechnicians(shop, [
    'Mai',
    'Linh',
    'Hana',
    'Kim',
  ]);
  await completeTurn(shop, linh);
  await completeTurn(shop, mai);

  expect((await getRotationEntry(shop, mai)).ahead).toEqual([
    {reason: 'fewer_turns', positions: [1, 2]},
    {reason: 'free_longer', positions: [3]},
  ]);
});

test('the groups are available, busy and on break, and off is omitted', async ({
  shop,
}) => {
  const [mai, linh, hana, kim] = await clockInTechnicians(shop, [
    'Mai',
    'Linh',
    'Hana',
    'Kim',
    'Rosa',
  ]);
  await mai.client.post('/breaks/start').expect(200);
  await assignTurn(shop, hana);
  await assignTurn(shop, linh);
  await clockOut(kim);

  expect((await getBoard(shop)).rotation).toMatchObject([
    {position: 1, displayName: 'Rosa', status: 'available'},
    {position: 2, displayName: 'Linh', status: 'busy'},
    {position: 3, displayName: 'Hana', status: 'busy'},
    {position: 4, displayName: 'Mai', status: 'on_break'},
  ]);
});

test('a cancellation returns the technician to her position', async ({
  shop,
}) => {
  const [mai] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  const turn = await startTurn(shop, mai);

  await requestTurnOperation(shop, turn, 'cancel').expect(200);

  expect(await getRotationNames(shop)).toEqual(['Mai', 'Linh']);
});

test('clocking out and in again keeps the count', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  await completeTurn(shop, mai);

  await clockOut(mai);
  await clockIn(mai);

  expect(await getRotationEntry(shop, mai)).toMatchObject({turnsToday: 1});
});

test('a technician who has left stays on the turn sheet', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  const {id} = await completeTurn(shop, mai);

  await clockOut(mai);

  expect((await getBoard(shop)).offDuty).toMatchObject([
    {displayName: 'Grace'},
    {displayName: 'Mai', finishedTurns: [{id}]},
  ]);
});

test("the count resets at the shop's midnight, not at UTC midnight", async ({
  shop,
  clock,
}) => {
  clock.set('2027-01-10T01:29:00Z');
  const mai = await clockInTechnician(shop, 'Mai');
  await completeTurn(shop, mai);

  clock.set('2027-01-10T07:59:59.999Z');
  expect(await getBoard(shop)).toMatchObject({
    businessDate: '2027-01-09',
    rotation: [{turnsToday: 1}],
  });
  clock.set('2027-01-10T08:00:00Z');
  expect(await getBoard(shop)).toMatchObject({
    businessDate: '2027-01-10',
    rotation: [
      {turnsToday: 0, lastTurnEndedAt: null, clockInDate: '2027-01-09'},
    ],
  });
});

test.for([
  [0, 1],
  [0.5, 2],
  [1, 3],
  [2, 4],
])(
  'with turnWeight %s, returnPosition and the position after the finish are %s',
  async ([turnWeight, expectedPosition], {shop, clock}) => {
    const [mai, linh, hana] = await clockInTechnicians(shop, [
      'Mai',
      'Linh',
      'Hana',
      'Kim',
    ]);
    await completeTurn(shop, linh);
    await completeTurn(shop, hana);
    await completeTurn(shop, hana);
    const {id: serviceId} = await createService(shop, {turnWeight});
    const turn = await startTurn(shop, mai, {serviceId});
    await requestMove(shop, hana, 1).expect(204);
    clock.advanceMinutes(5);
    const {returnPosition} = await getRotationEntry(shop, mai);

    await requestTurnOperation(shop, turn, 'finish').expect(200);

    expect(returnPosition).toBe(expectedPosition);
    expect((await getRotationEntry(shop, mai)).position).toBe(expectedPosition);
  },
);
