import type {WaitingCustomer, WaitlistEntry} from '../schemas/board.js';
import type {ClockedInMember} from './shopState.js';
import {addMinutes, getLatest} from './time.js';

export type DurationLookup = (serviceId: string) => number;

/** Returns null for an available member. An overrunning turn is expected to end at `now`. */
export function getExpectedFreeAt(
  {activeTurn, openShift}: ClockedInMember,
  getDurationMin: DurationLookup,
  now: Date,
): Date | null {
  if (activeTurn) {
    const durationMin = getDurationMin(activeTurn.serviceId);
    return getLatest(now, addMinutes(activeTurn.startedAt ?? now, durationMin));
  }
  return openShift.openBreak?.scheduledEndAt ?? null;
}

function canServe(member: ClockedInMember, entry: WaitlistEntry): boolean {
  return entry.requestedMembershipId
    ? entry.requestedMembershipId === member.id
    : !member.excludedServiceIds.includes(entry.serviceId);
}

/**
 * Gives each entry, in order of arrival, to the suitable technician who is
 * free first; `rotation` order breaks ties.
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
