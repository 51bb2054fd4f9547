import type {
  Board,
  FinishedTurn,
  RotationEntry,
  Turn,
  TurnRecord,
} from '../../../api/generatedApi';
import {isAvailable} from '../../../utils/rotation';

/** A finished turn with the id of the record that lists it. */
export type RecordedTurn = FinishedTurn & Pick<Turn, 'membershipId'>;

export type CorrectableTurn = Turn | RecordedTurn;

export interface TurnCorrection {
  kind: 'reassign' | 'service' | 'undo';
  turn: CorrectableTurn;
}

export interface CorrectionSheetProps {
  turn: CorrectableTurn;
  isVisible: boolean;
  onCorrected: () => void;
  onClose: () => void;
}

export function listRecordedTurns({
  membershipId,
  finishedTurns,
}: TurnRecord): RecordedTurn[] {
  return finishedTurns.map(turn => ({...turn, membershipId}));
}

/** An active turn needs an available technician; a finished one can move to anyone who worked today. */
export function getReassignCandidates(
  {rotation, offDuty}: Board,
  turn: CorrectableTurn,
): TurnRecord[] {
  const records = turn.endedAt
    ? [...rotation, ...offDuty].filter(record => record.isReassignable)
    : rotation.filter(isAvailable);
  return records.filter(({membershipId}) => membershipId !== turn.membershipId);
}

export function isOnBreakStartedBy(
  turn: CorrectableTurn,
  entry: RotationEntry | undefined,
): boolean {
  return (
    entry?.openBreak?.kind === 'auto' &&
    entry.openBreak.startAt === turn.endedAt
  );
}

/** Returns the status of `entry` that prevents undoing the finish of `turn`, or null. */
export function findUndoBlocker(
  turn: CorrectableTurn,
  entry: RotationEntry | undefined,
) {
  if (!entry) {
    return 'off';
  }
  return entry.status === 'available' || isOnBreakStartedBy(turn, entry)
    ? null
    : entry.status;
}
