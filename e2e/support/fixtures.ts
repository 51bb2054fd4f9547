import {fileURLToPath} from 'node:url';
import {test as baseTest, expect} from '@playwright/test';
import {seedDemoSalon} from '../../server/dev/demoSalon/index.js';
import {ManualClock} from '../../server/dev/manualClock.js';
import {startTestServer} from '../../server/dev/testServer.js';
import {createSession} from '../../server/src/services/sessions.js';
import {createClient, createShop} from '../../server/test/support/builders.js';
import {openPhonePage} from './phone.js';

/** Saturday 2027-01-09, 14:41 in Los Angeles. The phones keep the real time, so their clocks are wrong. */
const START_TIME = '2027-01-09T22:41:00Z';

const PREVIEW_DIRECTORY = fileURLToPath(
  new URL('../../build/preview', import.meta.url),
);

async function signInDemoMember(server, membershipId) {
  const {db, clock} = server.context;
  const {userId, email} = await db
    .selectFrom('memberships')
    .select(['userId', 'email'])
    .where('id', '=', membershipId)
    .executeTakeFirstOrThrow();
  const token = await createSession(db, userId, clock.now());
  return {id: membershipId, email, token, client: createClient(server, token)};
}

export const test = baseTest.extend({
  /** The real server, with an empty database of its own. */
  server: async ({}, provide) => {
    const server = await startTestServer({staticDirectory: PREVIEW_DIRECTORY});
    server.clock.set(START_TIME);
    await provide(server);
    await server.stop();
  },

  /** A new shop with one manager and one service, for the builders in `server/test/support`. */
  shop: async ({server}, provide) => provide(await createShop(server)),

  /** The demo salon, in the shape of `shop`. `signIn('mai')` returns a member. */
  demo: async ({server}, provide) => {
    // While the server's clock is a day behind, its deadline job leaves the partly seeded day alone.
    server.clock.advanceMinutes(-24 * 60);
    const clock = new ManualClock(START_TIME);
    const salon = await seedDemoSalon({...server.context, clock});
    server.clock.set(START_TIME);
    const signIn = key => signInDemoMember(server, salon.membershipIds[key]);
    await provide({
      ...salon,
      id: salon.shopId,
      server,
      service: {id: salon.serviceIds.gelManicure},
      manager: await signIn('grace'),
      signIn,
    });
  },

  /** Opens the app in its own browser context, signed in as `member` if one is given. */
  openPhone: async ({browser, server}, provide) => {
    const pages = [];
    const pageErrors = [];
    await provide(async (member, options) => {
      const page = await openPhonePage(browser, server.url, {
        token: member?.token,
        onPageError: error => pageErrors.push(error),
        ...options,
      });
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

export {expect};
