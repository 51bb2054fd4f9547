import {describe, expect} from 'vitest';
import {
  assignTurn,
  clockInTechnician,
  completeTurn,
  getRotationEntry,
} from '../support/builders.js';
import {test as baseTest} from '../support/fixtures.js';
import {
  addShiftOn,
  advanceTo,
  clockIn,
  clockOut,
  correctShift,
  getOpenShift,
  getTimesheet,
  getToday,
  requestCorrection,
  SATURDAY,
  SUNDAY,
  toInstant,
  toInterval,
} from '../support/shifts.js';

/** Mai clocked in on Saturday at 09:00. */
const test = baseTest.extend('mai', ({shop}) => clockInTechnician(shop, 'Mai'));

async function correctOpenShift(shop, technician, changes) {
  return correctShift(shop, await getOpenShift(technician), changes);
}

describe('a forgotten clock-out', () => {
  test('closing it removes the automatic breaks that accrued afterwards', async ({
    shop,
    mai,
  }) => {
    await advanceTo(shop, '06:45', SUNDAY);

    const shift = await correctOpenShift(shop, mai, {
      clockOutAt: toInstant('18:00'),
    });

    expect(shift).toMatchObject({
      workedMin: 510,
      breaks: [toInterval('14:00', '14:30')],
    });
    expect(shift.corrections[0].before.breaks).toHaveLength(4);
  });

  test('closing it clears the flag and removes her from the board', async ({
    shop,
    mai,
  }) => {
    await advanceTo(shop, '08:00', SUNDAY);
    expect((await getRotationEntry(shop, mai)).clockInDate).toBe(SATURDAY);

    await correctOpenShift(shop, mai, {clockOutAt: toInstant('18:00')});

    expect((await getTimesheet(shop, SATURDAY)).attentionShifts).toEqual([]);
    expect(await getRotationEntry(shop, mai)).toBeUndefined();
  });

  test('an automatic break that spans the clock-out is shortened', async ({
    shop,
    mai,
  }) => {
    await advanceTo(shop, '08:00', SUNDAY);

    const shift = await correctOpenShift(shop, mai, {
      clockOutAt: toInstant('14:10'),
    });

    expect(shift).toMatchObject({
      workedMin: 300,
      breaks: [toInterval('14:00', '14:10')],
    });
  });

  test('it can be corrected after she clocked out the next morning', async ({
    shop,
    mai,
  }) => {
    await advanceTo(shop, '08:00', SUNDAY);
    await clockOut(mai);
    const [shift] = (await getToday(mai, SATURDAY)).shifts;

    const corrected = await correctShift(shop, shift, {
      clockOutAt: toInstant('18:00'),
    });

    expect(corrected).toMatchObject({workedMin: 510, breakMin: 30});
  });
});

describe("a turn that she did on Sunday in Saturday's open shift", () => {
  /** She did one turn on each date. The manager closes the shift on Sunday at 11:00. */
  async function closeForgottenShift(shop, technician) {
    await completeTurn(shop, technician);
    await advanceTo(shop, '10:00', SUNDAY);
    await completeTurn(shop, technician);
    await advanceTo(shop, '11:00', SUNDAY);
    await correctOpenShift(shop, technician, {clockOutAt: toInstant('18:00')});
  }

  async function getTurnCounts(technician) {
    return {
      saturday: (await getToday(technician, SATURDAY)).turnCount,
      sunday: (await getToday(technician, SUNDAY)).turnCount,
    };
  }

  test('moves to an added shift that contains it', async ({shop, mai}) => {
    await closeForgottenShift(shop, mai);

    await addShiftOn(shop, mai, SUNDAY, '09:00', '11:00');

    expect(await getTurnCounts(mai)).toEqual({saturday: 1, sunday: 1});
  });

  test('moves to a shift that is extended to contain it', async ({
    shop,
    mai,
  }) => {
    await closeForgottenShift(shop, mai);
    await clockIn(mai);

    await correctOpenShift(shop, mai, {clockInAt: toInstant('09:00', SUNDAY)});

    expect(await getTurnCounts(mai)).toEqual({saturday: 1, sunday: 1});
  });

  test('stays in its shift while no other contains it', async ({shop, mai}) => {
    await closeForgottenShift(shop, mai);

    await addShiftOn(shop, mai, SUNDAY, '10:30', '11:00');

    expect(await getTurnCounts(mai)).toEqual({saturday: 2, sunday: 0});
  });
});

describe('closing an open shift', () => {
  test('ends the open break at the clock-out', async ({shop, mai}) => {
    await advanceTo(shop, '12:00');
    await mai.client.post('/breaks/start').expect(200);
    await advanceTo(shop, '12:20');

    const shift = await correctOpenShift(shop, mai, {
      clockOutAt: toInstant('12:05'),
    });

    expect(shift.breaks).toMatchObject([toInterval('12:00', '12:05')]);
  });

  test('is refused before a break that she started herself', async ({
    shop,
    mai,
  }) => {
    await advanceTo(shop, '12:00');
    await mai.client.post('/breaks/start').expect(200);

    const {body} = await requestCorrection(shop, await getOpenShift(mai), {
      clockOutAt: toInstant('11:00'),
    });

    expect(body.code).toBe('BREAK_OUTSIDE_SHIFT');
  });

  test('is refused while she has an active turn', async ({shop, mai}) => {
    await assignTurn(shop, mai);
    await advanceTo(shop, '12:00');

    const {body} = await requestCorrection(shop, await getOpenShift(mai), {
      clockOutAt: toInstant('11:00'),
    });

    expect(body.code).toBe('FINISH_TURN_FIRST');
  });

  test('is refused if she clocked out after the editor loaded', async ({
    shop,
    mai,
  }) => {
    const shift = await getOpenShift(mai);
    await advanceTo(shop, '12:00');
    await clockOut(mai);

    const {body} = await requestCorrection(shop, shift, {
      clockOutAt: toInstant('11:00'),
    });

    expect(body.code).toBe('SHIFT_CHANGED');
  });
});

describe('a shift that stays open', () => {
  test('its clock-in can be corrected during a turn', async ({shop, mai}) => {
    await assignTurn(shop, mai);

    const shift = await correctOpenShift(shop, mai, {
      clockInAt: toInstant('08:30'),
    });

    expect(shift).toMatchObject({clockOutAt: null, workedMin: 30});
  });

  test('an earlier clock-in moves the automatic break', async ({shop, mai}) => {
    await correctOpenShift(shop, mai, {clockInAt: toInstant('08:30')});

    await advanceTo(shop, '14:00');

    expect((await getOpenShift(mai)).breaks).toMatchObject([
      toInterval('13:30', '14:00'),
    ]);
  });

  test('its open break stays open', async ({shop, mai}) => {
    await advanceTo(shop, '14:10');

    const shift = await correctOpenShift(shop, mai, {
      clockInAt: toInstant('08:30'),
    });

    expect(shift.breaks).toMatchObject([
      {endAt: null, scheduledEndAt: toInstant('14:30')},
    ]);
  });

  test('removing its only break starts the overdue one now', async ({
    shop,
    mai,
  }) => {
    await advanceTo(shop, '15:00');

    const shift = await correctOpenShift(shop, mai, {breaks: []});

    expect(shift).toMatchObject({
      workedMin: 360,
      breaks: [{startAt: toInstant('15:00')}],
    });
  });

  test('a break that she did not take can be ended at its start', async ({
    shop,
    mai,
  }) => {
    await advanceTo(shop, '14:10');
    const shift = await getOpenShift(mai);
    const breaks = [{...shift.breaks[0], endAt: toInstant('14:00')}];

    expect((await correctShift(shop, shift, {breaks})).breakMin).toBe(0);
    expect((await getRotationEntry(shop, mai)).status).toBe('available');
  });
});
