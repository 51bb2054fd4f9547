import {verify} from '@node-rs/argon2';
import {expect} from 'vitest';
import {getActor} from '../../dev/demoSalon/catalog.js';
import {seedDemoSalon} from '../../dev/demoSalon/index.js';
import logins from '../../dev/demoSalon/logins.json' with {type: 'json'};
import {findAfternoonTimeZone} from '../../dev/demoSalon/timeZone.js';
import {addMinutes} from '../../src/domain/time.js';
import {getBoard} from '../../src/services/board.js';
import {listShifts} from '../../src/services/shifts/shiftRecords.js';
import {getHistory} from '../../src/services/turns/history.js';
import {createMember} from '../support/builders.js';
import {test} from '../support/fixtures.js';

async function seedAndGetBoard(context) {
  return getBoard(context, await seedDemoSalon(context));
}

test.for(['2027-01-09T22:41:00Z', '2027-07-01T09:00:00Z'])(
  'the demo salon has a day in progress at %s',
  async (instant, {context, clock}) => {
    clock.set(instant);

    const {rotation, waitlist} = await seedAndGetBoard(context);

    expect(
      rotation.map(entry => [
        entry.displayName,
        entry.status,
        entry.turnCredit,
      ]),
    ).toEqual([
      ['Mai Nguyễn', 'available', 2],
      ['Linh Trần', 'available', 2.5],
      ['Hana Lee', 'available', 2.5],
      ['Kim Pham', 'busy', 1],
      ['Rosa Diaz', 'busy', 2.5],
      ['Tina Vo', 'on_break', 3.5],
    ]);
    expect(waitlist.map(entry => entry.expectedStartAt)).toEqual([
      clock.now(),
      addMinutes(clock.now(), 23),
    ]);
  },
);

test('no demo walk-in overrides the rotation', async ({context}) => {
  const {timeZone} = await seedDemoSalon(context);

  const {entries} = await getHistory(context, getActor('mai', timeZone), 500);

  const overrides = entries.filter(entry => entry.overriddenMember);
  expect(overrides.map(({change}) => change.source)).toEqual([
    'appointment',
    'customer_request',
  ]);
});

test('the past has one corrected shift and one that needs attention', async ({
  context,
  clock,
}) => {
  const {timeZone} = await seedDemoSalon(context);

  const shifts = await listShifts(
    {db: context.db, now: clock.now()},
    getActor('grace', timeZone),
    {},
  );

  expect(shifts.flatMap(shift => shift.corrections)).toHaveLength(1);
  expect(shifts.flatMap(shift => shift.attentionReason ?? [])).toEqual([
    'longer_than_16_hours',
  ]);
});

test('an afternoon time zone exists throughout the year', () => {
  const hours = Array.from({length: 365 * 24}, (_, hour) => hour).filter(
    hour => hour % 5 === 0,
  );
  for (const hour of hours) {
    const instant = addMinutes(new Date('2027-01-01T00:00Z'), hour * 60);
    expect(() => findAfternoonTimeZone(instant)).not.toThrow();
  }
});

test('seeding again increases the board version', async ({context}) => {
  const first = await seedAndGetBoard(context);

  const second = await seedAndGetBoard(context);

  expect(second.version).toBeGreaterThan(first.version);
});

test('the demo password matches the stored hash', async ({context}) => {
  await seedDemoSalon(context);

  const {passwordHash} = await context.db
    .selectFrom('users')
    .select('passwordHash')
    .where('email', '=', 'mai@example.com')
    .executeTakeFirstOrThrow();

  expect(await verify(passwordHash, logins.password)).toBe(true);
});

test('a demo account that joined another shop stays in it', async ({
  context,
  shop,
}) => {
  const {membershipIds} = await seedDemoSalon(context);
  const {db} = context;
  const {userId} = await db
    .selectFrom('memberships')
    .select('userId')
    .where('id', '=', membershipIds.amy)
    .executeTakeFirstOrThrow();
  await db
    .updateTable('memberships')
    .set({userId: null})
    .where('id', '=', membershipIds.amy)
    .execute();
  const {id} = await createMember(shop, 'Amy', {userId});

  await seedDemoSalon(context);

  const memberships = await db
    .selectFrom('memberships')
    .select(['id', 'status'])
    .where('userId', '=', userId)
    .execute();
  expect(memberships).toEqual([{id, status: 'active'}]);
});
