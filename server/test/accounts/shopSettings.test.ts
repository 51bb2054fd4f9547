import {describe, expect} from 'vitest';
import {isTimeZoneName} from '../../src/domain/timeZones.js';
import {getAccount, SHOP_REQUEST} from '../support/accounts.js';
import {expectError, expectFieldIssues} from '../support/assertions.js';
import {
  createMember,
  createShop,
  createUser,
  getBoard,
  getHistoryActions,
  getHistoryEntries,
  requestShopUpdate,
} from '../support/builders.js';
import {getConcurrentStatuses} from '../support/concurrency.js';
import {test} from '../support/fixtures.js';
import {openLiveClient} from '../support/liveClient.js';

function requestShopCreation({client}, values = {}) {
  return client.post('/shops').send({...SHOP_REQUEST, ...values});
}

test('a new shop has the default rules and its creator as manager', async ({
  server,
}) => {
  const user = await createUser(server);

  const {body: shop} = await requestShopCreation(user).expect(201);

  expect(shop).toMatchObject({
    active: true,
    breakAfterMin: 300,
    breakLengthMin: 30,
    requestCountsAsTurn: true,
    appointmentCountsAsTurn: true,
    lateArrivalPolicy: 'start_at_zero',
    maxConcurrentAutoBreaks: null,
  });
  expect(await getAccount(user)).toMatchObject({
    shop,
    membership: {displayName: 'Grace', role: 'manager', status: 'active'},
  });
});

test('concurrent requests create one shop', async ({server}) => {
  const user = await createUser(server);

  expect(
    await getConcurrentStatuses(3, () => requestShopCreation(user)),
  ).toEqual([201, 409, 409]);
});

test('every editable field is saved', async ({shop}) => {
  const patch = {
    name: 'Tiệm Sen',
    addressText: '1 Lê Lợi',
    lat: 10.7769,
    lng: 106.7009,
    radiusM: 500,
    timeZone: 'Asia/Ho_Chi_Minh',
    breakAfterMin: 1,
    breakLengthMin: 1,
    requestCountsAsTurn: false,
    appointmentCountsAsTurn: false,
    lateArrivalPolicy: 'start_at_minimum',
    maxConcurrentAutoBreaks: 2,
  };

  await requestShopUpdate(shop, patch).expect(200);

  expect((await getAccount(shop.manager)).shop).toMatchObject(patch);
});

test('an update keeps the fields that it omits', async ({server}) => {
  const settings = {breakAfterMin: 240, maxConcurrentAutoBreaks: 2};
  const shop = await createShop(server, settings);

  const {body} = await requestShopUpdate(shop, {name: 'Sen'}).expect(200);

  expect(body).toMatchObject(settings);
});

test('a manager cannot set the active flag', async ({shop}) => {
  const {body} = await requestShopUpdate(shop, {active: false}).expect(200);

  expect(body.active).toBe(true);
});

test.for([
  ['name', ' ', 'too_small'],
  ['radiusM', 49, 'too_small'],
  ['radiusM', 501, 'too_big'],
  ['lat', 90.1, 'too_big'],
  ['lng', -180.1, 'too_small'],
  ['lat', '33,7456', 'invalid'],
  ['breakLengthMin', 0, 'too_small'],
  ['maxConcurrentAutoBreaks', 0, 'too_small'],
])('%s %j is refused', async ([field, value, issue], {shop}) => {
  await expectFieldIssues(requestShopUpdate(shop, {[field]: value}), {
    [field]: issue,
  });
});

test('a body over 16 KiB is refused', async ({shop}) => {
  await expectError(
    requestShopUpdate(shop, {addressText: 'a'.repeat(16 * 1024)}),
    413,
    'PAYLOAD_TOO_LARGE',
  );
});

test.for([
  {breakAfterMin: 240},
  {breakLengthMin: 20},
  {requestCountsAsTurn: false},
  {appointmentCountsAsTurn: false},
  {lateArrivalPolicy: 'start_at_minimum'},
  {maxConcurrentAutoBreaks: 2},
])('the rule change %j appears in the history', async (patch, {shop}) => {
  await requestShopUpdate(shop, patch).expect(200);

  expect(await getHistoryActions(shop)).toEqual(['rules.updated']);
});

test('the history names only the rules that changed', async ({shop}) => {
  await requestShopUpdate(shop, {
    name: 'Lotus Spa',
    requestCountsAsTurn: false,
    appointmentCountsAsTurn: true,
  }).expect(200);

  const [entry] = await getHistoryEntries(shop);
  expect(entry.change.rules).toEqual({requestCountsAsTurn: false});
});

test('a new name with unchanged rules does not appear in the history', async ({
  shop,
}) => {
  await requestShopUpdate(shop, {name: 'Sen', breakAfterMin: 300}).expect(200);

  expect(await getHistoryActions(shop)).toEqual([]);
});

test("an update is announced on a technician's socket", async ({
  server,
  shop,
}) => {
  const liveClient = await openLiveClient(
    server,
    await createMember(shop, 'Mai'),
  );

  await requestShopUpdate(shop, {name: 'Sen'}).expect(200);

  expect(await liveClient.waitForMessage('account.changed')).toBeDefined();
});

describe('time zones', () => {
  test('a new time zone changes the business date', async ({shop}) => {
    await requestShopUpdate(shop, {timeZone: 'Asia/Ho_Chi_Minh'}).expect(200);

    expect((await getBoard(shop)).businessDate).toBe('2027-01-10');
  });

  test('the list has current names, search terms and offsets', async ({
    shop,
  }) => {
    const {body} = await shop.manager.client.get('/time-zones').expect(200);

    expect(body.find(zone => zone.name === 'Asia/Ho_Chi_Minh')).toMatchObject({
      countryName: 'Vietnam',
      mainCities: expect.arrayContaining(['Hanoi']),
      aliases: ['Asia/Saigon'],
      offsetMin: 420,
    });
  });

  test('every name that the runtime reports is valid', () => {
    const names = Intl.supportedValuesOf('timeZone');

    expect(names.filter(name => !isTimeZoneName(name))).toEqual([]);
  });

  test.for([
    'Asia/Saigon',
    'US/Pacific',
    'Europe/Kyiv',
    'UTC',
    'GMT',
    'Etc/GMT+7',
  ])('%s is accepted', async (timeZone, {shop}) => {
    await requestShopUpdate(shop, {timeZone}).expect(200);
  });

  test.for([
    'UTC+7',
    'GMT+07:00',
    '+07:00',
    'IST',
    'Etc/Unknown',
    'Asia/Hanoi',
    '',
  ])('%j is refused', async (timeZone, {shop}) => {
    await expectFieldIssues(requestShopUpdate(shop, {timeZone}), {
      timeZone: 'invalid',
    });
  });
});
