import {describe, expect} from 'vitest';
import {
  addStaff,
  deactivateStaff,
  getAccount,
  registerTechnician,
  removeStaff,
  requestJoin,
  requestSignIn,
  requestSignInCode,
  requestStaffUpdate,
  signIn,
} from '../support/accounts.js';
import {expectError} from '../support/assertions.js';
import {
  addWaitingCustomer,
  clockInTechnician,
  completeTurn,
  createMember,
  createShop,
  getBoard,
  getHistoryActions,
  startTurn,
} from '../support/builders.js';
import {listDeviceTokens, registerDevice} from '../support/devices.js';
import {test} from '../support/fixtures.js';
import {openLiveClient} from '../support/liveClient.js';

describe.for([
  ['deactivation', deactivateStaff, 'MEMBERSHIP_INACTIVE'],
  ['removal', removeStaff, 'UNAUTHENTICATED'],
])('%s', ([, endMembership, errorCode]) => {
  test('cancels her turn and takes her off the rotation', async ({shop}) => {
    const mai = await clockInTechnician(shop, 'Mai');
    const turn = await startTurn(shop, mai);

    await endMembership(shop, mai);

    const {body} = await shop.manager.client.get(`/turns/${turn.id}`);
    expect(body.status).toBe('cancelled');
    expect(await getBoard(shop)).toMatchObject({rotation: [], activeTurns: []});
  });

  test('closes her break and her shift', async ({shop, clock}) => {
    const mai = await clockInTechnician(shop, 'Mai');
    await mai.client.post('/breaks/start').expect(200);
    clock.advanceMinutes(5);

    await endMembership(shop, mai);

    expect((await getHistoryActions(shop)).slice(0, 2)).toEqual([
      'shift.closed',
      'break.ended',
    ]);
  });

  test(`answers her next request with ${errorCode}`, async ({shop}) => {
    const mai = await createMember(shop, 'Mai');

    await endMembership(shop, mai);

    await expectError(mai.client.get('/board'), 401, errorCode);
  });

  test('closes her socket', async ({server, shop}) => {
    const mai = await clockInTechnician(shop, 'Mai');
    await startTurn(shop, mai);
    const liveClient = await openLiveClient(server, mai);

    await endMembership(shop, mai);

    expect(await liveClient.waitForClose()).toBe(4401);
  });

  test('deletes her device token', async ({server, shop}) => {
    const mai = await createMember(shop, 'Mai');
    await registerDevice(mai, 'phone');

    await endMembership(shop, mai);

    expect(await listDeviceTokens(server, mai)).toEqual([]);
  });

  test('keeps her finished turns under her name', async ({shop}) => {
    const mai = await clockInTechnician(shop, 'Mai');
    await completeTurn(shop, mai);

    await endMembership(shop, mai);

    expect((await getBoard(shop)).offDuty).toContainEqual(
      expect.objectContaining({displayName: 'Mai', turnsToday: 1}),
    );
  });

  test('makes a waiting customer who requested her a walk-in', async ({
    shop,
  }) => {
    const mai = await createMember(shop, 'Mai');
    await addWaitingCustomer(shop, {requestedMembershipId: mai.id});

    await endMembership(shop, mai);

    expect((await getBoard(shop)).waitlist).toMatchObject([
      {requestedMembershipId: null, source: 'walk_in'},
    ]);
  });
});

async function createDeactivatedTechnician(shop) {
  const technician = await registerTechnician(shop);
  await deactivateStaff(shop, technician);
  return technician;
}

test('a deactivated technician cannot sign in', async ({server, shop}) => {
  const {email} = await createDeactivatedTechnician(shop);

  await expectError(requestSignIn(server, email), 401, 'MEMBERSHIP_INACTIVE');
});

test('a wrong password does not reveal a deactivation', async ({
  server,
  shop,
}) => {
  const {email} = await createDeactivatedTechnician(shop);

  await expectError(
    requestSignIn(server, email, 'wrong'),
    401,
    'INVALID_CREDENTIALS',
  );
});

test('a removed technician signs in as a user with no shop', async ({
  server,
  shop,
}) => {
  const mai = await createDeactivatedTechnician(shop);

  await removeStaff(shop, mai);

  expect((await getAccount(await signIn(server, mai))).shop).toBeNull();
});

test('a removed technician cannot be reactivated', async ({shop}) => {
  const mai = await createMember(shop, 'Mai');
  await removeStaff(shop, mai);

  await expectError(
    requestStaffUpdate(shop, mai, {status: 'active'}),
    404,
    'NOT_FOUND',
  );
});

test('reactivation restores sign-in but not earlier sessions', async ({
  server,
  shop,
}) => {
  const mai = await createDeactivatedTechnician(shop);

  await requestStaffUpdate(shop, mai, {status: 'active'}).expect(200);

  await expectError(mai.client.get('/board'), 401, 'UNAUTHENTICATED');
  await (await signIn(server, mai)).client.get('/board').expect(200);
});

test('a deactivated technician who is invited again rejoins her membership', async ({
  server,
  shop,
}) => {
  const mai = await createDeactivatedTechnician(shop);
  const {inviteCode} = await addStaff(shop, {email: mai.email});

  const {body} = await requestJoin(
    await signIn(server, mai),
    inviteCode,
  ).expect(200);

  expect(body.membership).toMatchObject({id: mai.id, status: 'active'});
});

describe('after a deactivated technician joins another shop', () => {
  async function transferTechnician(shop) {
    const technician = await createDeactivatedTechnician(shop);
    const newShop = await createShop(shop.server);
    const {inviteCode} = await addStaff(newShop, {email: technician.email});
    const session = await signIn(shop.server, technician);
    await requestJoin(session, inviteCode).expect(200);
    return {...session, newShopId: newShop.id};
  }

  test('reactivation gives the former shop a technician with no account', async ({
    shop,
  }) => {
    const mai = await transferTechnician(shop);

    const {body} = await requestStaffUpdate(shop, mai, {
      status: 'active',
    }).expect(200);

    expect(body).toMatchObject({hasAccount: false, userId: null});
    expect((await getAccount(mai)).shop.id).toBe(mai.newShopId);
  });

  test('the former shop cannot issue a sign-in code for her', async ({
    shop,
  }) => {
    const mai = await transferTechnician(shop);
    await requestStaffUpdate(shop, mai, {status: 'active'}).expect(200);

    await expectError(
      requestSignInCode(shop, mai),
      409,
      'INVALID_MEMBERSHIP_STATE',
    );
  });

  test('removal from the former shop keeps her session', async ({shop}) => {
    const mai = await transferTechnician(shop);

    await removeStaff(shop, mai);

    await mai.client.get('/board').expect(200);
  });
});
