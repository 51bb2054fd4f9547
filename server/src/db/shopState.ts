import {expressionBuilder} from 'kysely';
import {jsonArrayFrom, jsonObjectFrom} from 'kysely/helpers/postgres';
import type {Member, ShopState} from '../domain/shopState.js';
import {type BusinessDay, getBusinessDay} from '../domain/time.js';
import type {Database} from './database.js';
import type {DB} from './generatedTypes.js';
import {TURN_COLUMNS} from './turns.js';

const builder = expressionBuilder<DB>();

function selectMembers(shopId: string, dayStartAt: Date) {
  return builder
    .selectFrom('memberships')
    .select(['id', 'displayName', 'status', 'excludedServiceIds'])
    .where('shopId', '=', shopId)
    .where(eb =>
      eb.or([eb('removedAt', 'is', null), eb('removedAt', '>=', dayStartAt)]),
    )
    .orderBy('displayName');
}

function selectOpenShifts(shopId: string) {
  return builder
    .selectFrom('shifts')
    .select(eb => [
      'id',
      'membershipId',
      'clockInAt',
      jsonObjectFrom(
        eb
          .selectFrom('breaks')
          .selectAll()
          .whereRef('shiftId', '=', 'shifts.id')
          .orderBy('endAt', order => order.desc().nullsFirst())
          .limit(1),
      ).as('lastBreak'),
    ])
    .where('shopId', '=', shopId)
    .where('clockOutAt', 'is', null);
}

function selectActiveTurns(shopId: string) {
  return builder
    .selectFrom('turns')
    .select(TURN_COLUMNS)
    .where('shopId', '=', shopId)
    .where('endedAt', 'is', null);
}

function selectFinishedTurns(shopId: string, dayStartAt: Date) {
  return builder
    .selectFrom('turns')
    .select(['id', 'membershipId', 'serviceId', 'customerLabel', 'source'])
    .select(['credit', 'startedAt', 'endedAt'])
    .where('shopId', '=', shopId)
    .where('endedAt', '>=', dayStartAt)
    .where('status', '=', 'done')
    .orderBy('endedAt')
    .$narrowType<{startedAt: Date; endedAt: Date}>();
}

function selectAdjustments(shopId: string, dayStartAt: Date) {
  return builder
    .selectFrom('creditAdjustments')
    .select(['id', 'membershipId', 'kind', 'amount', 'reason', 'createdAt'])
    .where('shopId', '=', shopId)
    .where('createdAt', '>=', dayStartAt)
    .orderBy('createdAt');
}

function selectServices(shopId: string) {
  return builder
    .selectFrom('services')
    .select(['id', 'shopId', 'name', 'colorHex', 'durationMin'])
    .select(['turnWeight', 'archived'])
    .where('shopId', '=', shopId)
    .orderBy('sequenceNumber');
}

function selectWaitlist(shopId: string, dayStartAt: Date) {
  return builder
    .selectFrom('waitlistEntries')
    .select(['id', 'serviceId', 'requestedMembershipId', 'customerLabel'])
    .select(['note', 'source', 'createdAt'])
    .where('shopId', '=', shopId)
    .where('createdAt', '>=', dayStartAt)
    .where('closedAt', 'is', null)
    .orderBy('sequenceNumber');
}

/** One statement reads one snapshot, so `boardVersion` always matches the rows. */
function selectStateRow(db: Database, shopId: string, dayStartAt: Date) {
  return db
    .selectFrom('shops')
    .selectAll()
    .select([
      jsonArrayFrom(selectMembers(shopId, dayStartAt)).as('members'),
      jsonArrayFrom(selectOpenShifts(shopId)).as('openShifts'),
      jsonArrayFrom(selectActiveTurns(shopId)).as('activeTurns'),
      jsonArrayFrom(selectFinishedTurns(shopId, dayStartAt)).as(
        'finishedTurns',
      ),
      jsonArrayFrom(selectAdjustments(shopId, dayStartAt)).as('adjustments'),
      jsonArrayFrom(selectServices(shopId)).as('services'),
      jsonArrayFrom(selectWaitlist(shopId, dayStartAt)).as('waitlist'),
    ])
    .where('id', '=', shopId)
    .executeTakeFirstOrThrow();
}

type StateRow = Awaited<ReturnType<typeof selectStateRow>>;

function parseOpenShift({id, clockInAt, lastBreak}: StateRow['openShifts'][0]) {
  const openBreak = lastBreak && !lastBreak.endAt ? lastBreak : null;
  return {
    id,
    clockInAt: new Date(clockInAt),
    lastBreakEndedAt: lastBreak?.endAt ? new Date(lastBreak.endAt) : null,
    openBreak: openBreak && {
      ...openBreak,
      startAt: new Date(openBreak.startAt),
      scheduledEndAt: new Date(openBreak.scheduledEndAt),
      endAt: null,
    },
  };
}

function parseMember(row: StateRow, member: StateRow['members'][0]): Member {
  const isOwn = (item: {membershipId: string}) =>
    item.membershipId === member.id;
  const openShift = row.openShifts.find(isOwn);
  const activeTurn = row.activeTurns.find(isOwn);
  return {
    id: member.id,
    displayName: member.displayName,
    isActive: member.status === 'active',
    excludedServiceIds: member.excludedServiceIds,
    openShift: openShift ? parseOpenShift(openShift) : null,
    activeTurn: activeTurn
      ? {
          ...activeTurn,
          assignedAt: new Date(activeTurn.assignedAt),
          startedAt: activeTurn.startedAt
            ? new Date(activeTurn.startedAt)
            : null,
          endedAt: null,
        }
      : null,
    finishedTurns: row.finishedTurns.filter(isOwn).map(turn => ({
      id: turn.id,
      serviceId: turn.serviceId,
      customerLabel: turn.customerLabel,
      source: turn.source,
      credit: turn.credit,
      startedAt: new Date(turn.startedAt),
      endedAt: new Date(turn.endedAt),
    })),
    adjustments: row.adjustments.filter(isOwn).map(adjustment => ({
      ...adjustment,
      createdAt: new Date(adjustment.createdAt),
    })),
  };
}

export async function loadShopState(
  db: Database,
  shopId: string,
  day: BusinessDay,
): Promise<ShopState> {
  const row = await selectStateRow(db, shopId, day.startAt);
  const isManualOrderCurrent =
    row.manualOrderSetAt !== null && row.manualOrderSetAt >= day.startAt;
  return {
    shop: row,
    day,
    boardVersion: row.boardVersion,
    manualOrder: isManualOrderCurrent ? row.manualOrder : [],
    members: row.members.map(member => parseMember(row, member)),
    services: row.services,
    waitlist: row.waitlist.map(entry => ({
      ...entry,
      createdAt: new Date(entry.createdAt),
    })),
  };
}

/** Loads the state of the business day of `now`, also if the shop's zone is no longer `expectedTimeZone`. */
export async function loadShopStateAt(
  db: Database,
  shopId: string,
  expectedTimeZone: string,
  now: Date,
): Promise<ShopState> {
  const day = getBusinessDay(now, expectedTimeZone);
  const state = await loadShopState(db, shopId, day);
  const {timeZone} = state.shop;
  return timeZone === expectedTimeZone
    ? state
    : loadShopStateAt(db, shopId, timeZone, now);
}
