import type {RotationEntry, Shop} from '../../api/generatedApi';
import {getMinutesUntil} from '../../utils/time';

type AutoBreakPhase = 'upcoming' | 'afterTurn' | 'afterColleague' | 'due';

function getOverduePhase(
  entry: RotationEntry,
  rotation: RotationEntry[],
  {maxConcurrentAutoBreaks}: Shop,
): AutoBreakPhase {
  if (entry.status === 'busy') {
    return 'afterTurn';
  }
  const openCount = rotation.filter(
    ({openBreak}) => openBreak?.kind === 'auto',
  ).length;
  return openCount >= (maxConcurrentAutoBreaks ?? Infinity)
    ? 'afterColleague'
    : 'due';
}

/** Describes the next automatic break of `entry`, and what delays it once it is overdue. */
export function getAutoBreak(
  entry: RotationEntry,
  rotation: RotationEntry[],
  shop: Shop,
  nowMs: number,
): {phase: AutoBreakPhase; remainingMin: number; progress: number} {
  const remainingMin = entry.autoBreakDueAt
    ? getMinutesUntil(entry.autoBreakDueAt, nowMs)
    : 0;
  return {
    phase:
      remainingMin > 0 ? 'upcoming' : getOverduePhase(entry, rotation, shop),
    // The estimate of the server's time lags slightly, which rounds a full period up.
    remainingMin: Math.min(remainingMin, shop.breakAfterMin),
    progress: 1 - remainingMin / shop.breakAfterMin,
  };
}
