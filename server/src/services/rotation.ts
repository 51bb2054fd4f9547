import type {Context} from '../context.js';
import {sortAvailable} from '../domain/rotation.js';
import {
  type ClockedInMember,
  isAvailable,
  type ShopState,
} from '../domain/shopState.js';
import {ApiError} from '../errors.js';
import type {MoveTechnicianRequest} from '../schemas/board.js';
import {
  getActiveMember,
  type MemberActor,
  type ShopScope,
} from './shopScope.js';
import {runShopTransaction} from './shopTransaction.js';

export function getAvailableMember(
  state: ShopState,
  membershipId: string,
): ClockedInMember {
  const member = getActiveMember(state, membershipId);
  if (!isAvailable(member)) {
    throw new ApiError(
      'TECHNICIAN_UNAVAILABLE',
      `Membership ${membershipId} is busy, on break or clocked out.`,
    );
  }
  return member;
}

export async function saveManualOrder(
  {db, now, state}: ShopScope,
  manualOrder: string[],
): Promise<void> {
  await db
    .updateTable('shops')
    .set({manualOrder, manualOrderSetAt: now})
    .where('id', '=', state.shop.id)
    .execute();
}

/** A `targetPosition` past the last available technician means the last available position. */
export function moveTechnician(
  context: Context,
  actor: MemberActor,
  {membershipId, targetPosition}: MoveTechnicianRequest,
): Promise<void> {
  return runShopTransaction(context, actor, async scope => {
    const member = getAvailableMember(scope.state, membershipId);
    const order = sortAvailable(scope.state).map(({id}) => id);
    const fromPosition = order.indexOf(member.id) + 1;
    const toPosition = Math.min(targetPosition, order.length);
    if (fromPosition === toPosition) {
      return;
    }
    await saveManualOrder(
      scope,
      order
        .toSpliced(fromPosition - 1, 1)
        .toSpliced(toPosition - 1, 0, member.id),
    );
    scope.events.push({
      actorId: actor.membershipId,
      membershipId,
      change: {action: 'rotation.moved', fromPosition, toPosition},
    });
  });
}
