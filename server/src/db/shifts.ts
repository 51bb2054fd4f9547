import {type ExpressionBuilder, expressionBuilder} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {EditedBreak} from '../domain/shiftEdit.js';
import type {ShiftTurn} from '../schemas/today.js';
import type {Database} from './database.js';
import type {DB} from './generatedTypes.js';
import {
  parseCorrection,
  parseInterval,
  selectCorrections,
} from './shiftCorrections.js';
import {TURN_COLUMNS} from './turns.js';

export interface ShiftFilter {
  id?: string;
  membershipId?: string;
  isOpen?: true;
  /** Bounds `clockInAt`; `endAt` is excluded. */
  period?: {startAt: Date; endAt: Date};
}

function buildConditions({id, membershipId, isOpen, period}: ShiftFilter) {
  const eb = expressionBuilder<DB, 'shifts'>();
  return eb.and(
    [
      id ? eb('shifts.id', '=', id) : [],
      membershipId ? eb('shifts.membershipId', '=', membershipId) : [],
      isOpen ? eb('clockOutAt', 'is', null) : [],
      period
        ? [
            eb('clockInAt', '>=', period.startAt),
            eb('clockInAt', '<', period.endAt),
          ]
        : [],
    ].flat(),
  );
}

function selectBreaks(eb: ExpressionBuilder<DB, 'shifts'>) {
  return eb
    .selectFrom('breaks')
    .selectAll('breaks')
    .whereRef('breaks.shiftId', '=', 'shifts.id')
    .orderBy('startAt')
    .orderBy('endAt')
    .orderBy('breaks.id');
}

function selectTurnCount(eb: ExpressionBuilder<DB, 'shifts'>) {
  return eb
    .selectFrom('turns')
    .select(eb.cast<number>(eb.fn.countAll(), 'integer').as('turnCount'))
    .whereRef('turns.shiftId', '=', 'shifts.id')
    .where('turns.status', '=', 'done');
}

/** Returns shifts in order of `clockInAt`. One statement reads a shift and its breaks from one snapshot. */
export async function loadShifts(
  db: Database,
  shopId: string,
  filter: ShiftFilter,
) {
  const rows = await db
    .selectFrom('shifts')
    .innerJoin('memberships', 'memberships.id', 'shifts.membershipId')
    .selectAll('shifts')
    .select(eb => [
      'memberships.displayName',
      selectTurnCount(eb).$asScalar().$notNull().as('turnCount'),
      jsonArrayFrom(selectBreaks(eb)).as('breaks'),
      jsonArrayFrom(selectCorrections(eb)).as('corrections'),
    ])
    .where('shifts.shopId', '=', shopId)
    .where(buildConditions(filter))
    .orderBy('clockInAt')
    .orderBy('shifts.id')
    .execute();
  return rows.map(row => ({
    ...row,
    breaks: row.breaks.map(shiftBreak => ({
      ...parseInterval(shiftBreak),
      scheduledEndAt: new Date(shiftBreak.scheduledEndAt),
    })),
    corrections: row.corrections.map(parseCorrection),
  }));
}

/** Returns the turns of `shiftIds` that are not cancelled. */
export function loadShiftTurns(
  db: Database,
  shiftIds: string[],
): Promise<ShiftTurn[]> {
  return db
    .selectFrom('turns')
    .innerJoin('services', 'services.id', 'turns.serviceId')
    .select(TURN_COLUMNS.map(column => `turns.${column}` as const))
    .select(['services.name as serviceName', 'services.colorHex'])
    .where(eb => eb('shiftId', '=', eb.fn.any(eb.val(shiftIds))))
    .where('status', '<>', 'cancelled')
    .orderBy('assignedAt')
    .execute();
}

/** Returns the shifts of `membershipId` that intersect or touch the period. */
export function loadAdjacentShifts(
  db: Database,
  membershipId: string,
  {startAt, endAt}: {startAt: Date; endAt: Date},
) {
  return db
    .selectFrom('shifts')
    .select(['id', 'clockInAt', 'clockOutAt'])
    .where('membershipId', '=', membershipId)
    .where('clockInAt', '<=', endAt)
    .where(eb =>
      eb.or([eb('clockOutAt', 'is', null), eb('clockOutAt', '>=', startAt)]),
    )
    .execute();
}

export async function replaceBreaks(
  db: Database,
  shiftId: string,
  breaks: EditedBreak[],
): Promise<void> {
  await db.deleteFrom('breaks').where('shiftId', '=', shiftId).execute();
  if (breaks.length > 0) {
    await db
      .insertInto('breaks')
      .values(
        breaks.map(({id, kind, startAt, scheduledEndAt, endAt}) => ({
          id,
          shiftId,
          kind,
          startAt,
          scheduledEndAt,
          endAt,
        })),
      )
      .execute();
  }
}
