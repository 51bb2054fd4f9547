import type {Context} from '../../context.js';
import {getMemberSummary} from '../../db/memberships.js';
import {findTruncatedBreaks} from '../../domain/shiftEdit.js';
import {getBusinessDay} from '../../domain/time.js';
import {getAttentionReason} from '../../domain/timesheet.js';
import {getShiftMinutes} from '../../domain/workedTime.js';
import {createNotFoundError} from '../../errors.js';
import type {PreviewShiftRequest} from '../../schemas/shiftCorrection.js';
import type {ShiftPreview} from '../../schemas/timesheet.js';
import type {MemberActor} from '../shopScope.js';
import {resolveTimes} from './shiftCorrections.js';
import {createReadScope, getShift} from './shiftRecords.js';

/** Applies the rules of `correctShift` and `addShift`, so an editor shows the minutes that saving would give. */
export async function previewShift(
  context: Context,
  actor: MemberActor,
  {membershipId, shiftId, ...requested}: PreviewShiftRequest,
): Promise<ShiftPreview> {
  const scope = createReadScope(context);
  await getMemberSummary(scope.db, actor.shopId, membershipId);
  const stored = shiftId ? await getShift(scope, actor, shiftId) : null;
  if (stored && stored.membershipId !== membershipId) {
    throw createNotFoundError('Shift', stored.id);
  }
  const times = await resolveTimes(scope, membershipId, requested, stored);

  const today = getBusinessDay(scope.now, actor.timeZone);
  return {
    ...getShiftMinutes(times, scope.now),
    attentionReason: getAttentionReason(times, scope.now, today.startAt),
    ...findTruncatedBreaks(requested, times),
  };
}
