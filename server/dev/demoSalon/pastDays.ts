import {createHash, randomUUID} from 'node:crypto';
import type {Insertable} from 'kysely';
import {DateTime} from 'luxon';
import type {Database} from '../../src/db/database.js';
import type {Breaks, Turns} from '../../src/db/generatedTypes.js';
import {addDays, addMinutes, getBusinessDate} from '../../src/domain/time.js';
import {
  EXCLUDED_SERVICE_IDS,
  FIX_AT_SHOP,
  type MemberKey,
  MEMBERSHIP_IDS,
  SERVICES,
  SHOP_ID,
} from './catalog.js';

const DAY_COUNT = 14;
const BREAK_LENGTH_MIN = 30;

/** Each technician has one day off a week: the days whose age modulo 7 is this value. */
const DAYS_OFF: [MemberKey, number][] = [
  ['mai', 4],
  ['linh', 5],
  ['hana', 3],
  ['kim', 6],
  ['rosa', 2],
  ['tina', 4],
  ['amy', 5],
  ['bich', 0],
];

/** Rosa clocked out only on the next morning, which was her day off. */
const OVERLONG_SHIFT = {member: 'rosa', daysAgo: 3, durationMin: 23 * 60};

const CUSTOMER_LABELS = [
  'Anna',
  'Chair 1',
  'Chair 2',
  'Chloe',
  'Diane',
  'Erin',
  'Gloria',
  'Jessica',
  'Maria',
  'Wendy',
];

/** Returns a function whose sequence of integers in [0, `limit`) depends only on `seed`. */
function createRandomIntGenerator(seed: string) {
  let callCount = 0;
  return (limit: number) =>
    createHash('sha256')
      .update(`${seed}/${callCount++}`)
      .digest()
      .readUInt32BE() % limit;
}

type GetRandomInt = ReturnType<typeof createRandomIntGenerator>;

/** Returns consecutive turns, with idle time between them, that fit between `startAt` and `endAt`. */
function buildTurns(
  member: MemberKey,
  shiftId: string,
  startAt: Date,
  endAt: Date,
  getRandomInt: GetRandomInt,
): Insertable<Turns>[] {
  const services = SERVICES.filter(
    ({id}) => !EXCLUDED_SERVICE_IDS[member]?.includes(id),
  );
  const service = services[getRandomInt(services.length)];
  if (!service) {
    throw new Error(`Member ${member} does no service.`);
  }
  const startedAt = addMinutes(startAt, 8 + getRandomInt(30));
  const endedAt = addMinutes(startedAt, service.durationMin + getRandomInt(8));
  if (endedAt > endAt) {
    return [];
  }
  const isRequest = getRandomInt(8) === 0;
  const turn: Insertable<Turns> = {
    shopId: SHOP_ID,
    shiftId,
    membershipId: MEMBERSHIP_IDS[member],
    serviceId: service.id,
    customerLabel: CUSTOMER_LABELS[getRandomInt(CUSTOMER_LABELS.length)] ?? '',
    note: '',
    status: 'done',
    source: isRequest ? 'customer_request' : 'walk_in',
    turnWeight: service.turnWeight,
    countsAsTurn: !isRequest,
    assignedBy: MEMBERSHIP_IDS.grace,
    assignedAt: addMinutes(startedAt, -1),
    startedAt,
    endedAt,
  };
  return [turn, ...buildTurns(member, shiftId, endedAt, endAt, getRandomInt)];
}

function buildWorkday(member: MemberKey, daysAgo: number, openingAt: Date) {
  const getRandomInt = createRandomIntGenerator(`${member}/${daysAgo}`);
  const id = randomUUID();
  const clockInAt = addMinutes(openingAt, getRandomInt(45));
  const breakStartAt = addMinutes(clockInAt, 220 + getRandomInt(60));
  const breakEndAt = addMinutes(breakStartAt, BREAK_LENGTH_MIN);
  const leftAt = addMinutes(clockInAt, 440 + getRandomInt(80));
  const isOverlong =
    member === OVERLONG_SHIFT.member && daysAgo === OVERLONG_SHIFT.daysAgo;
  const shiftBreak: Insertable<Breaks> = {
    shiftId: id,
    kind: 'manual',
    startAt: breakStartAt,
    scheduledEndAt: breakEndAt,
    endAt: breakEndAt,
  };
  const shift = {
    id,
    shopId: SHOP_ID,
    membershipId: MEMBERSHIP_IDS[member],
    // Bích has no phone, so the manager clocks her in.
    openedBy: MEMBERSHIP_IDS[member === 'bich' ? 'grace' : member],
    clockInAt,
    clockOutAt: isOverlong
      ? addMinutes(clockInAt, OVERLONG_SHIFT.durationMin)
      : leftAt,
    clockInLat: FIX_AT_SHOP.lat,
    clockInLng: FIX_AT_SHOP.lng,
    clockInAccuracyM: FIX_AT_SHOP.accuracy,
    distanceM: 0,
  };
  const turns = [
    ...buildTurns(member, id, clockInAt, breakStartAt, getRandomInt),
    ...buildTurns(member, id, breakEndAt, leftAt, getRandomInt),
  ];
  return {shift, shiftBreak, turns};
}

export async function insertPastDays(
  db: Database,
  timeZone: string,
  now: Date,
): Promise<void> {
  const today = getBusinessDate(now, timeZone);
  const workdays = Array.from(
    {length: DAY_COUNT},
    (_, index) => index + 1,
  ).flatMap(daysAgo => {
    const openingAt = DateTime.fromISO(`${addDays(today, -daysAgo)}T09:15`, {
      zone: timeZone,
    }).toJSDate();
    return DAYS_OFF.filter(([, dayOff]) => daysAgo % 7 !== dayOff).map(
      ([member]) => buildWorkday(member, daysAgo, openingAt),
    );
  });
  await db
    .insertInto('shifts')
    .values(workdays.map(({shift}) => shift))
    .execute();
  await db
    .insertInto('breaks')
    .values(workdays.map(({shiftBreak}) => shiftBreak))
    .execute();
  await db
    .insertInto('turns')
    .values(workdays.flatMap(({turns}) => turns))
    .execute();
}
