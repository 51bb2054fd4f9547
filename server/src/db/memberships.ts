import {expressionBuilder, type Updateable} from 'kysely';
import type {Membership} from '../schemas/staff.js';
import type {Database} from './database.js';
import type {DB, Memberships} from './generatedTypes.js';

const eb = expressionBuilder<DB, 'memberships'>();

export const MEMBERSHIP_COLUMNS = [
  'id',
  'shopId',
  'userId',
  'email',
  'displayName',
  'role',
  'status',
  'inviteCode',
  'inviteExpiresAt',
  'excludedServiceIds',
  eb('userId', 'is not', null).$castTo<boolean>().as('hasAccount'),
] as const;

/** Selects the shop's memberships that are not removed. */
export function selectStaff(db: Database, shopId: string) {
  return db
    .selectFrom('memberships')
    .select(MEMBERSHIP_COLUMNS)
    .where('shopId', '=', shopId)
    .where('removedAt', 'is', null);
}

export function updateMembership(
  db: Database,
  membershipId: string,
  values: Updateable<Memberships>,
): Promise<Membership> {
  return db
    .updateTable('memberships')
    .set(values)
    .where('id', '=', membershipId)
    .returning(MEMBERSHIP_COLUMNS)
    .executeTakeFirstOrThrow();
}
