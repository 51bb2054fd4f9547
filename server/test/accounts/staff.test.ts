import {describe, expect} from 'vitest';
import {
  addStaff,
  createEmail,
  getAccount,
  registerShop,
  removeStaff,
  requestStaffUpdate,
  signIn,
} from '../support/accounts.js';
import {expectError, expectFieldIssues} from '../support/assertions.js';
import {
  clockInTechnician,
  clockInTechnicians,
  createMember,
  getBoard,
  getHistoryActions,
  getRotationNames,
} from '../support/builders.js';
import {getConcurrentStatuses} from '../support/concurrency.js';
import {test} from '../support/fixtures.js';
import {openLiveClient} from '../support/liveClient.js';

test('the staff list is ordered by name and omits removed members', async ({
  shop,
}) => {
  await addStaff(shop, {displayName: 'mai', email: createEmail()});
  await createMember(shop, 'Ánh', {status: 'inactive'});
  await removeStaff(shop, await createMember(shop, 'Linh'));

  const {body} = await shop.manager.client.get('/staff').expect(200);

  expect(body.map(member => member.displayName)).toEqual([
    'Ánh',
    'Grace',
    'mai',
  ]);
});

test('a name is trimmed and normalized to NFC', async ({shop}) => {
  const {displayName} = await addStaff(shop, {
    displayName: ' Nguyễn Thị '.normalize('NFD'),
  });

  expect(displayName).toBe('Nguyễn Thị'.normalize('NFC'));
});

test.for([
  ['only spaces', '   ', 'too_small'],
  ['41 characters', 'a'.repeat(41), 'too_big'],
  ['a NUL byte', 'Mai\0', 'invalid'],
  ['a lone surrogate', 'Mai\ud83d', 'invalid'],
])('a name with %s is refused', async ([, displayName, issue], {shop}) => {
  await expectFieldIssues(
    shop.manager.client.post('/staff').send({displayName}),
    {displayName: issue},
  );
});

test('a shop has at most 200 memberships', async ({shop, context, clock}) => {
  const row = {
    shopId: shop.id,
    displayName: 'Mai',
    role: 'technician',
    status: 'active',
    createdAt: clock.now(),
  };
  await context.db
    .insertInto('memberships')
    .values(Array(198).fill(row))
    .execute();
  await addStaff(shop);

  await expectError(
    shop.manager.client.post('/staff').send({displayName: 'Linh'}),
    409,
    'STAFF_LIMIT_REACHED',
  );
});

test('a new name appears on the board', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');

  await requestStaffUpdate(shop, mai, {displayName: 'Mai T.'}).expect(200);

  expect(await getRotationNames(shop)).toEqual(['Mai T.']);
});

test("a new role applies to the member's current session", async ({shop}) => {
  const mai = await createMember(shop, 'Mai');

  await requestStaffUpdate(shop, mai, {role: 'manager'}).expect(200);

  await mai.client.get('/staff').expect(200);
});

test("a new role is announced on the member's socket", async ({
  server,
  shop,
}) => {
  const mai = await createMember(shop, 'Mai');
  const liveClient = await openLiveClient(server, mai);

  await requestStaffUpdate(shop, mai, {role: 'manager'}).expect(200);

  expect(await liveClient.waitForMessage('account.changed')).toBeDefined();
});

test('an update that changes nothing keeps the board version', async ({
  shop,
}) => {
  const {version} = await getBoard(shop);

  await requestStaffUpdate(shop, shop.manager, {
    displayName: 'Grace',
    excludedServiceIds: [],
  }).expect(200);

  expect((await getBoard(shop)).version).toBe(version);
});

describe('skills', () => {
  test('an excluded service is not proposed to the technician', async ({
    shop,
  }) => {
    const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);

    await requestStaffUpdate(shop, mai, {
      excludedServiceIds: [shop.service.id],
    }).expect(200);

    expect((await getBoard(shop)).services[0].proposedMembershipId).toBe(
      linh.id,
    );
  });

  test('a change appears in the history', async ({shop}) => {
    await requestStaffUpdate(shop, shop.manager, {
      excludedServiceIds: [shop.service.id],
    }).expect(200);

    expect(await getHistoryActions(shop)).toEqual(['skills.updated']);
  });
});

describe('the last manager', () => {
  function requestOwnDemotion(shop) {
    return requestStaffUpdate(shop, shop.manager, {role: 'technician'});
  }

  test.for([{status: 'inactive'}, {role: 'technician'}])(
    'cannot be updated with %j',
    async (patch, {shop}) => {
      await expectError(
        requestStaffUpdate(shop, shop.manager, patch),
        409,
        'LAST_MANAGER',
      );
    },
  );

  test('cannot be removed while the shop has staff', async ({shop}) => {
    await createMember(shop, 'Mai');

    await expectError(
      shop.manager.client.delete(`/staff/${shop.manager.id}`),
      409,
      'LAST_MANAGER',
    );
  });

  test('can leave a shop that has no other member', async ({server}) => {
    const shop = await registerShop(server);

    await removeStaff(shop, shop.manager);

    expect(
      (await getAccount(await signIn(server, shop.manager))).shop,
    ).toBeNull();
  });

  test.for([{userId: null}, {status: 'inactive'}])(
    'is not replaced by a manager with %j',
    async (values, {shop}) => {
      await createMember(shop, 'Mai', {role: 'manager', ...values});

      await expectError(requestOwnDemotion(shop), 409, 'LAST_MANAGER');
    },
  );

  test('can be demoted after another manager is appointed', async ({shop}) => {
    await createMember(shop, 'Mai', {role: 'manager'});

    await requestOwnDemotion(shop).expect(200);
  });

  test('remains when two managers demote themselves concurrently', async ({
    shop,
  }) => {
    const managers = [
      shop.manager,
      await createMember(shop, 'Mai', {role: 'manager'}),
    ];

    const statuses = await getConcurrentStatuses(2, index =>
      requestOwnDemotion({manager: managers[index]}),
    );

    expect(statuses).toEqual([200, 409]);
  });
});

test('a repeated Idempotency-Key adds a technician with no phone once', async ({
  shop,
}) => {
  const addTechnician = () =>
    shop.manager.client
      .post('/staff')
      .set('Idempotency-Key', 'form-1')
      .send({displayName: 'Bich'})
      .expect(201);

  const [first, second] = await Promise.all([addTechnician(), addTechnician()]);

  expect(second.body).toEqual(first.body);
  expect((await shop.manager.client.get('/staff')).body).toHaveLength(2);
});
