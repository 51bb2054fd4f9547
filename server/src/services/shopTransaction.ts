import type {Context} from '../context.js';
import type {Database} from '../db/database.js';
import {buildNotifyCall, type Notification} from '../db/notifications.js';
import {loadShopState} from '../db/shopState.js';
import {getNextDeadline} from '../domain/breaks.js';
import type {ShopState} from '../domain/shopState.js';
import {getBusinessDay} from '../domain/time.js';
import {ApiError, createNotFoundError} from '../errors.js';
import type {AuditEvent} from '../schemas/audit.js';
import {applyBreakTransitions} from './breakTransitions.js';
import type {Actor, ShopScope} from './shopScope.js';

async function lockShop(db: Database, shopId: string) {
  const shop = await db
    .selectFrom('shops')
    .select(['timeZone', 'nextDeadlineAt'])
    .where('id', '=', shopId)
    .forUpdate()
    .executeTakeFirst();
  if (!shop) {
    throw createNotFoundError('Shop', shopId);
  }
  return shop;
}

/** The actor can be deactivated between authentication and the lock. */
function assertActorIsActive(state: ShopState, {membershipId}: Actor): void {
  const member = state.members.find(({id}) => id === membershipId);
  if (membershipId !== null && !member?.isActive) {
    throw new ApiError(
      'MEMBERSHIP_INACTIVE',
      `Membership ${membershipId} is inactive.`,
    );
  }
}

async function reloadState(scope: ShopScope): Promise<void> {
  const {db, now, state} = scope;
  scope.state = await loadShopState(db, state.shop.id, state.day);
  const {timeZone} = scope.state.shop;
  if (timeZone !== state.shop.timeZone) {
    const day = getBusinessDay(now, timeZone);
    scope.state = await loadShopState(db, state.shop.id, day);
  }
}

function buildNotification(shopId: string, events: AuditEvent[]): Notification {
  for (const {change} of events) {
    if ('turnId' in change) {
      const type =
        change.action === 'turn.assigned' ? 'turn.assigned' : 'turn.updated';
      return {kind: 'board', shopId, type, turnId: change.turnId};
    }
  }
  return {kind: 'board', shopId, type: 'rotation.changed'};
}

async function publishChanges({db, now, state, events}: ShopScope) {
  const shopId = state.shop.id;
  if (events.length > 0) {
    const rows = events.map(({change: {action, ...details}, ...ids}) => ({
      ...ids,
      shopId,
      at: now,
      action,
      details: JSON.stringify(details),
    }));
    await db.insertInto('auditEvents').values(rows).execute();
  }
  await db
    .updateTable('shops')
    .set({
      boardVersion: state.boardVersion + 1,
      nextDeadlineAt: getNextDeadline(state, now),
    })
    .where('id', '=', shopId)
    .returning(buildNotifyCall(buildNotification(shopId, events)).as('notify'))
    .execute();
}

/**
 * The only write path of a shop. It serializes `action` on the shop row,
 * applies due break transitions before and after it, stores the audit events
 * and notifies every server process of the new board version.
 */
export function runShopTransaction<Result>(
  context: Context,
  actor: Actor,
  action: (scope: ShopScope) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async db => {
    const {timeZone, nextDeadlineAt} = await lockShop(db, actor.shopId);
    // The clock is read after the lock wait, so instants follow the commit order.
    const now = context.clock.now();
    const day = getBusinessDay(now, timeZone);
    const state = await loadShopState(db, actor.shopId, day);
    assertActorIsActive(state, actor);

    const scope: ShopScope = {db, now, state, events: []};
    await applyBreakTransitions(scope);
    const transitionCount = scope.events.length;
    const result = await action(scope);
    if (scope.events.length > transitionCount) {
      await reloadState(scope);
      await applyBreakTransitions(scope);
    }

    if (scope.events.length > 0 || nextDeadlineAt <= now) {
      await publishChanges(scope);
    }
    return result;
  });
}
