import type {Context} from '../../context.js';
import type {Database} from '../../db/database.js';
import {selectStaff} from '../../db/memberships.js';
import {sendNotification} from '../../db/notifications.js';
import {loadShop} from '../../db/shops.js';
import type {Account} from '../../schemas/account.js';
import type {Caller} from '../sessions.js';
import {runShopTransaction} from '../shopTransaction.js';
import {getMembership, removeMembership} from '../staff/memberships.js';
import {verifyCredentials} from './auth.js';

export async function getAccount(
  {db}: Context,
  {userId, email, member}: Caller,
): Promise<Account> {
  const user = {id: userId, email};
  const membership =
    member &&
    (await selectStaff(db, member.shopId)
      .where('id', '=', member.membershipId)
      .executeTakeFirst());
  return membership
    ? {user, membership, shop: await loadShop(db, membership.shopId)}
    : {user, membership: null, shop: null};
}

/** Erases her email from current and former memberships. An open invite is the inviting shop's data and stays. */
async function deleteUser(
  db: Database,
  {userId, email}: Caller,
): Promise<void> {
  await db
    .updateTable('memberships')
    .set({email: null})
    .where('email', '=', email)
    .where('inviteCode', 'is', null)
    .execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
  await sendNotification(db, {kind: 'user', userId});
}

export async function deleteAccount(
  context: Context,
  caller: Caller,
  password: string,
  clientAddress: string,
): Promise<void> {
  const {email, member} = caller;
  await verifyCredentials(context, {email, password}, clientAddress);
  if (!member) {
    return context.db.transaction().execute(db => deleteUser(db, caller));
  }
  return runShopTransaction(context, member, async scope => {
    const membership = await getMembership(scope, member.membershipId);
    await removeMembership(scope, membership.id, membership);
    await deleteUser(scope.db, caller);
  });
}
