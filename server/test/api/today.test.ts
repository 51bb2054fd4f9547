import {describe, expect} from 'vitest';
import {
  assignTurn,
  clockInTechnician,
  completeTurn,
  createMember,
  createService,
  getRotationEntry,
  startTurn,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';
import {
  addShift,
  addShiftOn,
  advanceTo,
  clockIn,
  clockOut,
  FRIDAY,
  getCurrentShift,
  getToday,
  SATURDAY,
  SUNDAY,
  toInstant,
} from '../support/shifts.js';

describe('GET /today', () => {
  test('8:00 to 16:00 with a break and 5 turns is 7 h 30 min', async ({
    shop,
  }) => {
    const pedicure = await createService(shop, {
      name: 'Pedicure',
      colorHex: '#14B8A6',
    });
    await advanceTo(shop, '08:00', SUNDAY);
    const mai = await clockInTechnician(shop, 'Mai');
    const {service} = shop;
    for (const {id} of [service, pedicure, pedicure, service, pedicure]) {
      await completeTurn(shop, mai, {serviceId: id, durationMin: 45});
    }
    await advanceTo(shop, '16:00', SUNDAY);
    await clockOut(mai);

    expect(await getToday(mai)).toMatchObject({
      date: SUNDAY,
      serverTime: toInstant('16:00', SUNDAY),
      workedMin: 450,
      breakMin: 30,
      turnCount: 5,
      serviceTotals: [
        {serviceName: 'Pedicure', colorHex: '#14B8A6', turnCount: 3},
        {serviceName: 'Gel Manicure', colorHex: '#EC4899', turnCount: 2},
      ],
    });
  });

  test('a date without shifts is empty', async ({shop}) => {
    expect(await getToday(shop.manager, '2020-02-29')).toMatchObject({
      workedMin: 0,
      shifts: [],
      turns: [],
      serviceTotals: [],
    });
  });

  test('the total is the sum of the whole minutes of each shift', async ({
    shop,
  }) => {
    const mai = await clockInTechnician(shop, 'Mai');
    await advanceTo(shop, '10:00:40');
    await clockOut(mai);
    await advanceTo(shop, '12:00');
    await clockIn(mai);
    await advanceTo(shop, '12:30:40');

    expect(await getToday(mai)).toMatchObject({
      workedMin: 90,
      shifts: [{workedMin: 60}, {workedMin: 30, clockOutAt: null}],
    });
  });

  test('cancelled turns are omitted, and active turns are listed but not counted', async ({
    shop,
  }) => {
    const mai = await clockInTechnician(shop, 'Mai');
    const cancelledTurn = await assignTurn(shop, mai);
    await shop.manager.client
      .post(`/turns/${cancelledTurn.id}/cancel`)
      .expect(200);
    const {id} = await startTurn(shop, mai);

    expect(await getToday(mai)).toMatchObject({
      turns: [{id, serviceName: 'Gel Manicure', colorHex: '#EC4899'}],
      turnCount: 0,
      serviceTotals: [],
    });
  });

  test("a colleague's shifts and turns are omitted", async ({shop}) => {
    const mai = await clockInTechnician(shop, 'Mai');
    await completeTurn(shop, mai);

    expect(await getToday(shop.manager)).toMatchObject({shifts: [], turns: []});
  });

  test('a turn after midnight belongs to the start date of its shift', async ({
    shop,
  }) => {
    await advanceTo(shop, '22:00');
    const mai = await clockInTechnician(shop, 'Mai');
    await advanceTo(shop, '00:15', SUNDAY);
    await completeTurn(shop, mai, {durationMin: 45});

    expect(await getToday(mai, SATURDAY)).toMatchObject({
      workedMin: 180,
      turnCount: 1,
    });
    expect(await getToday(mai)).toMatchObject({
      date: SUNDAY,
      shifts: [],
      turns: [],
    });
  });

  test("the day changes at the shop's midnight, not at UTC midnight", async ({
    shop,
  }) => {
    await advanceTo(shop, '17:00');
    const mai = await clockInTechnician(shop, 'Mai');
    await completeTurn(shop, mai, {durationMin: 30});

    await advanceTo(shop, '23:59:59.999');
    expect(await getToday(mai)).toMatchObject({date: SATURDAY, turnCount: 1});
    expect((await getRotationEntry(shop, mai)).turnsToday).toBe(1);

    await advanceTo(shop, '00:00', SUNDAY);
    expect((await getRotationEntry(shop, mai)).turnsToday).toBe(0);
  });

  test('the week runs from Monday to Sunday', async ({shop}) => {
    const mai = await createMember(shop, 'Mai');
    await advanceTo(shop, '12:00', '2027-01-11');
    await addShiftOn(shop, mai, '2027-01-03', '22:00', '23:59');
    await addShiftOn(shop, mai, '2027-01-04', '00:00', '01:00');
    await addShiftOn(shop, mai, SUNDAY, '23:00', '23:30');
    await addShiftOn(shop, mai, '2027-01-11', '00:00', '04:00');

    const expectedWeek = {from: '2027-01-04', to: SUNDAY, workedMin: 90};
    for (const date of ['2027-01-04', FRIDAY, SUNDAY]) {
      expect((await getToday(mai, date)).week).toMatchObject(expectedWeek);
    }
  });

  test('a shift carries its corrections', async ({shop}) => {
    const mai = await createMember(shop, 'Mai');
    await addShift(shop, mai, {reason: 'Phone was dead'});

    expect((await getToday(mai, FRIDAY)).shifts).toMatchObject([
      {corrections: [{reason: 'Phone was dead', correctedByName: 'Grace'}]},
    ]);
  });

  test.for(['2027-02-30', '1/9/2027', '', '0000-01-01', '9999-12-31'])(
    'date "%s" is a validation error',
    async (date, {shop}) => {
      const {body} = await shop.manager.client
        .get('/today')
        .query({date})
        .expect(400);

      expect(body.fields).toEqual({date: 'invalid'});
    },
  );
});

describe('GET /shifts/current', () => {
  test('after a clock-out the shift is null', async ({shop}) => {
    const mai = await clockInTechnician(shop, 'Mai');
    await completeTurn(shop, mai, {durationMin: 45});
    await clockOut(mai);

    expect(await getCurrentShift(mai)).toMatchObject({
      shift: null,
      turns: [],
      earlierWorkedMin: 45,
    });
  });

  test('the open shift is separate from the earlier ones', async ({shop}) => {
    const mai = await clockInTechnician(shop, 'Mai');
    await addShift(shop, mai);
    await completeTurn(shop, mai, {durationMin: 45});
    await clockOut(mai);
    await clockIn(mai);
    const {id} = await completeTurn(shop, mai, {durationMin: 20});

    expect(await getCurrentShift(mai)).toMatchObject({
      shift: {workedMin: 20},
      turns: [{id}],
      earlierWorkedMin: 45,
    });
  });

  test('a forgotten shift is returned with its date', async ({shop}) => {
    const mai = await clockInTechnician(shop, 'Mai');

    await advanceTo(shop, '08:00', SUNDAY);

    expect(await getCurrentShift(mai)).toMatchObject({
      date: SUNDAY,
      shift: {date: SATURDAY, attentionReason: 'open_from_earlier_date'},
      earlierWorkedMin: 0,
    });
  });
});
