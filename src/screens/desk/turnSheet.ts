import type {
  Board,
  RotationEntry,
  Turn,
  TurnRecord,
} from '../../api/generatedApi';
import {sizes} from '../../theme';

const MIN_CELL_WIDTH = 100;
/** A tablet has room to show most service names whole. */
const MIN_INLINE_CELL_WIDTH = 120;
/** The page margins and the paddings of the card and its rows. */
const MARGINS_WIDTH = 56;
/** With fewer cells beside a name, the cells go below it. */
const MIN_INLINE_COLUMN_COUNT = 3;
export const NAME_COLUMN_WIDTH = 224;

export interface SheetRow {
  record: TurnRecord;
  /** Undefined for a technician who has left. */
  entry?: RotationEntry;
  activeTurn?: Turn;
}

export interface SheetLayout {
  /** True if the cells are beside the name. */
  isInline: boolean;
  columnCount: number;
}

/** The rotation in order, then everyone off duty who has a turn or an adjustment today. */
export function getSheetRows({
  rotation,
  offDuty,
  activeTurns,
}: Board): SheetRow[] {
  return [
    ...rotation.map(entry => ({
      record: entry,
      entry,
      activeTurn: activeTurns.find(
        turn => turn.membershipId === entry.membershipId,
      ),
    })),
    ...offDuty
      .filter(
        record => record.finishedTurns.length + record.adjustments.length > 0,
      )
      .map(record => ({record})),
  ];
}

/** Cells wrap instead of scrolling sideways, so a whole row is always visible beside its total. */
export function getSheetLayout(
  {width, fontScale}: {width: number; fontScale: number},
  hasAside: boolean,
): SheetLayout {
  const columnWidth = hasAside
    ? width - sizes.asideWidth
    : Math.min(width, sizes.maxContentWidth);
  const rowWidth = columnWidth - MARGINS_WIDTH;
  const inlineColumnCount = Math.floor(
    (rowWidth - NAME_COLUMN_WIDTH) / (MIN_INLINE_CELL_WIDTH * fontScale),
  );
  if (inlineColumnCount >= MIN_INLINE_COLUMN_COUNT) {
    return {isInline: true, columnCount: inlineColumnCount};
  }
  const columnCount = Math.floor(rowWidth / (MIN_CELL_WIDTH * fontScale));
  return {isInline: false, columnCount: Math.max(1, columnCount)};
}
