import type {AuditEvent} from '../schemas/audit.js';
import type {PushPayload} from '../schemas/live.js';
import {sortAvailable} from './rotation.js';
import type {ClockedInMember, ShopState} from './shopState.js';
import {MINUTE_MS} from './time.js';

export interface Push {
  membershipId: string;
  payload: PushPayload;
}

/** The outcome of one shop transaction. */
export interface ShopChange {
  actorId: string | null;
  events: AuditEvent[];
  stateBefore: ShopState;
  stateAfter: ShopState;
  now: Date;
}

function buildTurnPush(
  membershipId: string,
  type: 'turn.assigned' | 'turn.cancelled',
  turn: {turnId: string; serviceName: string; customerLabel: string},
): Push {
  const {turnId, serviceName, customerLabel} = turn;
  return {membershipId, payload: {type, turnId, serviceName, customerLabel}};
}

/** Reports only a transition that still holds in `state`, so a clock-out reports no break end. */
function deriveBreakPushes(
  membershipId: string,
  action: 'break.started' | 'break.ended',
  state: ShopState,
): Push[] {
  const shift = state.members.find(({id}) => id === membershipId)?.openShift;
  if (action === 'break.started' && shift?.openBreak) {
    const {kind, startAt, scheduledEndAt} = shift.openBreak;
    const lengthMs = scheduledEndAt.getTime() - startAt.getTime();
    const lengthMin = Math.round(lengthMs / MINUTE_MS);
    return [{membershipId, payload: {type: action, kind, lengthMin}}];
  }
  if (action === 'break.ended' && shift && !shift.openBreak) {
    return [{membershipId, payload: {type: action}}];
  }
  return [];
}

function deriveEventPushes(event: AuditEvent, state: ShopState): Push[] {
  const {actorId, membershipId, change} = event;
  if (membershipId === null) {
    return [];
  }
  switch (change.action) {
    case 'turn.assigned':
    case 'turn.cancelled':
      return [buildTurnPush(membershipId, change.action, change)];
    case 'turn.reassigned':
      return change.isFinished
        ? []
        : [
            buildTurnPush(
              change.previousMembershipId,
              'turn.cancelled',
              change,
            ),
            buildTurnPush(membershipId, 'turn.assigned', change),
          ];
    case 'break.started':
    case 'break.ended':
      return actorId === membershipId
        ? []
        : deriveBreakPushes(membershipId, change.action, state);
    default:
      return [];
  }
}

/** Returns the turn and break pushes of `change`, in event order. */
export function derivePushes({events, stateAfter}: ShopChange): Push[] {
  return events.flatMap(event => deriveEventPushes(event, stateAfter));
}

/** Returns the member who became next in `change`, unless her own action caused it. */
export function findNewNextMember({
  actorId,
  stateBefore,
  stateAfter,
}: ShopChange): ClockedInMember | undefined {
  const [nextBefore] = sortAvailable(stateBefore);
  const [nextAfter] = sortAvailable(stateAfter);
  const isNew = nextAfter?.id !== nextBefore?.id;
  return isNew && nextAfter?.id !== actorId ? nextAfter : undefined;
}
