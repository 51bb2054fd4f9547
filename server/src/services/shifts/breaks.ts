import type {Context} from '../../context.js';
import {isClockedIn} from '../../domain/shopState.js';
import {ApiError} from '../../errors.js';
import type {Acknowledgement} from '../../schemas/common.js';
import type {Break} from '../../schemas/shift.js';
import {closeBreak, openBreak} from '../breakTransitions.js';
import {assertNoActiveTurn, getActiveMember} from '../guards.js';
import type {MemberActor} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';

export function startBreak(
  context: Context,
  actor: MemberActor,
  membershipId: string,
): Promise<Break> {
  return runShopTransaction(context, actor, async scope => {
    const member = getActiveMember(scope.state, membershipId);
    if (!isClockedIn(member)) {
      throw new ApiError(
        'NOT_CLOCKED_IN',
        `Membership ${membershipId} has no open shift.`,
      );
    }
    assertNoActiveTurn(member);
    return (
      member.openShift.openBreak ??
      openBreak(scope, actor.membershipId, member, 'manual')
    );
  });
}

export function endBreak(
  context: Context,
  actor: MemberActor,
  membershipId: string,
): Promise<Acknowledgement> {
  return runShopTransaction(context, actor, async scope => {
    const {openShift} = getActiveMember(scope.state, membershipId);
    const shiftBreak = openShift?.openBreak;
    if (!shiftBreak) {
      return {isChanged: false};
    }
    await closeBreak(scope, actor.membershipId, membershipId, shiftBreak);
    return {isChanged: true};
  });
}
