import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Context} from '../context.js';
import type {Database} from '../db/database.js';
import {saveShop} from '../db/shops.js';
import {ApiError} from '../errors.js';
import type {Shop} from '../schemas/shop.js';
import type {SignInCode} from '../schemas/staff.js';
import {createSignInCode} from './accounts/signInCodes.js';
import {runShopTransaction} from './shopTransaction.js';

export function listShops({db}: Context) {
  return db
    .selectFrom('shops')
    .select(eb => [
      'id',
      'name',
      'active',
      jsonArrayFrom(
        eb
          .selectFrom('memberships')
          .innerJoin('users', 'users.id', 'memberships.userId')
          .select('users.email')
          .whereRef('shopId', '=', 'shops.id')
          .where('role', '=', 'manager')
          .where('status', '=', 'active')
          .orderBy('users.email'),
      ).as('managers'),
    ])
    .orderBy('createdAt')
    .execute();
}

export function setShopActive(
  context: Context,
  shopId: string,
  active: boolean,
): Promise<Shop> {
  return runShopTransaction(
    context,
    {shopId, membershipId: null},
    ({db, events}) => {
      events.push({
        actorId: null,
        membershipId: null,
        change: {action: 'shop.updated'},
      });
      return saveShop(db, shopId, {active});
    },
  );
}

function getManager(db: Database, email: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'shopId', 'users.id as userId'])
    .where('users.email', '=', email)
    .where('role', '=', 'manager')
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow(
      () => new ApiError('NOT_FOUND', `No active manager has email ${email}.`),
    );
}

export async function issueManagerSignInCode(
  context: Context,
  email: string,
): Promise<SignInCode> {
  const manager = await getManager(context.db, email);
  const actor = {shopId: manager.shopId, membershipId: null};
  return runShopTransaction(context, actor, scope =>
    createSignInCode(scope, null, manager),
  );
}
