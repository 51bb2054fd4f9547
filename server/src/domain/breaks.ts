import {
  type ClockedInMember,
  isAvailable,
  type OpenShift,
  type ShopSettings,
  type ShopState,
} from './shopState.js';
import {addMinutes, getEarliest} from './time.js';

export function getAutoBreakDueAt(shift: OpenShift, shop: ShopSettings): Date {
  const workingSince = shift.lastBreakEndedAt ?? shift.clockInAt;
  return addMinutes(workingSince, shop.breakAfterMin);
}

/** Returns the members whose automatic break starts at `now`, longest-working first. */
export function findDueAutoBreaks(
  {shop, members}: ShopState,
  now: Date,
): ClockedInMember[] {
  const openAutoBreakCount = members.filter(
    member => member.openShift?.openBreak?.kind === 'auto',
  ).length;
  const limit = shop.maxConcurrentAutoBreaks ?? Infinity;
  return members
    .filter(isAvailable)
    .map(member => ({member, dueAt: getAutoBreakDueAt(member.openShift, shop)}))
    .filter(({dueAt}) => dueAt <= now)
    .sort((a, b) => a.dueAt.getTime() - b.dueAt.getTime())
    .slice(0, Math.max(0, limit - openAutoBreakCount))
    .map(({member}) => member);
}

/**
 * Returns the next instant at which the state changes without a request. An
 * overdue break has no deadline: the transaction that unblocks it starts it.
 */
export function getNextDeadline(
  {shop, members, day}: ShopState,
  now: Date,
): Date {
  const breakEnds = members.flatMap(
    member => member.openShift?.openBreak?.scheduledEndAt ?? [],
  );
  const breakStarts = members
    .filter(isAvailable)
    .map(member => getAutoBreakDueAt(member.openShift, shop))
    .filter(dueAt => dueAt > now);
  return getEarliest(day.endAt, ...breakEnds, ...breakStarts);
}
