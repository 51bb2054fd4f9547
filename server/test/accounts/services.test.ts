import {expect} from 'vitest';
import {expectError, expectFieldIssues} from '../support/assertions.js';
import {createMember} from '../support/builders.js';
import {getConcurrentStatuses} from '../support/concurrency.js';
import {test} from '../support/fixtures.js';
import {openLiveClient} from '../support/liveClient.js';

const PEDICURE = {name: 'Pedicure', colorHex: '#14B8A6', durationMin: 40};

function requestServiceCreation(shop, values = {}) {
  return shop.manager.client.post('/services').send({...PEDICURE, ...values});
}

function requestBatch(shop, names) {
  return shop.manager.client
    .post('/services/batch')
    .send({services: names.map(name => ({...PEDICURE, name}))});
}

function requestServiceUpdate(shop, {id}, patch) {
  return shop.manager.client.patch(`/services/${id}`).send(patch);
}

async function listServices(shop) {
  return (await shop.manager.client.get('/services').expect(200)).body;
}

function insertArchivedServices(shop, serviceCount) {
  const row = {...PEDICURE, shopId: shop.id, archived: true};
  return shop.server.context.db
    .insertInto('services')
    .values(Array(serviceCount).fill(row))
    .execute();
}

test('a new service is listed last and counts as one turn', async ({shop}) => {
  await requestServiceCreation(shop).expect(201);

  expect(await listServices(shop)).toMatchObject([
    {id: shop.service.id},
    {...PEDICURE, turnWeight: 1, archived: false},
  ]);
});

test.for([
  ['name', '', 'too_small'],
  ['name', 'a'.repeat(41), 'too_big'],
  ['colorHex', '#000000', 'invalid'],
  ['durationMin', 0, 'too_small'],
  ['durationMin', 1.5, 'invalid'],
  ['turnWeight', 0.75, 'invalid'],
  ['turnWeight', 2.5, 'invalid'],
])('%s %j is refused', async ([field, value, issue], {shop}) => {
  await expectFieldIssues(requestServiceCreation(shop, {[field]: value}), {
    [field]: issue,
  });
});

test('the length of a name is counted in code points', async ({shop}) => {
  await requestServiceCreation(shop, {name: '💅'.repeat(40)}).expect(201);
});

test('a name is taken whatever its case and normalization form', async ({
  shop,
}) => {
  await requestServiceCreation(shop, {name: 'Đắp bột'}).expect(201);

  await expectError(
    requestServiceCreation(shop, {name: ' đẮP BỘT'.normalize('NFD')}),
    409,
    'SERVICE_NAME_TAKEN',
  );
});

test('a name is taken whatever its spacing', async ({shop}) => {
  await expectError(
    requestServiceCreation(shop, {name: 'Gel \u00a0Manicure'}),
    409,
    'SERVICE_NAME_TAKEN',
  );
});

test('concurrent requests with one name create one service', async ({shop}) => {
  expect(
    await getConcurrentStatuses(3, () => requestServiceCreation(shop)),
  ).toEqual([201, 409, 409]);
});

test('a service cannot be renamed to a taken name', async ({shop}) => {
  await requestServiceCreation(shop).expect(201);

  await expectError(
    requestServiceUpdate(shop, shop.service, {name: 'pedicure'}),
    409,
    'SERVICE_NAME_TAKEN',
  );
});

test('a service can change the case of its own name', async ({shop}) => {
  await requestServiceUpdate(shop, shop.service, {name: 'GEL MANICURE'}).expect(
    200,
  );
});

test('an archived service frees its name and cannot be restored while it is taken', async ({
  shop,
}) => {
  await requestServiceUpdate(shop, shop.service, {archived: true}).expect(200);
  await requestServiceCreation(shop, {name: shop.service.name}).expect(201);

  await expectError(
    requestServiceUpdate(shop, shop.service, {archived: false}),
    409,
    'SERVICE_NAME_TAKEN',
  );
});

test('an update keeps the fields that it omits', async ({shop}) => {
  const {body: service} = await requestServiceCreation(shop, {
    turnWeight: 0.5,
  }).expect(201);

  const {body} = await requestServiceUpdate(shop, service, {
    durationMin: 15,
  }).expect(200);

  expect(body).toEqual({...service, durationMin: 15});
});

test('an update reaches the live board', async ({server, shop}) => {
  const liveClient = await openLiveClient(
    server,
    await createMember(shop, 'Mai'),
  );

  await requestServiceUpdate(shop, shop.service, {colorHex: '#1D4ED8'}).expect(
    200,
  );

  expect(
    await liveClient.waitForBoard(
      board => board.services[0].colorHex === '#1D4ED8',
    ),
  ).toBeDefined();
});

test('a shop has at most 200 services', async ({shop}) => {
  await insertArchivedServices(shop, 198);
  await requestServiceCreation(shop).expect(201);

  await expectError(
    requestServiceCreation(shop, {name: 'Wax'}),
    409,
    'SERVICE_LIMIT_REACHED',
  );
});

test('a batch skips taken and repeated names', async ({shop}) => {
  const {body} = await requestBatch(shop, [
    'gel manicure',
    'Wax',
    'WAX',
    'Fill',
  ]).expect(201);

  expect(body.map(service => service.name)).toEqual(['Wax', 'Fill']);
});

test('a batch that exceeds the limit creates nothing', async ({shop}) => {
  await insertArchivedServices(shop, 198);

  await expectError(
    requestBatch(shop, ['Wax', 'Fill']),
    409,
    'SERVICE_LIMIT_REACHED',
  );

  expect(await listServices(shop)).toHaveLength(199);
});
