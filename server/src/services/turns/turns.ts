import type {Context} from '../../context.js';
import type {Database} from '../../db/database.js';
import {selectShopTurns, updateTurn} from '../../db/turns.js';
import type {ShopState} from '../../domain/shopState.js';
import {ApiError, createNotFoundError} from '../../errors.js';
import type {Turn} from '../../schemas/turn.js';
import {assertOwnerOrManager, getService} from '../guards.js';
import type {MemberActor, ShopScope} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';
import {saveManualOrder} from './rotation.js';

export function getTurn(
  db: Database,
  shopId: string,
  turnId: string,
): Promise<Turn> {
  return selectShopTurns(db, shopId)
    .where('id', '=', turnId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Turn', turnId));
}

/** Returns the values of `turn` that its audit events store. */
export function describeTurn(state: ShopState, turn: Turn) {
  return {
    turnId: turn.id,
    serviceName: getService(state, turn.serviceId).name,
    customerLabel: turn.customerLabel,
    source: turn.source,
    credit: turn.credit,
  };
}

export function recordTurnEvent(
  {state, events}: ShopScope,
  actorId: string | null,
  action: 'turn.started' | 'turn.finished' | 'turn.cancelled' | 'turn.reopened',
  turn: Turn,
): void {
  events.push({
    actorId,
    membershipId: turn.membershipId,
    change: {action, ...describeTurn(state, turn)},
  });
}

export function createTurnStateError(turn: Turn, operation: string): ApiError {
  return new ApiError(
    turn.status === 'cancelled' ? 'TURN_CANCELLED' : 'INVALID_TURN_STATE',
    `Cannot ${operation} turn ${turn.id} with status ${turn.status}.`,
  );
}

async function getPermittedTurn(
  {db, state}: ShopScope,
  actor: MemberActor,
  turnId: string,
): Promise<Turn> {
  const turn =
    state.members.find(({activeTurn}) => activeTurn?.id === turnId)
      ?.activeTurn ?? (await getTurn(db, actor.shopId, turnId));
  assertOwnerOrManager(actor, turn);
  return turn;
}

export function startTurn(
  context: Context,
  actor: MemberActor,
  turnId: string,
): Promise<Turn> {
  return runShopTransaction(context, actor, async scope => {
    const turn = await getPermittedTurn(scope, actor, turnId);
    if (turn.status === 'in_progress') {
      return turn;
    }
    if (turn.status !== 'assigned') {
      throw createTurnStateError(turn, 'start');
    }
    recordTurnEvent(scope, actor.membershipId, 'turn.started', turn);
    return updateTurn(scope.db, turnId, {
      status: 'in_progress',
      startedAt: scope.now,
    });
  });
}

export function finishTurn(
  context: Context,
  actor: MemberActor,
  turnId: string,
): Promise<Turn> {
  return runShopTransaction(context, actor, async scope => {
    const turn = await getPermittedTurn(scope, actor, turnId);
    if (turn.status === 'done') {
      return turn;
    }
    if (turn.status !== 'in_progress') {
      throw createTurnStateError(turn, 'finish');
    }
    const {manualOrder} = scope.state;
    if (manualOrder.length > 0) {
      await saveManualOrder(scope, []);
    }
    recordTurnEvent(scope, actor.membershipId, 'turn.finished', turn);
    return updateTurn(scope.db, turnId, {
      status: 'done',
      endedAt: scope.now,
      clearedManualOrder: manualOrder,
    });
  });
}

export function cancelActiveTurn(
  scope: ShopScope,
  actorId: string | null,
  turn: Turn,
): Promise<Turn> {
  recordTurnEvent(scope, actorId, 'turn.cancelled', turn);
  return updateTurn(scope.db, turn.id, {
    status: 'cancelled',
    endedAt: scope.now,
  });
}

export function cancelTurn(
  context: Context,
  actor: MemberActor,
  turnId: string,
): Promise<Turn> {
  return runShopTransaction(context, actor, async scope => {
    const turn = await getTurn(scope.db, actor.shopId, turnId);
    if (turn.status === 'cancelled') {
      return turn;
    }
    if (turn.status === 'done') {
      throw createTurnStateError(turn, 'cancel');
    }
    return cancelActiveTurn(scope, actor.membershipId, turn);
  });
}
