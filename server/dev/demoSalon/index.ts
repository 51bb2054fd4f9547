import type {Context} from '../../src/context.js';
import {MEMBERSHIP_IDS, SERVICE_IDS, SHOP_ID} from './catalog.js';
import {correctPastShift} from './correctedShift.js';
import {insertPastDays} from './pastDays.js';
import {INVITE, recreateShop} from './shop.js';
import {findAfternoonTimeZone} from './timeZone.js';
import {playToday} from './today.js';

/**
 * Recreates Lotus Nails with a day in progress at `context.clock.now()`. Other
 * shops are not changed. Call it while no deadline job runs: the job would
 * apply the current time to a partly played day.
 */
export async function seedDemoSalon(context: Context) {
  const now = context.clock.now();
  const timeZone = findAfternoonTimeZone(now);
  await context.db.transaction().execute(async db => {
    await recreateShop(db, timeZone, now);
    await insertPastDays(db, timeZone, now);
  });
  await correctPastShift(context, timeZone, now);
  await playToday(context, timeZone, now);
  return {
    shopId: SHOP_ID,
    timeZone,
    membershipIds: MEMBERSHIP_IDS,
    serviceIds: SERVICE_IDS,
    invite: INVITE,
  };
}
