import {describe, expect} from 'vitest';
import {setShopActive} from '../../src/services/operator.js';
import {
  addStaff,
  createEmail,
  deactivateStaff,
  findStaff,
  getAccount,
  removeStaff,
  requestJoin,
  requestStaffUpdate,
  WRONG_CODE,
} from '../support/accounts.js';
import {expectError, expectFieldIssues} from '../support/assertions.js';
import {
  createMember,
  createShop,
  createUser,
  FIX_AT_SHOP,
} from '../support/builders.js';
import {getConcurrentStatuses} from '../support/concurrency.js';
import {test} from '../support/fixtures.js';

const INVITE_VALIDITY_MIN = 7 * 24 * 60;

async function inviteUser(shop) {
  const user = await createUser(shop.server);
  const {id, inviteCode} = await addStaff(shop, {email: user.email});
  return {...user, id, inviteCode};
}

function requestInviteCode(shop, {id}, body = {}) {
  return shop.manager.client.post(`/staff/${id}/invite-code`).send(body);
}

function requestWithdrawal(shop, {id}) {
  return shop.manager.client.delete(`/staff/${id}/invite-code`);
}

function expectCodeRefusal(user, inviteCode) {
  return expectError(requestJoin(user, inviteCode), 422, 'INVALID_INVITE_CODE');
}

test('an invite has a 6-character code that is valid for 7 days', async ({
  shop,
}) => {
  expect(await addStaff(shop, {email: ' Mai@Example.com '})).toMatchObject({
    email: 'mai@example.com',
    role: 'technician',
    status: 'invited',
    hasAccount: false,
    inviteCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{6}$/),
    inviteExpiresAt: '2027-01-16T17:00:00.000Z',
  });
});

test('joining returns the account of an active technician', async ({shop}) => {
  const mai = await inviteUser(shop);

  const {body} = await requestJoin(mai, mai.inviteCode).expect(200);

  expect(body).toMatchObject({
    membership: {
      id: mai.id,
      status: 'active',
      hasAccount: true,
      inviteCode: null,
    },
    shop: {id: shop.id},
  });
  expect(await getAccount(mai)).toEqual(body);
});

test.for([
  ['lower case', code => code.toLowerCase()],
  ['surrounding whitespace', code => ` ${code}\n`],
  ['a space between characters', code => [...code].join(' ')],
  ['a hyphen', code => code.replace(/.../, '$&-')],
  [
    'an en dash and a no-break space',
    code => code.replace(/.../, '$&\u2013\u00a0'),
  ],
])('a code is accepted with %s', async ([, formatCode], {shop}) => {
  const mai = await inviteUser(shop);

  await requestJoin(mai, formatCode(mai.inviteCode)).expect(200);
});

test('a wrong code is refused', async ({shop}) => {
  await expectCodeRefusal(await inviteUser(shop), WRONG_CODE);
});

test('a code works only for the invited email', async ({server, shop}) => {
  const {inviteCode} = await inviteUser(shop);

  await expectCodeRefusal(await createUser(server), inviteCode);
});

test('a code expires after 7 days', async ({shop, clock}) => {
  const mai = await inviteUser(shop);

  clock.advanceMinutes(INVITE_VALIDITY_MIN);

  await expectCodeRefusal(mai, mai.inviteCode);
});

test('a code works once, also under concurrent use', async ({shop}) => {
  const mai = await inviteUser(shop);

  const statuses = await getConcurrentStatuses(2, () =>
    requestJoin(mai, mai.inviteCode),
  );

  expect(statuses).toEqual([200, 422]);
});

test('concurrent joins of two shops create one active membership', async ({
  server,
  shop,
}) => {
  const mai = await inviteUser(shop);
  const otherInvite = await addStaff(await createShop(server), {
    email: mai.email,
  });
  const codes = [mai.inviteCode, otherInvite.inviteCode];

  const statuses = await getConcurrentStatuses(2, index =>
    requestJoin(mai, codes[index]),
  );

  expect(statuses).toEqual([200, 409]);
});

test('a member of another shop cannot join and keeps her membership', async ({
  server,
  shop,
}) => {
  const {manager} = await createShop(server);
  const {inviteCode} = await addStaff(shop, {email: manager.email});

  await expectError(requestJoin(manager, inviteCode), 409, 'ALREADY_IN_SHOP');

  expect((await getAccount(manager)).membership.id).toBe(manager.id);
});

test('an inactive shop cannot be joined', async ({shop, context}) => {
  const mai = await inviteUser(shop);
  await setShopActive(context, shop.id, false);

  await expectError(requestJoin(mai, mai.inviteCode), 403, 'SHOP_INACTIVE');
});

test('a reissued code replaces the earlier one', async ({shop}) => {
  const mai = await inviteUser(shop);

  const {body} = await requestInviteCode(shop, mai).expect(200);

  await expectCodeRefusal(mai, mai.inviteCode);
  await requestJoin(mai, body.inviteCode).expect(200);
});

test('a withdrawn invite is unusable and leaves the staff list', async ({
  shop,
}) => {
  const mai = await inviteUser(shop);

  await requestWithdrawal(shop, mai).expect(204);

  await expectCodeRefusal(mai, mai.inviteCode);
  expect(await findStaff(shop, mai)).toBeUndefined();
});

test('an accepted invite cannot be withdrawn', async ({shop}) => {
  const mai = await createMember(shop, 'Mai');

  await expectError(
    requestWithdrawal(shop, mai),
    409,
    'INVALID_MEMBERSHIP_STATE',
  );
});

test('a member with an account cannot be given to another email', async ({
  shop,
}) => {
  const request = requestInviteCode(shop, shop.manager, {email: createEmail()});

  await expectError(request, 409, 'INVALID_MEMBERSHIP_STATE');
});

test('activating an invitee does not link her account', async ({shop}) => {
  const invitee = await inviteUser(shop);

  await requestStaffUpdate(shop, invitee, {status: 'active'}).expect(200);

  expect((await getAccount(invitee)).membership).toBeNull();
});

test('an invitee who was activated can still join with her code', async ({
  shop,
}) => {
  const invitee = await inviteUser(shop);
  await requestStaffUpdate(shop, invitee, {status: 'active'}).expect(200);

  await requestJoin(invitee, invitee.inviteCode).expect(200);

  expect((await getAccount(invitee)).membership.id).toBe(invitee.id);
});

test('an invitee cannot be deactivated', async ({shop}) => {
  const invitee = await inviteUser(shop);

  await expectError(
    requestStaffUpdate(shop, invitee, {status: 'inactive'}),
    409,
    'INVALID_MEMBERSHIP_STATE',
  );
});

test("an active member's email cannot be invited", async ({shop}) => {
  const request = shop.manager.client
    .post('/staff')
    .send({displayName: 'Mai', email: shop.manager.email});

  await expectError(request, 409, 'ALREADY_ON_STAFF');
});

test("inviting a removed manager's email reuses her membership as a technician", async ({
  shop,
}) => {
  const mai = await createMember(shop, 'Mai', {role: 'manager'});
  await removeStaff(shop, mai);

  await addStaff(shop, {email: mai.email});

  expect(await findStaff(shop, mai)).toMatchObject({
    status: 'invited',
    role: 'technician',
  });
});

describe('a technician with no phone', () => {
  test('is active without an account', async ({shop}) => {
    expect(await addStaff(shop)).toMatchObject({
      status: 'active',
      userId: null,
      email: null,
      hasAccount: false,
      inviteCode: null,
    });
  });

  test('needs an email to be invited', async ({shop}) => {
    await expectFieldIssues(requestInviteCode(shop, await addStaff(shop)), {
      email: 'too_small',
    });
  });

  test('keeps her shift while she is invited and when she joins', async ({
    server,
    shop,
  }) => {
    const mai = await addStaff(shop);
    const {body: shift} = await shop.manager.client
      .post(`/staff/${mai.id}/clock-in`)
      .send({fix: FIX_AT_SHOP})
      .expect(200);
    const user = await createUser(server);

    const {body: invite} = await requestInviteCode(shop, mai, {
      email: user.email,
    }).expect(200);
    await requestJoin(user, invite.inviteCode).expect(200);

    expect(invite.status).toBe('active');
    expect((await user.client.get('/today')).body.shifts).toMatchObject([
      {id: shift.id, clockOutAt: null},
    ]);
  });

  test('stays active when her invite is withdrawn', async ({shop}) => {
    const mai = await addStaff(shop);
    await requestInviteCode(shop, mai, {email: createEmail()}).expect(200);

    await requestWithdrawal(shop, mai).expect(204);

    expect(await findStaff(shop, mai)).toEqual(mai);
  });

  test('loses her invite when she is deactivated', async ({server, shop}) => {
    const mai = await addStaff(shop);
    const user = await createUser(server);
    const {body} = await requestInviteCode(shop, mai, {email: user.email});

    await deactivateStaff(shop, mai);

    await expectCodeRefusal(user, body.inviteCode);
  });

  test("cannot be invited with another member's email", async ({shop}) => {
    const request = requestInviteCode(shop, await addStaff(shop), {
      email: shop.manager.email,
    });

    await expectError(request, 409, 'ALREADY_ON_STAFF');
  });

  test('can be invited with the email of a withdrawn invite', async ({
    shop,
  }) => {
    const invitee = await inviteUser(shop);
    await requestWithdrawal(shop, invitee).expect(204);

    await requestInviteCode(shop, await addStaff(shop), {
      email: invitee.email,
    }).expect(200);
  });
});
