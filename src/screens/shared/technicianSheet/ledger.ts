import type {CreditAdjustment, TurnRecord} from '../../../api/generatedApi';
import {
  listRecordedTurns,
  type RecordedTurn,
} from '../corrections/turnCorrections';

export type LedgerLine = {id: string; at: string} & (
  | {turn: RecordedTurn; adjustment?: undefined}
  | {turn?: undefined; adjustment: CreditAdjustment}
);

/** Returns everything that adds up to `record.turnCredit`, in the order in which it was counted. */
export function getLedgerLines(record: TurnRecord): LedgerLine[] {
  return [
    ...listRecordedTurns(record).map(turn => ({
      id: turn.id,
      at: turn.endedAt,
      turn,
    })),
    ...record.adjustments.map(adjustment => ({
      id: adjustment.id,
      at: adjustment.createdAt,
      adjustment,
    })),
  ].sort((a, b) => a.at.localeCompare(b.at));
}
