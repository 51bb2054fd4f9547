import type {Shop} from '../schemas/shop.js';
import type {Database} from './database.js';
import {sendNotification} from './notifications.js';

export function loadShop(db: Database, shopId: string): Promise<Shop> {
  return db
    .selectFrom('shops')
    .selectAll()
    .where('id', '=', shopId)
    .executeTakeFirstOrThrow();
}

/** Also notifies the shop's sockets, since the shop is part of each member's account. */
export async function saveShop(
  db: Database,
  shopId: string,
  values: Partial<Shop>,
): Promise<Shop> {
  await sendNotification(db, {kind: 'shop', shopId});
  return db
    .updateTable('shops')
    .set(values)
    .where('id', '=', shopId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
