import type {PositionReason} from '../schemas/board.js';
import {getLastTurnEndedAt, getTurnCredit} from './credit.js';
import {
  type ClockedInMember,
  getStatus,
  isAvailable,
  isClockedIn,
  type ShopState,
} from './shopState.js';

/** The values that determine a technician's position within her status group. */
export interface SortKey {
  membershipId: string;
  /** The index in the manual order, or its length for a technician who is not in it. */
  manualIndex: number;
  turnCredit: number;
  lastTurnEndedAt: Date | null;
  clockInAt: Date;
}

interface Comparison {
  /** Negative if the first key precedes the second. */
  order: number;
  reason: PositionReason;
}

const STATUS_ORDER = ['available', 'busy', 'on_break'] as const;

export function getSortKey(
  member: ClockedInMember,
  manualOrder: string[],
): SortKey {
  const manualIndex = manualOrder.indexOf(member.id);
  return {
    membershipId: member.id,
    manualIndex: manualIndex === -1 ? manualOrder.length : manualIndex,
    turnCredit: getTurnCredit(member),
    lastTurnEndedAt: getLastTurnEndedAt(member),
    clockInAt: member.openShift.clockInAt,
  };
}

function compareByRules(a: SortKey, b: SortKey): Comparison {
  const creditOrder = a.turnCredit - b.turnCredit;
  if (creditOrder !== 0) {
    return {order: creditOrder, reason: 'fewer_turns'};
  }
  const lastTurnOrder =
    (a.lastTurnEndedAt?.getTime() ?? 0) - (b.lastTurnEndedAt?.getTime() ?? 0);
  if (lastTurnOrder !== 0) {
    return {order: lastTurnOrder, reason: 'free_longer'};
  }
  const clockInOrder = a.clockInAt.getTime() - b.clockInAt.getTime();
  if (clockInOrder !== 0) {
    return {order: clockInOrder, reason: 'clocked_in_earlier'};
  }
  return {order: a.membershipId < b.membershipId ? -1 : 1, reason: 'tie_break'};
}

/**
 * The one comparison that both sorts and explains the rotation. The reason is
 * `moved_by_manager` only where the manual order contradicts the rules.
 */
export function compareSortKeys(a: SortKey, b: SortKey): Comparison {
  const comparison = compareByRules(a, b);
  const manualOrder = a.manualIndex - b.manualIndex;
  const isOverridden = manualOrder * comparison.order < 0;
  return isOverridden
    ? {order: manualOrder, reason: 'moved_by_manager'}
    : comparison;
}

/** Returns the clocked-in members in position order: available, busy, on break. */
export function sortRotation(state: ShopState): ClockedInMember[] {
  return state.members
    .filter(isClockedIn)
    .map(member => ({
      member,
      group: STATUS_ORDER.indexOf(getStatus(member)),
      key: getSortKey(member, state.manualOrder),
    }))
    .sort((a, b) => a.group - b.group || compareSortKeys(a.key, b.key).order)
    .map(({member}) => member);
}

/** Returns the available members in position order. */
export function sortAvailable(state: ShopState): ClockedInMember[] {
  return sortRotation(state).filter(isAvailable);
}

/** Returns the first of `availableMembers` who does the service. */
export function proposeTechnician(
  availableMembers: ClockedInMember[],
  serviceId: string,
): ClockedInMember | undefined {
  return availableMembers.find(
    member => !member.excludedServiceIds.includes(serviceId),
  );
}
