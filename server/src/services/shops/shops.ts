import type {Context} from '../../context.js';
import {loadShop, saveShop} from '../../db/shops.js';
import {getBusinessDay} from '../../domain/time.js';
import {changedRulesSchema} from '../../schemas/audit.js';
import type {
  CreateShopRequest,
  Shop,
  UpdateShopRequest,
} from '../../schemas/shop.js';
import {getChangedFields} from '../changedFields.js';
import type {Caller} from '../sessions.js';
import type {MemberActor} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';
import {releaseUser} from '../staff/memberships.js';

/** Uses a plain transaction: the shop has no row to lock and no board to broadcast yet. */
export function createShop(
  context: Context,
  {userId, email}: Caller,
  {displayName, ...settings}: CreateShopRequest,
): Promise<Shop> {
  const now = context.clock.now();
  return context.db.transaction().execute(async db => {
    await releaseUser(db, userId);
    const shop = await db
      .insertInto('shops')
      .values({
        ...settings,
        createdAt: now,
        nextDeadlineAt: getBusinessDay(now, settings.timeZone).endAt,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const manager = await db
      .insertInto('memberships')
      .values({
        shopId: shop.id,
        userId,
        email,
        displayName,
        role: 'manager',
        status: 'active',
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await db
      .insertInto('auditEvents')
      .values({
        shopId: shop.id,
        at: now,
        actorId: manager.id,
        action: 'shop.created',
        details: '{}',
      })
      .execute();
    return shop;
  });
}

export function updateShop(
  context: Context,
  actor: MemberActor,
  patch: UpdateShopRequest,
): Promise<Shop> {
  return runShopTransaction(context, actor, async ({db, events}) => {
    const shop = await loadShop(db, actor.shopId);
    const changedFields = getChangedFields(shop, patch);
    if (changedFields.length === 0) {
      return shop;
    }
    // Parsing drops the fields that are not rules.
    const rules = changedRulesSchema.parse(
      Object.fromEntries(changedFields.map(field => [field, patch[field]])),
    );
    events.push({
      actorId: actor.membershipId,
      membershipId: null,
      change:
        Object.keys(rules).length > 0
          ? {action: 'rules.updated', rules}
          : {action: 'shop.updated'},
    });
    return saveShop(db, shop.id, patch);
  });
}
