import type {QueryCreator} from 'kysely';
import type {Clock, Context} from '../context.js';
import type {Database} from '../db/database.js';
import type {DB} from '../db/generatedTypes.js';
import {type BoardNotification, buildNotifyCall} from '../db/notifications.js';
import {prepareQuery} from '../db/preparedQuery.js';
import {loadShopStateAt, reloadMember} from '../db/shopState.js';
import {getNextDeadline} from '../domain/breaks.js';
import type {ShopState} from '../domain/shopState.js';
import {ApiError, createNotFoundError} from '../errors.js';
import type {AuditEvent, Change} from '../schemas/audit.js';
import {applyBreakTransitions} from './breakTransitions.js';
import {sendPushes} from './pushes.js';
import type {Actor, ShopScope} from './shopScope.js';

const SINGLE_MEMBER_ACTIONS: Change['action'][] = [
  'turn.assigned',
  'turn.started',
  'turn.finished',
  'turn.cancelled',
];

const lockShop = prepareQuery('lock_shop', (db, shopId: string) =>
  db
    .selectFrom('shops')
    .select(['timeZone', 'nextDeadlineAt'])
    .where('id', '=', shopId)
    .forUpdate(),
);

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

/** Most actions change one turn of one member, so the other members are not read again. */
function reloadState({db, now, state, events}: ShopScope): Promise<ShopState> {
  const [event, ...otherEvents] = events;
  if (
    event?.membershipId &&
    otherEvents.length === 0 &&
    SINGLE_MEMBER_ACTIONS.includes(event.change.action)
  ) {
    return reloadMember(db, state, event.membershipId);
  }
  return loadShopStateAt(db, state.shop.id, state.shop.timeZone, now);
}

function buildNotification({state, events}: ShopScope): BoardNotification {
  const board = {
    kind: 'board',
    shopId: state.shop.id,
    version: state.boardVersion + 1,
  } as const;
  for (const {change} of events) {
    if ('turnId' in change) {
      const type =
        change.action === 'turn.assigned' ? 'turn.assigned' : 'turn.updated';
      return {...board, type, turnId: change.turnId};
    }
  }
  return {...board, type: 'rotation.changed'};
}

/** Stores the audit events, the new board version and the next deadline, and notifies every process. */
async function recordChanges(scope: ShopScope): Promise<BoardNotification> {
  const {db, now, state, events} = scope;
  const notification = buildNotification(scope);
  const {shopId, version} = notification;
  const auditRows = events.map(({change: {action, ...details}, ...ids}) => ({
    ...ids,
    shopId,
    at: now,
    action,
    details: JSON.stringify(details),
  }));
  const statement =
    auditRows.length > 0
      ? db.with('audit', cte => cte.insertInto('auditEvents').values(auditRows))
      : db;
  await (statement as QueryCreator<DB>)
    .updateTable('shops')
    .set({boardVersion: version, nextDeadlineAt: getNextDeadline(state, now)})
    .where('id', '=', shopId)
    .returning(buildNotifyCall(notification).as('notify'))
    .execute();
  return notification;
}

async function runAction<Result>(
  db: Database,
  clock: Clock,
  actor: Actor,
  action: (scope: ShopScope) => Promise<Result>,
) {
  const {shopId, membershipId: actorId} = actor;
  const shop = await lockShop(db, shopId);
  if (!shop) {
    throw createNotFoundError('Shop', shopId);
  }
  const {timeZone, nextDeadlineAt} = shop;
  // The clock is read after the lock wait, so instants follow the commit order.
  const now = clock.now();
  const stateBefore = await loadShopStateAt(db, shopId, timeZone, now);
  assertActorIsActive(stateBefore, actor);

  const events: AuditEvent[] = [];
  const scope: ShopScope = {db, now, state: stateBefore, events};
  await applyBreakTransitions(scope);
  const transitionCount = events.length;
  const result = await action(scope);
  if (events.length > transitionCount) {
    scope.state = await reloadState(scope);
    await applyBreakTransitions(scope);
  }

  if (events.length === 0 && nextDeadlineAt > now) {
    return {result, commit: null};
  }
  const notification = await recordChanges(scope);
  const stateAfter = {...scope.state, boardVersion: notification.version};
  const change = {actorId, events, stateBefore, stateAfter, now};
  return {result, commit: {notification, change}};
}

/**
 * The only write path of a shop. It serializes `action` on the shop row and
 * applies due break transitions before and after it. After the commit it
 * broadcasts the board and sends the pushes; neither can fail the action.
 */
export async function runShopTransaction<Result>(
  context: Context,
  actor: Actor,
  action: (scope: ShopScope) => Promise<Result>,
): Promise<Result> {
  const {result, commit} = await context.db
    .transaction()
    .execute(db => runAction(db, context.clock, actor, action));
  if (commit) {
    const {notification, change} = commit;
    context.backgroundTasks.run('Board broadcast', async () => {
      context.shopCommits.emit('commit', notification, change.stateAfter);
    });
    context.backgroundTasks.run('Push', () => sendPushes(context, change));
  }
  return result;
}
