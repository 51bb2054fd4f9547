import {DateTime} from 'luxon';
import {runDeadlinePass} from '../../src/jobs/deadlines.js';
import {FIX_AT_SHOP} from './builders.js';

/** The shop's date at the start of each test. */
export const SATURDAY = '2027-01-09';
export const FRIDAY = '2027-01-08';
export const SUNDAY = '2027-01-10';

/** Converts a Los Angeles time, such as `09:30` or `09:30:15`, to an ISO instant. */
export function toInstant(time, date = SATURDAY) {
  return DateTime.fromISO(`${date}T${time}`, {zone: 'America/Los_Angeles'})
    .toUTC()
    .toISO();
}

/** Converts two Los Angeles times to the fields of a break. */
export function toInterval(startTime, endTime, date = SATURDAY) {
  return {startAt: toInstant(startTime, date), endAt: toInstant(endTime, date)};
}

/** Sets the clock and runs the deadline job once, as a server that was down until then does. */
export async function jumpTo(shop, time, date = SATURDAY) {
  shop.server.context.clock.set(toInstant(time, date));
  await runDeadlinePass(shop.server.context);
}

/** Advances the clock through each of the shop's deadlines, as a running server does. */
export async function advanceTo(shop, time, date = SATURDAY) {
  const {context} = shop.server;
  const target = new Date(toInstant(time, date));
  for (;;) {
    const {nextDeadlineAt} = await context.db
      .selectFrom('shops')
      .select('nextDeadlineAt')
      .where('id', '=', shop.id)
      .executeTakeFirstOrThrow();
    if (nextDeadlineAt > target) {
      context.clock.set(target);
      return;
    }
    context.clock.set(nextDeadlineAt);
    await runDeadlinePass(context);
  }
}

export async function clockIn({client}) {
  const request = client.post('/shifts/clock-in').send(FIX_AT_SHOP);
  return (await request.expect(200)).body;
}

export function clockOut({client}) {
  return client.post('/shifts/clock-out').expect(200);
}

export async function getCurrentShift({client}) {
  return (await client.get('/shifts/current').expect(200)).body;
}

export async function getOpenShift(technician) {
  return (await getCurrentShift(technician)).shift;
}

export async function getShift(shop, {id}) {
  return (await shop.manager.client.get(`/shifts/${id}`).expect(200)).body;
}

export async function getToday({client}, date?) {
  return (await client.get('/today').query({date}).expect(200)).body;
}

export async function getTimesheet(shop, from, to = from) {
  const request = shop.manager.client.get('/timesheets').query({from, to});
  return (await request.expect(200)).body;
}

/** Returns the CSV text, with its byte order mark. */
export async function exportTimesheet(shop, from, to = from, language?) {
  const request = shop.manager.client
    .get('/timesheets/export')
    .query({from, to, language});
  return (await request.expect(200)).text;
}

/** Returns the pending request. By default it adds Friday, 09:00 to 17:00. */
export function requestNewShift(shop, technician, values = {}) {
  return shop.manager.client.post('/shifts').send({
    membershipId: technician.id,
    clockInAt: toInstant('09:00', FRIDAY),
    clockOutAt: toInstant('17:00', FRIDAY),
    reason: 'Phone was dead',
    ...values,
  });
}

export async function addShift(shop, technician, values = {}) {
  return (await requestNewShift(shop, technician, values).expect(201)).body;
}

/** Adds a shift between two Los Angeles times of one date. */
export function addShiftOn(shop, technician, date, startTime, endTime) {
  return addShift(shop, technician, {
    clockInAt: toInstant(startTime, date),
    clockOutAt: toInstant(endTime, date),
  });
}

/** Returns the pending request that saves `shift` with `changes` applied. */
export function requestCorrection(shop, shift, changes = {}) {
  const {revision, clockInAt, clockOutAt, breaks} = shift;
  return shop.manager.client.put(`/shifts/${shift.id}`).send({
    revision,
    clockInAt,
    clockOutAt,
    breaks,
    reason: 'Checked with her',
    ...changes,
  });
}

export async function correctShift(shop, shift, changes = {}) {
  return (await requestCorrection(shop, shift, changes).expect(200)).body;
}
