import type {Updateable} from 'kysely';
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
