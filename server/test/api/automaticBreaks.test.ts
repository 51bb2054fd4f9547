import {expect} from 'vitest';
import {
  clockInTechnician,
  clockInTechnicians,
  createShop,
  getBoard,
  getRotationEntry,
  requestAssignment,
  startTurn,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';
import {
  advanceTo,
  getOpenShift,
  getToday,
  jumpTo,
  SATURDAY,
  SUNDAY,
  toInstant,
  toInterval,
} from '../support/shifts.js';

async function getBreaks(technician) {
  return (await getOpenShift(technician)).breaks;
}

async function getNamesOnBreak(shop) {
  const {rotation} = await getBoard(shop);
  return rotation
    .filter(entry => entry.status === 'on_break')
    .map(entry => entry.displayName);
}

test('a break of 1 minute follows 2 minutes of work', async ({server}) => {
  const shop = await createShop(server, {breakAfterMin: 2, breakLengthMin: 1});
  const mai = await clockInTechnician(shop, 'Mai');

  await advanceTo(shop, '09:02');
  expect((await getRotationEntry(shop, mai)).status).toBe('on_break');

  await advanceTo(shop, '09:03');
  expect((await getRotationEntry(shop, mai)).status).toBe('available');
  expect(await getToday(mai)).toMatchObject({workedMin: 2, breakMin: 1});
});

test('no break starts 1 ms before it is due', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');

  await jumpTo(shop, '13:59:59.999');

  expect(await getBreaks(mai)).toEqual([]);
});

test('a long shift has a second break', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');

  await advanceTo(shop, '21:00');

  expect(await getBreaks(mai)).toMatchObject([
    {kind: 'auto', ...toInterval('14:00', '14:30')},
    {kind: 'auto', ...toInterval('19:30', '20:00')},
  ]);
});

test('a manual break postpones the automatic one', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  await advanceTo(shop, '12:00');
  await mai.client.post('/breaks/start').expect(200);

  await advanceTo(shop, '18:00');

  expect(await getBreaks(mai)).toMatchObject([
    {kind: 'manual', ...toInterval('12:00', '12:30')},
    {kind: 'auto', ...toInterval('17:30', '18:00')},
  ]);
});

test('an automatic break that she ends early does not restart', async ({
  shop,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  await advanceTo(shop, '14:05');

  await mai.client.post('/breaks/end').expect(200);
  await advanceTo(shop, '19:00');

  expect(await getBreaks(mai)).toMatchObject([toInterval('14:00', '14:05')]);
});

test.for(['finish', 'cancel'])(
  'an overdue break starts with the %s of the turn',
  async (action, {shop}) => {
    const mai = await clockInTechnician(shop, 'Mai');
    const turn = await startTurn(shop, mai);
    await advanceTo(shop, '14:20');

    await shop.manager.client.post(`/turns/${turn.id}/${action}`).expect(200);

    expect(await getBreaks(mai)).toMatchObject([
      {kind: 'auto', startAt: toInstant('14:20'), endAt: null},
    ]);
  },
);

test('a break that was due during downtime is not backdated', async ({
  shop,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');

  await jumpTo(shop, '16:00');

  expect(await getOpenShift(mai)).toMatchObject({
    workedMin: 420,
    breaks: [{startAt: toInstant('16:00'), endAt: null}],
  });
});

test('a break that expired during downtime ends at its scheduled end', async ({
  shop,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  await advanceTo(shop, '14:00');

  await jumpTo(shop, '16:00');

  expect(await getBreaks(mai)).toMatchObject([toInterval('14:00', '14:30')]);
});

test('an expired break counts its length before the job closes it', async ({
  shop,
  clock,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  await advanceTo(shop, '14:00');

  clock.set(toInstant('16:00'));

  expect(await getToday(mai)).toMatchObject({workedMin: 390, breakMin: 30});
});

test('a due break refuses an assignment before the job starts it', async ({
  shop,
  clock,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  clock.set(toInstant('14:00'));

  const {body} = await requestAssignment(shop, mai);

  expect(body.code).toBe('TECHNICIAN_UNAVAILABLE');
});

test('maxConcurrentAutoBreaks admits the longest-working first', async ({
  server,
}) => {
  const shop = await createShop(server, {maxConcurrentAutoBreaks: 1});
  await clockInTechnicians(shop, ['Zoe', 'Mai', 'Ana']);

  await jumpTo(shop, '14:10');
  expect(await getNamesOnBreak(shop)).toEqual(['Zoe']);

  await advanceTo(shop, '14:40');
  expect(await getNamesOnBreak(shop)).toEqual(['Mai']);

  await advanceTo(shop, '15:10');
  expect(await getNamesOnBreak(shop)).toEqual(['Ana']);
});

test('ending a break early admits the next overdue technician', async ({
  server,
}) => {
  const shop = await createShop(server, {maxConcurrentAutoBreaks: 1});
  const [zoe] = await clockInTechnicians(shop, ['Zoe', 'Mai']);
  await advanceTo(shop, '14:10');

  await zoe.client.post('/breaks/end').expect(200);

  expect(await getNamesOnBreak(shop)).toEqual(['Mai']);
});

test('a manual break does not count toward maxConcurrentAutoBreaks', async ({
  server,
}) => {
  const shop = await createShop(server, {maxConcurrentAutoBreaks: 1});
  const [, mai] = await clockInTechnicians(shop, ['Zoe', 'Mai']);
  await advanceTo(shop, '13:50');
  await mai.client.post('/breaks/start').expect(200);

  await advanceTo(shop, '14:00');

  expect(await getNamesOnBreak(shop)).toEqual(['Zoe', 'Mai']);
});

test('a break continues across midnight and counts on the start date', async ({
  shop,
}) => {
  await advanceTo(shop, '18:50');
  const mai = await clockInTechnician(shop, 'Mai');

  await advanceTo(shop, '00:30', SUNDAY);

  expect(await getToday(mai, SATURDAY)).toMatchObject({
    workedMin: 310,
    breakMin: 30,
  });
});
