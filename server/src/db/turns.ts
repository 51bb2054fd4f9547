import type {Updateable} from 'kysely';
import type {Shift} from '../schemas/shift.js';
import type {Turn} from '../schemas/turn.js';
import type {Database} from './database.js';
import type {Turns} from './generatedTypes.js';

export const TURN_COLUMNS = [
  'id',
  'shopId',
  'serviceId',
  'membershipId',
  'shiftId',
  'customerLabel',
  'note',
  'status',
  'source',
  'turnWeight',
  'credit',
  'assignedAt',
  'startedAt',
  'endedAt',
  'assignedBy',
] as const;

export function selectShopTurns(db: Database, shopId: string) {
  return db
    .selectFrom('turns')
    .select(TURN_COLUMNS)
    .where('shopId', '=', shopId);
}

export function updateTurn(
  db: Database,
  turnId: string,
  values: Updateable<Turns>,
): Promise<Turn> {
  return db
    .updateTable('turns')
    .set(values)
    .where('id', '=', turnId)
    .returning(TURN_COLUMNS)
    .executeTakeFirstOrThrow();
}

/**
 * Moves to `shift` the technician's ended turns that lie entirely within it.
 * After a forgotten clock-out, they are recorded in the shift of an earlier date.
 */
export async function attachContainedTurns(
  db: Database,
  shift: Shift,
  now: Date,
): Promise<void> {
  await db
    .updateTable('turns')
    .set({shiftId: shift.id})
    .where('shopId', '=', shift.shopId)
    .where('membershipId', '=', shift.membershipId)
    .where('shiftId', '!=', shift.id)
    .where('assignedAt', '>=', shift.clockInAt)
    .where('endedAt', '>', shift.clockInAt)
    .where('endedAt', '<=', shift.clockOutAt ?? now)
    .execute();
}
