import type {Context} from '../../context.js';
import type {JsonObject} from '../../db/generatedTypes.js';
import {loadMemberSummaries} from '../../db/memberships.js';
import {getBusinessDay} from '../../domain/time.js';
import {SHARED_ACTIONS, sharedChangeSchema} from '../../schemas/audit.js';
import type {History, HistoryMember} from '../../schemas/history.js';
import type {MemberActor} from '../shopScope.js';

export async function getHistory(
  {db, clock}: Context,
  {shopId, timeZone}: MemberActor,
  limit: number,
): Promise<History> {
  const day = getBusinessDay(clock.now(), timeZone);
  const events = await db
    .selectFrom('auditEvents')
    .selectAll()
    .where('shopId', '=', shopId)
    .where('at', '>=', day.startAt)
    .where('action', 'in', SHARED_ACTIONS)
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .$narrowType<{details: JsonObject}>()
    .execute();
  const members = await loadMemberSummaries(db, shopId);
  const membersById = new Map<string | null, HistoryMember>(
    members.map(member => [member.membershipId, member]),
  );
  const findMember = (id: string | null) => membersById.get(id) ?? null;

  const entries = events.slice(0, limit).map(event => {
    const {id, at, action, details} = event;
    const change = sharedChangeSchema.parse({action, ...details});
    return {
      id,
      at,
      actor: findMember(event.actorId),
      subject: findMember(event.membershipId),
      overriddenMember:
        change.action === 'turn.assigned'
          ? findMember(change.overriddenMembershipId)
          : null,
      previousMember:
        change.action === 'turn.reassigned'
          ? findMember(change.previousMembershipId)
          : null,
      change,
    };
  });
  return {businessDate: day.date, entries, hasMore: events.length > limit};
}
