import {expressionBuilder, sql} from 'kysely';
import {jsonArrayFrom, jsonObjectFrom} from 'kysely/helpers/postgres';
import type {Member, ShopState} from '../domain/shopState.js';
import {type BusinessDay, getBusinessDay} from '../domain/time.js';
import {createNotFoundError} from '../errors.js';
import type {Database} from './database.js';
import type {DB} from './generatedTypes.js';
import {prepareQuery} from './preparedQuery.js';
import {TURN_COLUMNS} from './turns.js';

const builder = expressionBuilder<DB>();

type Period = Pick<BusinessDay, 'startAt' | 'endAt'>;

/**
 * The subqueries hide the bounds from the planner. It then assumes a narrow
 * range for any day and keeps one plan; planning costs as much as executing.
 */
function isInPeriod(column: string, {startAt, endAt}: Period) {
  return sql<boolean>`${sql.ref(column)} >= (select ${startAt}::timestamptz)
    and ${sql.ref(column)} < (select ${endAt}::timestamptz)`;
}

/** Matches every row if `membershipId` is undefined. */
function isOfMember(column: string, membershipId: string | undefined) {
  return membershipId
    ? sql<boolean>`${sql.ref(column)} = ${membershipId}`
    : sql.lit(true);
}

function selectMembers(shopId: string, day: Period) {
  return builder
    .selectFrom('memberships')
    .select(['id', 'displayName', 'status', 'excludedServiceIds'])
    .select(eb =>
      eb
        .selectFrom('shifts')
        .select('clockOutAt')
        .whereRef('membershipId', '=', 'memberships.id')
        .orderBy('clockInAt', 'desc')
        .limit(sql.lit(1))
        .as('lastClockOutAt'),
    )
    .where('shopId', '=', shopId)
    .where(eb =>
      eb.or([eb('removedAt', 'is', null), eb('removedAt', '>=', day.startAt)]),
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
          .select(['breaks.id', 'shiftId', 'kind'])
          .select(['startAt', 'scheduledEndAt', 'endAt'])
          .whereRef('shiftId', '=', 'shifts.id')
          .orderBy('endAt', order => order.desc().nullsFirst())
          .limit(sql.lit(1)),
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

function selectFinishedTurns(shopId: string, day: Period) {
  return builder
    .selectFrom('turns')
    .select(['id', 'membershipId', 'serviceId', 'customerLabel', 'source'])
    .select(['credit', 'startedAt', 'endedAt'])
    .where('shopId', '=', shopId)
    .where(isInPeriod('endedAt', day))
    .where('status', '=', sql.lit('done'))
    .orderBy('endedAt')
    .$narrowType<{startedAt: Date; endedAt: Date}>();
}

function selectAdjustments(shopId: string, day: Period) {
  return builder
    .selectFrom('creditAdjustments')
    .select(['id', 'membershipId', 'kind', 'amount', 'reason', 'createdAt'])
    .where('shopId', '=', shopId)
    .where(isInPeriod('createdAt', day))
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

function selectWaitlist(shopId: string, day: Period) {
  return builder
    .selectFrom('waitlistEntries')
    .select(['id', 'serviceId', 'requestedMembershipId', 'customerLabel'])
    .select(['note', 'source', 'createdAt'])
    .where('shopId', '=', shopId)
    .where(isInPeriod('createdAt', day))
    .where('closedAt', 'is', null)
    .orderBy('sequenceNumber');
}

/** One statement reads one snapshot, so `boardVersion` always matches the rows. */
function selectStateRow(
  db: Database,
  shopId: string,
  startAt: Date,
  endAt: Date,
  membershipId?: string,
) {
  const day = {startAt, endAt};
  const isIncluded = isOfMember('membershipId', membershipId);
  return db
    .selectFrom('shops')
    .select(['id', 'lat', 'lng', 'radiusM', 'timeZone', 'breakAfterMin'])
    .select(['breakLengthMin', 'maxConcurrentAutoBreaks', 'lateArrivalPolicy'])
    .select(['requestCountsAsTurn', 'appointmentCountsAsTurn'])
    .select(['boardVersion', 'manualOrder', 'manualOrderSetAt'])
    .select([
      jsonArrayFrom(
        selectMembers(shopId, day).where(isOfMember('id', membershipId)),
      ).as('members'),
      jsonArrayFrom(selectOpenShifts(shopId).where(isIncluded)).as(
        'openShifts',
      ),
      jsonArrayFrom(selectActiveTurns(shopId).where(isIncluded)).as(
        'activeTurns',
      ),
      jsonArrayFrom(selectFinishedTurns(shopId, day).where(isIncluded)).as(
        'finishedTurns',
      ),
      jsonArrayFrom(selectAdjustments(shopId, day).where(isIncluded)).as(
        'adjustments',
      ),
      jsonArrayFrom(selectServices(shopId)).as('services'),
      jsonArrayFrom(selectWaitlist(shopId, day)).as('waitlist'),
    ])
    .where('id', '=', shopId);
}

const loadStateRow = prepareQuery(
  'shop_state',
  (db, shopId: string, startAt: Date, endAt: Date) =>
    selectStateRow(db, shopId, startAt, endAt),
);

const loadMemberStateRow = prepareQuery('member_state', selectStateRow);

type StateRow = NonNullable<Awaited<ReturnType<typeof loadStateRow>>>;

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
    lastClockOutAt: member.lastClockOutAt
      ? new Date(member.lastClockOutAt)
      : null,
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

function parseState(
  row: StateRow | undefined,
  shopId: string,
  day: BusinessDay,
): ShopState {
  if (!row) {
    throw createNotFoundError('Shop', shopId);
  }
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

export async function loadShopState(
  db: Database,
  shopId: string,
  day: BusinessDay,
): Promise<ShopState> {
  const row = await loadStateRow(db, shopId, day.startAt, day.endAt);
  return parseState(row, shopId, day);
}

/** Loads `state` again, but of its members only `membershipId`. The caller holds the shop's lock. */
export async function reloadMember(
  db: Database,
  {shop, day, members}: ShopState,
  membershipId: string,
): Promise<ShopState> {
  const row = await loadMemberStateRow(
    db,
    shop.id,
    day.startAt,
    day.endAt,
    membershipId,
  );
  const state = parseState(row, shop.id, day);
  return {
    ...state,
    members: members.map(
      member => state.members.find(({id}) => id === member.id) ?? member,
    ),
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
