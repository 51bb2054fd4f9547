import {Duration} from 'luxon';
import type {Context} from '../../src/context.js';
import {addMinutes} from '../../src/domain/time.js';
import {addWaitlistEntrySchema} from '../../src/schemas/waitlist.js';
import {applyDeadline} from '../../src/services/deadlines.js';
import {endBreak, startBreak} from '../../src/services/shifts/breaks.js';
import {clockIn, clockOut} from '../../src/services/shifts/shifts.js';
import type {MemberActor} from '../../src/services/shopScope.js';
import {assignTurn} from '../../src/services/turns/assignment.js';
import {adjustCredit} from '../../src/services/turns/creditAdjustments.js';
import {finishTurn, startTurn} from '../../src/services/turns/turns.js';
import {addWaitlistEntry} from '../../src/services/turns/waitlist.js';
import {ManualClock} from '../manualClock.js';
import {FIX_AT_SHOP, getActor, MEMBERSHIP_IDS, SERVICE_IDS} from './catalog.js';
import {
  AUTO_BREAK_TIME,
  BREAKS,
  CURRENT_TIME,
  type ScheduledTurn,
  SHIFTS,
  TURNS,
} from './todaySchedule.js';

/** A step with no `time` has not happened yet. */
type Step = [time: string | undefined, run: () => Promise<unknown>];

function createAttendanceSteps(context: Context, timeZone: string): Step[] {
  const shiftSteps = SHIFTS.flatMap<Step>(([member, start, end]) => {
    const actor = getActor(member, timeZone);
    return [
      [start, () => clockIn(context, actor, actor.membershipId, FIX_AT_SHOP)],
      [end, () => clockOut(context, actor, actor.membershipId)],
    ];
  });
  const breakSteps = BREAKS.flatMap<Step>(([member, start, end]) => {
    const actor = getActor(member, timeZone);
    return [
      [start, () => startBreak(context, actor, actor.membershipId)],
      [end, () => endBreak(context, actor, actor.membershipId)],
    ];
  });
  return [...shiftSteps, ...breakSteps];
}

function createTurnSteps(
  context: Context,
  manager: MemberActor,
  [member, service, customerLabel, start, end, source]: ScheduledTurn,
): Step[] {
  const technician = getActor(member, manager.timeZone);
  let turnId: string;
  async function assignAndStartTurn() {
    const turn = await assignTurn(context, manager, {
      serviceId: SERVICE_IDS[service],
      membershipId: technician.membershipId,
      customerLabel,
      note: '',
      source: source ?? 'walk_in',
    });
    turnId = turn.id;
    await startTurn(context, technician, turnId);
  }
  return [
    [start, assignAndStartTurn],
    [end, () => finishTurn(context, technician, turnId)],
  ];
}

function createDeskSteps(context: Context, manager: MemberActor): Step[] {
  const adjustment = {amount: 0.5, reason: 'Passed on a customer'};
  const walkIn = addWaitlistEntrySchema.parse({
    serviceId: SERVICE_IDS.gelManicure,
    customerLabel: 'Priya',
    note: 'Short almond shape. Has old gel to soak off.',
  });
  const request = addWaitlistEntrySchema.parse({
    serviceId: SERVICE_IDS.dipPowder,
    customerLabel: 'Sam',
    requestedMembershipId: MEMBERSHIP_IDS.kim,
  });
  return [
    [
      '14:05',
      () => adjustCredit(context, manager, MEMBERSHIP_IDS.tina, adjustment),
    ],
    [AUTO_BREAK_TIME, () => applyDeadline(context, manager.shopId)],
    ['14:37', () => addWaitlistEntry(context, manager, walkIn)],
    ['14:39', () => addWaitlistEntry(context, manager, request)],
  ];
}

function parseMinuteOfDay(time: string): number {
  return Duration.fromISOTime(time).as('minutes');
}

/** Runs today's schedule through the services, so the audit events are real. */
export async function playToday(
  baseContext: Context,
  timeZone: string,
  now: Date,
): Promise<void> {
  const clock = new ManualClock(now);
  const context = {...baseContext, clock};
  const manager = getActor('grace', timeZone);
  const steps = [
    ...createAttendanceSteps(context, timeZone),
    ...TURNS.flatMap(turn => createTurnSteps(context, manager, turn)),
    ...createDeskSteps(context, manager),
  ]
    .flatMap(([time, run]) =>
      time ? {minute: parseMinuteOfDay(time), run} : [],
    )
    .sort((a, b) => a.minute - b.minute);

  for (const {minute, run} of steps) {
    clock.set(addMinutes(now, minute - parseMinuteOfDay(CURRENT_TIME)));
    await run();
  }
}
