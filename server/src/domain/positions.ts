import type {PositionReason, RotationEntry} from '../schemas/board.js';
import {compareSortKeys, getSortKey, type SortKey} from './rotation.js';
import type {ClockedInMember} from './shopState.js';

/** Groups the positions of `precedingKeys` by the reason for which each precedes `key`. */
export function explainPosition(
  key: SortKey,
  precedingKeys: SortKey[],
): RotationEntry['ahead'] {
  const positionsByReason = new Map<PositionReason, number[]>();
  precedingKeys.forEach((precedingKey, index) => {
    const {reason} = compareSortKeys(precedingKey, key);
    const positions = positionsByReason.get(reason) ?? [];
    positions.push(index + 1);
    positionsByReason.set(reason, positions);
  });
  return Array.from(positionsByReason, ([reason, positions]) => ({
    reason,
    positions,
  }));
}

function findPosition(key: SortKey, otherKeys: SortKey[]): number {
  const precedingKeys = otherKeys.filter(
    otherKey => compareSortKeys(otherKey, key).order < 0,
  );
  return precedingKeys.length + 1;
}

/** Returns the position that a busy or on-break `member` takes if she becomes available at `now`. */
export function getReturnPosition(
  member: ClockedInMember,
  availableKeys: SortKey[],
  manualOrder: string[],
  now: Date,
): number {
  if (!member.activeTurn) {
    return findPosition(getSortKey(member, manualOrder), availableKeys);
  }
  // Finishing a turn clears the manual order.
  const finishedTurn = {...member.activeTurn, startedAt: now, endedAt: now};
  const finishedTurns = [...member.finishedTurns, finishedTurn];
  return findPosition(
    getSortKey({...member, finishedTurns}, []),
    availableKeys.map(key => ({...key, manualIndex: 0})),
  );
}
