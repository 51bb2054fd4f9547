import type {WaitingCustomer, WaitlistEntry} from '../schemas/board.js';
import type {Service} from '../schemas/service.js';
import type {TurnSource} from '../schemas/turn.js';
import type {ClockedInMember} from './shopState.js';
import {addMinutes, getLatest} from './time.js';

export type DurationLookup = (serviceId: string) => number;

export function createDurationLookup(services: Service[]): DurationLookup {
  const durations = new Map(
    services.map(service => [service.id, service.durationMin]),
  );
  return serviceId => durations.get(serviceId) ?? 0;
}

/** Returns the source of the turn that `entry` becomes if `membershipId` takes it. */
export function getEntrySource(
  entry: Pick<WaitlistEntry, 'source' | 'requestedMembershipId'>,
  membershipId: string | null,
): TurnSource {
  if (entry.source === 'appointment') {
    return 'appointment';
  }
  const isRequested =
    membershipId !== null && membershipId === entry.requestedMembershipId;
  return isRequested ? 'customer_request' : 'walk_in';
}

/** Returns null for an available member. An overrunning turn or break is expected to end at `now`. */
export function getExpectedFreeAt(
  {activeTurn, openShift}: ClockedInMember,
  getDurationMin: DurationLookup,
  now: Date,
): Date | null {
  if (activeTurn) {
    const durationMin = getDurationMin(activeTurn.serviceId);
    return getLatest(now, addMinutes(activeTurn.startedAt ?? now, durationMin));
  }
  const {openBreak} = openShift;
  return openBreak && getLatest(now, openBreak.scheduledEndAt);
}

function canServe(member: ClockedInMember, entry: WaitlistEntry): boolean {
  return entry.requestedMembershipId
    ? entry.requestedMembershipId === member.id
    : !member.excludedServiceIds.includes(entry.serviceId);
}

/**
 * Gives each entry, in order of arrival, to the suitable technician who is
 * free first; `rotation` order breaks ties. A later request does not reserve
 * its technician, because that would cost her an earlier walk-in.
 */
export function estimateWaits(
  entries: WaitlistEntry[],
  rotation: ClockedInMember[],
  getDurationMin: DurationLookup,
  now: Date,
): WaitingCustomer[] {
  const slots = rotation.map(member => {
    const freeAt = getExpectedFreeAt(member, getDurationMin, now);
    return {member, freeAt: freeAt ?? now, isAvailable: freeAt === null};
  });
  return entries.map(entry => {
    const [slot] = slots
      .filter(({member}) => canServe(member, entry))
      .sort((a, b) => a.freeAt.getTime() - b.freeAt.getTime());
    if (!slot) {
      return {...entry, proposedMembershipId: null, expectedStartAt: null};
    }
    const customer = {
      ...entry,
      proposedMembershipId: slot.isAvailable ? slot.member.id : null,
      expectedStartAt: slot.freeAt,
    };
    slot.freeAt = addMinutes(slot.freeAt, getDurationMin(entry.serviceId));
    slot.isAvailable = false;
    return customer;
  });
}
