import type {Context} from '../../context.js';
import {findByIdempotencyKey} from '../../db/idempotency.js';
import type {CreditAdjustment} from '../../schemas/board.js';
import type {AdjustCreditRequest} from '../../schemas/turnCorrection.js';
import {getActiveMember} from '../guards.js';
import type {MemberActor} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';

/** A repeated `idempotencyKey` returns the adjustment that the first request created. */
export function adjustCredit(
  context: Context,
  actor: MemberActor,
  membershipId: string,
  {amount, reason}: AdjustCreditRequest,
  idempotencyKey?: string,
): Promise<CreditAdjustment> {
  return runShopTransaction(context, actor, async scope => {
    const {db, now, state, events} = scope;
    const existingAdjustment = await findByIdempotencyKey(
      db
        .selectFrom('creditAdjustments')
        .selectAll()
        .where('shopId', '=', actor.shopId),
      idempotencyKey,
    );
    if (existingAdjustment) {
      return existingAdjustment;
    }
    const member = getActiveMember(state, membershipId);
    events.push({
      actorId: actor.membershipId,
      membershipId: member.id,
      change: {action: 'credit.adjusted', amount, reason},
    });
    return db
      .insertInto('creditAdjustments')
      .values({
        shopId: actor.shopId,
        membershipId: member.id,
        kind: 'manual',
        amount,
        reason,
        createdAt: now,
        idempotencyKey,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
