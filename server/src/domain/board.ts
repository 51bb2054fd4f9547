import type {Board, RotationEntry, TurnRecord} from '../schemas/board.js';
import {getAutoBreakDueAt} from './breaks.js';
import {getLastTurnEndedAt, getTurnCredit} from './credit.js';
import {explainPosition, getReturnPosition} from './positions.js';
import {getSortKey, proposeTechnician, sortRotation} from './rotation.js';
import {
  type ClockedInMember,
  getStatus,
  isAvailable,
  type Member,
  type ShopState,
} from './shopState.js';
import {type BusinessDay, getBusinessDate, getLatest} from './time.js';
import {
  createDurationLookup,
  type DurationLookup,
  estimateWaits,
  getExpectedFreeAt,
} from './waitlist.js';

function hasShiftOn(
  {openShift, lastClockOutAt}: Member,
  day: BusinessDay,
): boolean {
  return (
    openShift !== null ||
    (lastClockOutAt !== null && lastClockOutAt > day.startAt)
  );
}

function buildTurnRecord(member: Member, day: BusinessDay): TurnRecord {
  return {
    membershipId: member.id,
    displayName: member.displayName,
    isReassignable: member.isActive && hasShiftOn(member, day),
    turnsToday: member.finishedTurns.length,
    turnCredit: getTurnCredit(member),
    lastTurnEndedAt: getLastTurnEndedAt(member),
    finishedTurns: member.finishedTurns,
    adjustments: member.adjustments,
    excludedServiceIds: member.excludedServiceIds,
  };
}

function buildRotation(
  {shop, day, manualOrder}: ShopState,
  rotation: ClockedInMember[],
  getDurationMin: DurationLookup,
  now: Date,
): RotationEntry[] {
  const availableKeys = rotation
    .filter(isAvailable)
    .map(member => getSortKey(member, manualOrder));

  return rotation.map((member, index) => {
    const {clockInAt, lastBreakEndedAt, openBreak} = member.openShift;
    // The available members come first, so they have the same index in both arrays.
    const availableKey = availableKeys[index];
    return {
      shopId: shop.id,
      status: getStatus(member),
      position: index + 1,
      shiftId: member.openShift.id,
      clockInAt,
      clockInDate:
        clockInAt < day.startAt
          ? getBusinessDate(clockInAt, shop.timeZone)
          : day.date,
      availableSince: getLatest(
        clockInAt,
        lastBreakEndedAt,
        member.finishedTurns.at(-1)?.endedAt ?? null,
      ),
      openBreak,
      autoBreakDueAt: openBreak
        ? null
        : getAutoBreakDueAt(member.openShift, shop),
      ahead: availableKey
        ? explainPosition(availableKey, availableKeys.slice(0, index))
        : [],
      returnPosition: availableKey
        ? null
        : getReturnPosition(member, availableKeys, manualOrder, now),
      expectedFreeAt: getExpectedFreeAt(member, getDurationMin, now),
      // V8 is far slower when properties follow a spread.
      ...buildTurnRecord(member, day),
    };
  });
}

function isListedOffDuty(member: Member): boolean {
  const hasRecord = member.finishedTurns.length + member.adjustments.length > 0;
  return !member.openShift && (member.isActive || hasRecord);
}

export function buildBoard(state: ShopState, now: Date): Board {
  const rotation = sortRotation(state);
  const availableMembers = rotation.filter(isAvailable);
  const getDurationMin = createDurationLookup(state.services);

  return {
    shopId: state.shop.id,
    version: state.boardVersion,
    serverTime: now,
    businessDate: state.day.date,
    rotation: buildRotation(state, rotation, getDurationMin, now),
    offDuty: state.members
      .filter(isListedOffDuty)
      .map(member => buildTurnRecord(member, state.day)),
    activeTurns: rotation
      .flatMap(member => member.activeTurn ?? [])
      .sort((a, b) => b.assignedAt.getTime() - a.assignedAt.getTime()),
    services: state.services.map(service => ({
      proposedMembershipId:
        proposeTechnician(availableMembers, service.id)?.id ?? null,
      ...service,
    })),
    waitlist: estimateWaits(state.waitlist, rotation, getDurationMin, now),
  };
}
