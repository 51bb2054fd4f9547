import {describe, expect} from 'vitest';
import {routes} from '../../src/routes/index.js';
import {expectError} from '../support/assertions.js';
import {
  addWaitingCustomer,
  assignTurn,
  clockInTechnician,
  createClient,
  createMember,
  createShop,
  createUser,
  getBoard,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';
import {getUpgradeRefusal} from '../support/liveClient.js';
import {buildExpectations} from './expectations.js';

const routeKeys = routes.map(
  ({method, path}) => `${method.toUpperCase()} ${path}`,
);

/** Creates one record of each kind that a request can name, and returns the ids. */
async function populateShop(shop) {
  const serviceId = shop.service.id;
  const availableTechnician = await clockInTechnician(shop, 'Mai');
  const turn = await assignTurn(shop, await clockInTechnician(shop, 'Linh'));
  const entry = await addWaitingCustomer(shop);
  return {
    membershipId: availableTechnician.id,
    serviceId,
    turnId: turn.id,
    shiftId: turn.shiftId,
    waitlistEntryId: entry.id,
  };
}

async function createCallers(shop) {
  const {server} = shop;
  return {
    signedOut: {token: '', client: createClient(server)},
    noShop: await createUser(server),
    technician: await createMember(shop, 'Hoa'),
    inactiveMember: await createMember(shop, 'Kim', {
      role: 'manager',
      status: 'inactive',
    }),
    inactiveShopManager: (await createShop(server, {active: false})).manager,
    otherShopManager: (await createShop(server)).manager,
  };
}

function sendRequest({client}, routeKey, {id, query, body, createBody} = {}) {
  const [method, path] = routeKey.split(' ');
  return client[method.toLowerCase()](path.replace(':id', id))
    .query(query ?? {})
    .send(createBody?.() ?? body);
}

function getOutcome(response) {
  return response.ok ? response.status : response.body.code;
}

test('the expectations list exactly the routes of the server', () => {
  expect(Object.keys(buildExpectations()).sort()).toEqual(routeKeys.toSorted());
});

describe.for(routeKeys)('%s', routeKey => {
  test('gives each kind of caller the expected outcome', async ({shop}) => {
    const [expectedOutcomes, request] = buildExpectations(
      await populateShop(shop),
    )[routeKey];
    const callers = await createCallers(shop);

    const outcomes = {};
    for (const [callerKind, caller] of Object.entries(callers)) {
      outcomes[callerKind] = getOutcome(
        await sendRequest(caller, routeKey, request),
      );
    }
    const managerResponse = await sendRequest(shop.manager, routeKey, request);

    expect(outcomes).toEqual(expectedOutcomes);
    // The shop's own manager shows that no refusal came from an invalid request.
    expect([400, 403, 404, 500]).not.toContain(managerResponse.status);
  });

  test("neither shows nor changes the shop's data for another shop's manager", async ({
    server,
    shop,
  }) => {
    const [, request] = buildExpectations(await populateShop(shop))[routeKey];
    const {manager: otherManager} = await createShop(server);
    const board = await getBoard(shop);

    const response = await sendRequest(otherManager, routeKey, request);

    expect(response.text ?? '').not.toMatch(
      new RegExp(`${shop.id}|${shop.manager.id}|\\bLinh\\b`),
    );
    expect(await getBoard(shop)).toEqual(board);
  });
});

test.for([
  ['POST /turns', 'serviceId'],
  ['POST /turns', 'membershipId'],
  ['POST /turns/:id/reassign', 'membershipId', 'turnId'],
  ['POST /turns/:id/change-service', 'serviceId', 'turnId'],
  ['POST /waitlist', 'requestedMembershipId'],
  ['PATCH /waitlist/:id', 'serviceId', 'waitlistEntryId'],
  ['PATCH /waitlist/:id', 'requestedMembershipId', 'waitlistEntryId'],
  ['POST /waitlist/:id/assign', 'membershipId', 'waitlistEntryId'],
  ['PATCH /staff/:id', 'excludedServiceIds', 'membershipId'],
])(
  "%s refuses another shop's id in %s",
  async ([routeKey, field, pathIdName], {server, shop}) => {
    const ownIds = await populateShop(shop);
    const {membershipId, serviceId} = await populateShop(
      await createShop(server),
    );
    const foreignValues = {
      membershipId,
      serviceId,
      requestedMembershipId: membershipId,
      excludedServiceIds: [serviceId],
    };

    const request = sendRequest(shop.manager, routeKey, {
      id: ownIds[pathIdName],
      body: {...ownIds, [field]: foreignValues[field]},
    });

    await expectError(request, 404, 'NOT_FOUND');
  },
);

test.for([
  ['signedOut', 'UNAUTHENTICATED'],
  ['noShop', 'NO_SHOP'],
  ['inactiveMember', 'MEMBERSHIP_INACTIVE'],
  ['inactiveShopManager', 'SHOP_INACTIVE'],
])(
  'GET /live refuses %s with %s',
  async ([callerKind, code], {server, shop}) => {
    const {token} = (await createCallers(shop))[callerKind];

    const {body} = await getUpgradeRefusal(server, `/live?token=${token}`);

    expect(body.code).toBe(code);
  },
);
