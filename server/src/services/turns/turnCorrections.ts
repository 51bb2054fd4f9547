import type {Context} from '../../context.js';
import {updateTurn} from '../../db/turns.js';
import {ApiError} from '../../errors.js';
import type {Turn} from '../../schemas/turn.js';
import {getActiveMember, getAvailableMember, getService} from '../guards.js';
import type {MemberActor, ShopScope} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';
import {saveManualOrder} from './rotation.js';
import {
  createTurnStateError,
  describeTurn,
  getTurn,
  recordTurnEvent,
} from './turns.js';

/** Returns the turn if it is active or was finished today. */
async function getCorrectableTurn(
  {db, state}: ShopScope,
  turnId: string,
): Promise<Turn> {
  const turn = await getTurn(db, state.shop.id, turnId);
  if (turn.status === 'cancelled') {
    throw createTurnStateError(turn, 'correct');
  }
  if (turn.endedAt && turn.endedAt < state.day.startAt) {
    throw new ApiError(
      'TURN_FROM_EARLIER_DATE',
      `Turn ${turnId} was finished before ${state.day.date}.`,
    );
  }
  return turn;
}

/** Of the member's shifts that overlap today, returns the last that began by `endedAt`, or else the first. */
async function getShiftIdAt(
  {db, state}: ShopScope,
  membershipId: string,
  endedAt: Date,
): Promise<string> {
  const shifts = await db
    .selectFrom('shifts')
    .select(['id', 'clockInAt'])
    .where('membershipId', '=', getActiveMember(state, membershipId).id)
    .where(eb =>
      eb('clockOutAt', 'is', null).or('clockOutAt', '>', state.day.startAt),
    )
    .orderBy('clockInAt')
    .execute();
  const shift =
    shifts.findLast(({clockInAt}) => clockInAt <= endedAt) ?? shifts[0];
  if (!shift) {
    throw new ApiError(
      'NOT_CLOCKED_IN',
      `Membership ${membershipId} has no shift on ${state.day.date}.`,
    );
  }
  return shift.id;
}

/**
 * An active request that moves to another technician becomes a walk-in. A
 * finished turn keeps its source, because only its record was wrong.
 */
async function getReassignedColumns(
  scope: ShopScope,
  turn: Turn,
  membershipId: string,
) {
  if (turn.endedAt) {
    return {shiftId: await getShiftIdAt(scope, membershipId, turn.endedAt)};
  }
  const shiftId = getAvailableMember(scope.state, membershipId).openShift.id;
  return turn.source === 'customer_request'
    ? {shiftId, source: 'walk_in' as const, countsAsTurn: true}
    : {shiftId};
}

export function reassignTurn(
  context: Context,
  actor: MemberActor,
  turnId: string,
  membershipId: string,
): Promise<Turn> {
  return runShopTransaction(context, actor, async scope => {
    const previous = await getCorrectableTurn(scope, turnId);
    if (previous.membershipId === membershipId) {
      return previous;
    }
    const columns = await getReassignedColumns(scope, previous, membershipId);
    const turn = await updateTurn(scope.db, turnId, {...columns, membershipId});
    scope.events.push({
      actorId: actor.membershipId,
      membershipId,
      change: {
        action: 'turn.reassigned',
        ...describeTurn(scope.state, turn),
        previousMembershipId: previous.membershipId,
        isFinished: turn.status === 'done',
      },
    });
    return turn;
  });
}

export function changeTurnService(
  context: Context,
  actor: MemberActor,
  turnId: string,
  serviceId: string,
): Promise<Turn> {
  return runShopTransaction(context, actor, async scope => {
    const {db, state, events} = scope;
    const previous = await getCorrectableTurn(scope, turnId);
    if (previous.serviceId === serviceId) {
      return previous;
    }
    const {turnWeight} = getService(state, serviceId);
    const turn = await updateTurn(db, turnId, {serviceId, turnWeight});
    events.push({
      actorId: actor.membershipId,
      membershipId: turn.membershipId,
      change: {
        action: 'turn.service_changed',
        ...describeTurn(state, turn),
        previousServiceName: getService(state, previous.serviceId).name,
        previousCredit: previous.credit,
        isFinished: turn.status === 'done',
      },
    });
    return turn;
  });
}

/**
 * Throws unless the technician of `turn` can resume it. An automatic break
 * that its finish started is deleted: she was working, so it is not deducted
 * from her hours, and it is due again at the real finish.
 */
async function prepareToResume(
  {db, state, events}: ShopScope,
  {id, membershipId, shiftId, endedAt}: Turn,
): Promise<void> {
  const openShift = state.members.find(
    member => member.id === membershipId,
  )?.openShift;
  if (openShift?.id !== shiftId) {
    throw new ApiError(
      'NOT_CLOCKED_IN',
      `Shift ${shiftId} of turn ${id} is closed.`,
    );
  }
  const {openBreak} = openShift;
  if (
    openBreak?.kind === 'auto' &&
    openBreak.startAt.getTime() === endedAt?.getTime()
  ) {
    await db.deleteFrom('breaks').where('id', '=', openBreak.id).execute();
    events.push({actorId: null, membershipId, change: {action: 'break.ended'}});
    return;
  }
  getAvailableMember(state, membershipId);
}

/** Restores the order that finishing `turn` cleared, unless a later move or finish superseded it. */
async function restoreManualOrder(scope: ShopScope, turn: Turn): Promise<void> {
  const {db, state} = scope;
  const hasLaterFinish = state.members
    .flatMap(member => member.finishedTurns)
    .some(({endedAt}) => turn.endedAt && endedAt > turn.endedAt);
  if (hasLaterFinish || state.manualOrder.length > 0) {
    return;
  }
  const {clearedManualOrder} = await db
    .selectFrom('turns')
    .select('clearedManualOrder')
    .where('id', '=', turn.id)
    .executeTakeFirstOrThrow();
  await saveManualOrder(scope, clearedManualOrder);
}

/** Undoes a finish. Reopening a turn that is in progress changes nothing. */
export function reopenTurn(
  context: Context,
  actor: MemberActor,
  turnId: string,
): Promise<Turn> {
  return runShopTransaction(context, actor, async scope => {
    const turn = await getCorrectableTurn(scope, turnId);
    if (turn.status === 'in_progress') {
      return turn;
    }
    if (turn.status !== 'done') {
      throw createTurnStateError(turn, 'reopen');
    }
    await prepareToResume(scope, turn);
    await restoreManualOrder(scope, turn);
    recordTurnEvent(scope, actor.membershipId, 'turn.reopened', turn);
    return updateTurn(scope.db, turnId, {status: 'in_progress', endedAt: null});
  });
}
