import {expressionBuilder, type Updateable} from 'kysely';
import {createNotFoundError} from '../errors.js';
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

/** Includes removed members, whose names stay in the history and whose hours remain payable. */
function selectMemberSummaries(db: Database, shopId: string) {
  return db
    .selectFrom('memberships')
    .select([
      'id as membershipId',
      'displayName',
      eb('status', '=', 'active').$castTo<boolean>().as('isActive'),
    ])
    .where('shopId', '=', shopId);
}

export function loadMemberSummaries(db: Database, shopId: string) {
  return selectMemberSummaries(db, shopId).orderBy('id').execute();
}

export function getMemberSummary(
  db: Database,
  shopId: string,
  membershipId: string,
) {
  return selectMemberSummaries(db, shopId)
    .where('id', '=', membershipId)
    .executeTakeFirstOrThrow(() =>
      createNotFoundError('Membership', membershipId),
    );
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
