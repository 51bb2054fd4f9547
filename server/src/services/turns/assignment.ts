import type {Context} from '../../context.js';
import {findByIdempotencyKey} from '../../db/idempotency.js';
import {selectShopTurns, TURN_COLUMNS} from '../../db/turns.js';
import {isSourceCounted} from '../../domain/credit.js';
import {proposeTechnician, sortAvailable} from '../../domain/rotation.js';
import type {ShopState} from '../../domain/shopState.js';
import type {AssignTurnRequest, Turn} from '../../schemas/turn.js';
import {
  assertServiceIsOffered,
  getAvailableMember,
  getService,
} from '../guards.js';
import type {MemberActor, ShopScope} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';
import {describeTurn} from './turns.js';

interface TurnOptions {
  idempotencyKey?: string;
  /** The waitlist's proposal, which can differ from the rotation's. */
  proposedMembershipId?: string | null;
}

/** Returns null if `request` follows the rotation's proposal or the waitlist's. */
function findOverriddenMembershipId(
  state: ShopState,
  {serviceId, membershipId}: AssignTurnRequest,
  proposedMembershipId: TurnOptions['proposedMembershipId'],
): string | null {
  const nextId = proposeTechnician(sortAvailable(state), serviceId)?.id;
  return membershipId === nextId || membershipId === proposedMembershipId
    ? null
    : (proposedMembershipId ?? nextId ?? null);
}

export async function createTurn(
  {db, now, state, events}: ShopScope,
  actor: MemberActor,
  request: AssignTurnRequest,
  {idempotencyKey, proposedMembershipId}: TurnOptions,
): Promise<Turn> {
  const service = getService(state, request.serviceId);
  const member = getAvailableMember(state, request.membershipId);
  const turn = await db
    .insertInto('turns')
    .values({
      ...request,
      shopId: actor.shopId,
      shiftId: member.openShift.id,
      status: 'assigned',
      turnWeight: service.turnWeight,
      countsAsTurn: isSourceCounted(state.shop, request.source),
      assignedAt: now,
      assignedBy: actor.membershipId,
      idempotencyKey,
    })
    .returning(TURN_COLUMNS)
    .executeTakeFirstOrThrow();

  events.push({
    actorId: actor.membershipId,
    membershipId: member.id,
    change: {
      action: 'turn.assigned',
      ...describeTurn(state, turn),
      overriddenMembershipId: findOverriddenMembershipId(
        state,
        request,
        proposedMembershipId,
      ),
    },
  });
  return turn;
}

/** A repeated `idempotencyKey` returns the turn that the first request created. */
export function assignTurn(
  context: Context,
  actor: MemberActor,
  request: AssignTurnRequest,
  idempotencyKey?: string,
): Promise<Turn> {
  return runShopTransaction(context, actor, async scope => {
    const existingTurn = await findByIdempotencyKey(
      selectShopTurns(scope.db, actor.shopId),
      idempotencyKey,
    );
    if (existingTurn) {
      return existingTurn;
    }
    assertServiceIsOffered(scope.state, request.serviceId);
    return createTurn(scope, actor, request, {idempotencyKey});
  });
}
