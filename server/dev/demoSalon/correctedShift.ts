import type {Context} from '../../src/context.js';
import {addDays, addMinutes, getBusinessDate} from '../../src/domain/time.js';
import {correctShift} from '../../src/services/shifts/shiftCorrections.js';
import {listShifts} from '../../src/services/shifts/shiftRecords.js';
import {ManualClock} from '../manualClock.js';
import {getActor, MEMBERSHIP_IDS} from './catalog.js';

/** The manager moves Mai's clock-in of yesterday 15 minutes earlier. */
export async function correctPastShift(
  context: Context,
  timeZone: string,
  now: Date,
): Promise<void> {
  const manager = getActor('grace', timeZone);
  const yesterday = addDays(getBusinessDate(now, timeZone), -1);
  const [shift] = await listShifts({db: context.db, now}, manager, {
    membershipId: MEMBERSHIP_IDS.mai,
    range: {from: yesterday, to: yesterday},
  });
  if (!shift?.clockOutAt) {
    throw new Error(`Mai has no closed shift on ${yesterday}.`);
  }
  const clock = new ManualClock(addMinutes(shift.clockOutAt, 10));
  await correctShift({...context, clock}, manager, shift.id, {
    revision: shift.revision,
    clockInAt: addMinutes(shift.clockInAt, -15),
    clockOutAt: shift.clockOutAt,
    breaks: shift.breaks,
    reason: 'Opened the shop before clocking in',
  });
}
