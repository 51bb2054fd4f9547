import type {Context} from '../../context.js';
import {sortAvailable} from '../../domain/rotation.js';
import type {MoveTechnicianRequest} from '../../schemas/board.js';
import {getAvailableMember} from '../guards.js';
import type {MemberActor, ShopScope} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';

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
