import type {Context} from '../context.js';
import type {Database} from '../db/database.js';
import type {JsonObject} from '../db/generatedTypes.js';
import {getBusinessDay} from '../domain/time.js';
import {SHARED_ACTIONS, sharedChangeSchema} from '../schemas/audit.js';
import type {History, HistoryMember} from '../schemas/history.js';
import type {MemberActor} from './shopScope.js';

/** Includes removed members, whose names stay in the history. */
async function loadMembersById(db: Database, shopId: string) {
  const members = await db
    .selectFrom('memberships')
    .select(['id as membershipId', 'displayName'])
    .where('shopId', '=', shopId)
    .execute();
  return new Map<string | null, HistoryMember>(
    members.map(member => [member.membershipId, member]),
  );
}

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
  const membersById = await loadMembersById(db, shopId);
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
