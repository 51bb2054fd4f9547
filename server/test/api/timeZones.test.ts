import {describe, expect} from 'vitest';
import {getBusinessDay, MINUTE_MS} from '../../src/domain/time.js';
import reference from '../cases/time.json' with {type: 'json'};
import {createMember, createShop} from '../support/builders.js';
import {test} from '../support/fixtures.js';
import {
  clockIn,
  clockOut,
  exportTimesheet,
  getTimesheet,
  getToday,
} from '../support/shifts.js';

/** Performs the case through the API, and leaves the clock at `evaluatedAt`. */
async function playShift(server, timeCase) {
  const {clock} = server.context;
  const {timeZone, clockInAt, clockOutAt, breaks, evaluatedAt} = timeCase;
  clock.set(clockInAt);
  const shop = await createShop(server, {timeZone, breakAfterMin: 720});
  const mai = await createMember(shop, 'Mai');
  await clockIn(mai);
  for (const {startAt, endAt} of breaks) {
    clock.set(startAt);
    await mai.client.post('/breaks/start').expect(200);
    if (endAt) {
      clock.set(endAt);
      await mai.client.post('/breaks/end').expect(200);
    }
  }
  if (clockOutAt) {
    clock.set(clockOutAt);
    await clockOut(mai);
  }
  clock.set(evaluatedAt);
  return {shop, mai};
}

function formatLocalTime(isoTime) {
  return isoTime ? isoTime.slice(0, 16).replace('T', ' ') : '';
}

describe.for(reference.cases)('$id', timeCase => {
  const date = timeCase.expectedBusinessDate;

  test('the business day has the reference bounds', () => {
    const day = getBusinessDay(new Date(timeCase.clockInAt), timeCase.timeZone);

    expect(day).toEqual({
      date,
      startAt: new Date(timeCase.expectedDayStartAt),
      endAt: new Date(timeCase.expectedNextDayStartAt),
    });
    expect((day.endAt - day.startAt) / MINUTE_MS).toBe(
      timeCase.expectedDayLengthMin,
    );
  });

  test("Today defaults to the shop's date", async ({server}) => {
    const {mai} = await playShift(server, timeCase);

    expect((await getToday(mai)).date).toBe(
      timeCase.expectedBusinessDateAtEvaluation,
    );
  });

  test('every report has the reference minutes', async ({server}) => {
    const {shop, mai} = await playShift(server, timeCase);
    const {expectedWorkedMin: workedMin, expectedBreakMin: breakMin} = timeCase;

    expect(await getToday(mai, date)).toMatchObject({workedMin, breakMin});
    expect(await getTimesheet(shop, date)).toMatchObject({workedMin, breakMin});
    expect(await exportTimesheet(shop, date)).toContain(
      `Mai,${date},${formatLocalTime(timeCase.clockInLocal)},${formatLocalTime(timeCase.clockOutLocal)},${workedMin},`,
    );
  });
});
