import type {Context} from '../../context.js';
import {findByIdempotencyKey} from '../../db/idempotency.js';
import {sortRotation} from '../../domain/rotation.js';
import {
  createDurationLookup,
  estimateWaits,
  getEntrySource,
} from '../../domain/waitlist.js';
import {ApiError, createNotFoundError} from '../../errors.js';
import type {WaitlistEntry} from '../../schemas/board.js';
import type {Turn} from '../../schemas/turn.js';
import type {
  AddWaitlistEntryRequest,
  UpdateWaitlistEntryRequest,
} from '../../schemas/waitlist.js';
import {getChangedFields} from '../changedFields.js';
import {
  assertServiceIsOffered,
  getActiveMember,
  getService,
} from '../guards.js';
import type {MemberActor, ShopScope} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';
import {createTurn} from './assignment.js';

const MAX_WAITLIST_LENGTH = 50;

function selectEntries({db, state}: ShopScope) {
  return db
    .selectFrom('waitlistEntries')
    .selectAll()
    .where('shopId', '=', state.shop.id);
}

function getEntry(scope: ShopScope, entryId: string) {
  return selectEntries(scope)
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow(() =>
      createNotFoundError('Waitlist entry', entryId),
    );
}

function assertEntryIsOpen({state}: ShopScope, entryId: string): void {
  if (!state.waitlist.some(({id}) => id === entryId)) {
    throw new ApiError(
      'WAITLIST_ENTRY_CLOSED',
      `Waitlist entry ${entryId} is assigned, removed or expired.`,
    );
  }
}

async function closeEntry(
  {db, now}: ShopScope,
  entryId: string,
  turnId: string | null,
): Promise<void> {
  await db
    .updateTable('waitlistEntries')
    .set({closedAt: now, turnId})
    .where('id', '=', entryId)
    .execute();
}

/** Checks only the ids that differ from `previous`, so an entry with a since-archived service stays editable. */
function assertValidReferences(
  {state}: ShopScope,
  {serviceId, requestedMembershipId}: AddWaitlistEntryRequest,
  previous?: WaitlistEntry,
): void {
  if (serviceId !== previous?.serviceId) {
    assertServiceIsOffered(state, serviceId);
  }
  if (
    requestedMembershipId &&
    requestedMembershipId !== previous?.requestedMembershipId
  ) {
    getActiveMember(state, requestedMembershipId);
  }
}

function recordWaitlistEvent(
  {state, events}: ShopScope,
  actor: MemberActor,
  action: 'waitlist.added' | 'waitlist.updated' | 'waitlist.removed',
  {serviceId, customerLabel, requestedMembershipId}: AddWaitlistEntryRequest,
): void {
  const serviceName = getService(state, serviceId).name;
  events.push({
    actorId: actor.membershipId,
    membershipId: requestedMembershipId,
    change: {action, serviceName, customerLabel},
  });
}

/** A repeated `idempotencyKey` returns the entry that the first request created. */
export function addWaitlistEntry(
  context: Context,
  actor: MemberActor,
  request: AddWaitlistEntryRequest,
  idempotencyKey?: string,
): Promise<WaitlistEntry> {
  return runShopTransaction(context, actor, async scope => {
    const existingEntry = await findByIdempotencyKey(
      selectEntries(scope),
      idempotencyKey,
    );
    if (existingEntry) {
      return existingEntry;
    }
    assertValidReferences(scope, request);
    if (scope.state.waitlist.length >= MAX_WAITLIST_LENGTH) {
      throw new ApiError(
        'WAITLIST_LIMIT_REACHED',
        `The waitlist has its maximum of ${MAX_WAITLIST_LENGTH} entries.`,
      );
    }
    recordWaitlistEvent(scope, actor, 'waitlist.added', request);
    return scope.db
      .insertInto('waitlistEntries')
      .values({
        ...request,
        source: getEntrySource(request, request.requestedMembershipId),
        shopId: actor.shopId,
        createdAt: scope.now,
        idempotencyKey,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function updateWaitlistEntry(
  context: Context,
  actor: MemberActor,
  entryId: string,
  request: UpdateWaitlistEntryRequest,
): Promise<WaitlistEntry> {
  return runShopTransaction(context, actor, async scope => {
    const previous = await getEntry(scope, entryId);
    assertEntryIsOpen(scope, entryId);
    const entry = {...previous, ...request};
    entry.source = getEntrySource(entry, entry.requestedMembershipId);
    if (getChangedFields(previous, entry).length === 0) {
      return entry;
    }
    assertValidReferences(scope, entry, previous);
    recordWaitlistEvent(scope, actor, 'waitlist.updated', entry);
    await scope.db
      .updateTable('waitlistEntries')
      .set({...request, source: entry.source})
      .where('id', '=', entryId)
      .execute();
    return entry;
  });
}

/** Removing a removed entry changes nothing. */
export function removeWaitlistEntry(
  context: Context,
  actor: MemberActor,
  entryId: string,
): Promise<void> {
  return runShopTransaction(context, actor, async scope => {
    const entry = await getEntry(scope, entryId);
    if (entry.closedAt && !entry.turnId) {
      return;
    }
    assertEntryIsOpen(scope, entryId);
    recordWaitlistEvent(scope, actor, 'waitlist.removed', entry);
    await closeEntry(scope, entryId, null);
  });
}

function findProposedMembershipId({state, now}: ShopScope, entryId: string) {
  return estimateWaits(
    state.waitlist,
    sortRotation(state),
    createDurationLookup(state.services),
    now,
  ).find(({id}) => id === entryId)?.proposedMembershipId;
}

/** Accepts a service that was archived after the entry was added. */
export function assignWaitlistEntry(
  context: Context,
  actor: MemberActor,
  entryId: string,
  membershipId: string,
): Promise<Turn> {
  return runShopTransaction(context, actor, async scope => {
    const entry = await getEntry(scope, entryId);
    assertEntryIsOpen(scope, entryId);
    const {serviceId, customerLabel, note, requestedMembershipId} = entry;
    const source = getEntrySource(entry, membershipId);
    const proposedMembershipId =
      requestedMembershipId === membershipId
        ? membershipId
        : findProposedMembershipId(scope, entryId);
    const turn = await createTurn(
      scope,
      actor,
      {serviceId, membershipId, customerLabel, note, source},
      {proposedMembershipId},
    );
    await closeEntry(scope, entryId, turn.id);
    return turn;
  });
}
