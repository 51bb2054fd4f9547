import fc from 'fast-check';
import {describe, expect} from 'vitest';
import {routes} from '../../src/routes/index.js';
import {
  clockInTechnicians,
  createUser,
  getBoard,
  SHOP_CENTER,
  startTurn,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';
import {openLiveClient} from '../support/liveClient.js';

const SEED = 20270109;

const BOUNDARY_VALUES = [
  ...[
    null,
    true,
    [],
    [null],
    {},
    {$ne: 1},
    -1,
    0,
    0.25,
    2 ** 31,
    1e308,
    5e-324,
  ],
  ...[
    '',
    ' ',
    'nul\0byte',
    'lone\ud800surrogate',
    "'; select 1; --",
    'x'.repeat(5000),
  ],
  ...['0000-01-01', '2027-02-30', '9999-12-31', '9999-12-31T23:59:59-23:59'],
  '00000000-0000-0000-0000-000000000000',
];

const FIELD_VALUES = [
  ...BOUNDARY_VALUES,
  ...fc.sample(fc.jsonValue({stringUnit: 'binary', maxDepth: 2}), {
    seed: SEED,
    numRuns: 4,
  }),
];

const MALFORMED_BODIES = [
  '{',
  '{"a":}',
  '[]',
  '"text"',
  'null',
  '\0',
  `${'['.repeat(1000)}${']'.repeat(1000)}`,
];

const MALFORMED_IDS = ['1', '%00', '%ff', '%', "'", 'x'.repeat(2000)];

/** Returns a valid value for each field name, so that only the field under test is malformed. */
function getValidFields(shop, technician, shift) {
  const service = {name: 'Pedicure', colorHex: '#14B8A6', durationMin: 30};
  return {
    ...SHOP_CENTER,
    ...service,
    services: [service],
    email: `${shop.id}@example.com`,
    password: 'a long passphrase',
    currentPassword: 'a long passphrase',
    newPassword: 'another passphrase',
    signInCode: 'ABCDEF',
    inviteCode: 'ABCDEF',
    token: 'device-token',
    platform: 'ios',
    displayName: 'Thuy',
    addressText: '120 Main St',
    radiusM: 150,
    timeZone: 'America/Los_Angeles',
    accuracy: 10,
    serviceId: shop.service.id,
    membershipId: technician.id,
    targetPosition: 1,
    amount: 1,
    reason: 'Correction',
    from: '2027-01-04',
    to: '2027-01-10',
    revision: shift.revision,
    clockInAt: '2027-01-08T17:00:00Z',
    clockOutAt: '2027-01-08T18:00:00Z',
    breaks: [],
  };
}

/** Returns a function that sends a request to `route` with existing ids and a permitted caller. */
async function arrangeRoute(route, shop) {
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  const turn = await startTurn(shop, mai);
  const {body: entry} = await shop.manager.client
    .post('/waitlist')
    .send({serviceId: shop.service.id})
    .expect(201);
  const [shift] = (await linh.client.get('/today').expect(200)).body.shifts;
  const resources = {
    turns: turn,
    waitlist: entry,
    shifts: shift,
    services: shop.service,
    staff: linh,
  };
  const resource = resources[route.path.match(/(\w+)\/:id/)?.[1]];
  const {client} =
    route.access === 'user' ? await createUser(shop.server) : shop.manager;

  const validFields = getValidFields(shop, linh, shift);
  const pickFields = schema =>
    Object.fromEntries(
      Object.keys(schema?.shape ?? {}).map(name => [name, validFields[name]]),
    );
  return {
    body: pickFields(route.body),
    query: pickFields(route.query),
    createRequest: () =>
      client[route.method](route.path.replace(':id', resource?.id)),
  };
}

/** A value that the schema refuses must get 400. Any other must not get a server error. */
function expectStatus(response, schema, input) {
  const description = JSON.stringify(input).slice(0, 300);
  if (schema.safeParse(input).success) {
    expect(response.status, description).toBeLessThan(500);
  } else {
    expect(response.body.code, description).toBe('VALIDATION_FAILED');
  }
}

function getCases(filter) {
  return routes
    .filter(filter)
    .map(route => [`${route.method.toUpperCase()} ${route.path}`, route]);
}

describe('a malformed body field', () => {
  test.for(getCases(route => route.body))('%s', async ([, route], {shop}) => {
    const {body, createRequest} = await arrangeRoute(route, shop);
    expect(route.body.safeParse(body).error).toBeUndefined();

    for (const name of Object.keys(body)) {
      for (const value of FIELD_VALUES) {
        const input = {...body, [name]: value};
        expectStatus(await createRequest().send(input), route.body, input);
      }
    }
  });
});

describe('a malformed query parameter', () => {
  test.for(getCases(route => route.query))('%s', async ([, route], {shop}) => {
    const {query, createRequest} = await arrangeRoute(route, shop);
    expect(route.query.safeParse(query).error).toBeUndefined();

    for (const name of Object.keys(query)) {
      for (const value of [
        ...BOUNDARY_VALUES.map(value => String(value).toWellFormed()),
        ['1', '2'],
      ]) {
        const input = {...query, [name]: value};
        expectStatus(await createRequest().query(input), route.query, input);
      }
    }
  });
});

test('every route refuses a malformed or oversized body, and nothing changes', async ({
  shop,
}) => {
  const {version} = await getBoard(shop);

  for (const route of routes) {
    const path = route.path.replace(':id', shop.id);
    const send = body =>
      shop.manager.client[route.method](path).type('json').send(body);
    await send(JSON.stringify({note: 'x'.repeat(16 * 1024)})).expect(413);
    await send('{}').set('Content-Encoding', 'gzip').expect(400);
    for (const body of route.body ? MALFORMED_BODIES : ['{']) {
      await send(body).expect(400);
    }
  }

  expect((await getBoard(shop)).version).toBe(version);
});

test('every route answers a malformed id with 404', async ({shop}) => {
  for (const {method, path} of routes.filter(route => route.params)) {
    for (const id of MALFORMED_IDS) {
      const {status} = await shop.manager.client[method](
        path.replace(':id', id),
      );
      expect(status, `${method} ${path}`).toBe(404);
    }
  }
});

test('every route refuses a malformed Idempotency-Key', async ({shop}) => {
  for (const {method, path} of routes.filter(route => route.headers)) {
    for (const key of ['two words', 'é', 'x'.repeat(129)]) {
      const {body} = await shop.manager.client[method](
        path.replace(':id', shop.id),
      ).set('Idempotency-Key', key);
      expect(body.fields, path).toEqual({'idempotency-key': 'invalid'});
    }
  }
});

test('random bytes on a socket close it and cause no server error', async ({
  server,
  shop,
  log,
}) => {
  const byteArrays = fc.sample(
    fc.uint8Array({minLength: 2048, maxLength: 4096}),
    {seed: SEED, numRuns: 15},
  );

  for (const bytes of byteArrays) {
    let tcpSocket;
    const client = await openLiveClient(server, shop.manager, {
      finishRequest: request =>
        request.on('socket', socket => (tcpSocket = socket)).end(),
    });
    tcpSocket.write(bytes);
    expect([1002, 1006, 1007, 1009]).toContain(await client.waitForClose());
  }

  expect(log.getErrors()).toEqual([]);
  await shop.manager.client.get('/health').expect(200);
});
