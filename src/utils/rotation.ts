import type {PositionReason, RotationEntry, Turn} from '../api/generatedApi';
import {getMinutesSince} from './time';

const START_OVERDUE_MIN = 2;

export function isAvailable(entry: RotationEntry): boolean {
  return entry.status === 'available';
}

export function isNext(entry: RotationEntry): boolean {
  return isAvailable(entry) && entry.position === 1;
}

/** `entry` is undefined for a member who is not clocked in. */
export function getDisplayStatus(entry: RotationEntry | undefined) {
  if (!entry) {
    return 'off';
  }
  return isNext(entry) ? 'next' : entry.status;
}

/** Reads the server's reason for which `first` precedes `second`. Both are available. */
export function getReasonBetween(
  first: RotationEntry,
  second: RotationEntry,
): PositionReason {
  const group = second.ahead.find(({positions}) =>
    positions.includes(first.position),
  );
  return group?.reason ?? 'tie_break';
}

/** Returns the busy or on-break entry that is expected to be free first. */
export function findFirstToBeAvailable(rotation: RotationEntry[]) {
  return rotation
    .flatMap(({membershipId, expectedFreeAt}) =>
      expectedFreeAt ? [{membershipId, expectedFreeAt}] : [],
    )
    .sort((a, b) => a.expectedFreeAt.localeCompare(b.expectedFreeAt))[0];
}

export function isStartOverdue(turn: Turn, nowMs: number): boolean {
  return (
    !turn.startedAt &&
    getMinutesSince(turn.assignedAt, nowMs) >= START_OVERDUE_MIN
  );
}

type TurnOutcome = 'cancelled' | 'reassigned' | 'done';

/** Returns why `membershipId` can no longer work on `turn`, or null while she can. */
export function getTurnOutcome(
  turn: Turn,
  membershipId: string | undefined,
): TurnOutcome | null {
  if (turn.status === 'cancelled') {
    return 'cancelled';
  }
  if (turn.membershipId !== membershipId) {
    return 'reassigned';
  }
  return turn.status === 'done' ? 'done' : null;
}
