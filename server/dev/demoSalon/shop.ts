import type {Database} from '../../src/db/database.js';
import {addMinutes} from '../../src/domain/time.js';
import {hashSecret} from '../../src/services/accounts/secrets.js';
import {
  EXCLUDED_SERVICE_IDS,
  type MemberKey,
  MEMBERSHIP_IDS,
  SERVICES,
  SHOP_ID,
} from './catalog.js';
import logins from './logins.json' with {type: 'json'};
import shopCenter from './shopCenter.json' with {type: 'json'};

const DAY_MIN = 24 * 60;

export const INVITE = {email: 'yen@example.com', inviteCode: 'YEN234'};

/** Returns the user ids by email, except those of users who now belong to another shop. */
async function upsertUsers(db: Database, createdAt: Date) {
  const passwordHash = await hashSecret(logins.password);
  const users = await db
    .insertInto('users')
    .values(
      logins.accounts.map(({email}) => ({email, passwordHash, createdAt})),
    )
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet({passwordHash}),
    )
    .returning(['id', 'email'])
    .execute();
  const otherMemberships = await db
    .selectFrom('memberships')
    .select('userId')
    .where(
      'userId',
      'in',
      users.map(({id}) => id),
    )
    .execute();
  return new Map(
    users
      .filter(({id}) => !otherMemberships.some(({userId}) => userId === id))
      .map(({id, email}) => [email, id]),
  );
}

async function insertMemberships(db: Database, createdAt: Date, now: Date) {
  const userIdsByEmail = await upsertUsers(db, createdAt);
  const defaults = {
    shopId: SHOP_ID,
    role: 'technician',
    status: 'active',
    createdAt,
  } as const;
  const accountRows = logins.accounts.map(({name, email, role}) => {
    const key = email.split('@')[0] as MemberKey;
    return {
      ...defaults,
      id: MEMBERSHIP_IDS[key],
      userId: userIdsByEmail.get(email),
      email,
      displayName: name,
      role: role as 'manager' | 'technician',
      excludedServiceIds: EXCLUDED_SERVICE_IDS[key],
    };
  });
  await db
    .insertInto('memberships')
    .values([
      ...accountRows,
      {...defaults, id: MEMBERSHIP_IDS.bich, displayName: 'Bích Ngô'},
      {
        ...defaults,
        ...INVITE,
        id: MEMBERSHIP_IDS.yen,
        displayName: 'Yen Do',
        status: 'invited',
        inviteExpiresAt: addMinutes(now, 6 * DAY_MIN),
      },
    ])
    .execute();
}

/** Replaces the demo shop with one that has staff and services but no shifts. */
export async function recreateShop(
  db: Database,
  timeZone: string,
  now: Date,
): Promise<void> {
  const createdAt = addMinutes(now, -30 * DAY_MIN);
  const previousShop = await db
    .deleteFrom('shops')
    .where('id', '=', SHOP_ID)
    .returning('boardVersion')
    .executeTakeFirst();
  await db
    .insertInto('shops')
    .values({
      id: SHOP_ID,
      name: 'Lotus Nails',
      addressText: '120 Main St, Westminster, CA',
      ...shopCenter,
      radiusM: 150,
      timeZone,
      requestCountsAsTurn: false,
      createdAt,
      nextDeadlineAt: now,
      // The app ignores a board whose version is lower than that of its stored board.
      boardVersion: previousShop?.boardVersion,
    })
    .execute();
  await db.insertInto('services').values(SERVICES).execute();
  await insertMemberships(db, createdAt, now);
}
