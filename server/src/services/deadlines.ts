import type {Context} from '../context.js';
import {runShopTransaction} from './shopTransaction.js';

/** Omits a locked shop: its open transaction, or a later pass, applies the deadline. */
export async function findDueShopIds({db, clock}: Context): Promise<string[]> {
  const shops = await db
    .selectFrom('shops')
    .select('id')
    .where('nextDeadlineAt', '<=', clock.now())
    .orderBy('nextDeadlineAt')
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  return shops.map(shop => shop.id);
}

/** Every shop transaction applies what is due, so the action is empty. */
export function applyDeadline(context: Context, shopId: string): Promise<void> {
  return runShopTransaction(
    context,
    {shopId, membershipId: null},
    async () => {},
  );
}
