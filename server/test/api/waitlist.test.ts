import {expect} from 'vitest';
import {expectRefusal} from '../support/assertions.js';
import {
  addWaitingCustomer,
  assignTurn,
  clockInTechnician,
  clockInTechnicians,
  createMember,
  createService,
  createShop,
  getBoard,
  getHistoryEntries,
  requestWaitlistEntry,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';

function requestEntryUpdate(shop, entry, values) {
  return shop.manager.client.patch(`/waitlist/${entry.id}`).send(values);
}

function requestEntryRemoval(shop, entry) {
  return shop.manager.client.delete(`/waitlist/${entry.id}`);
}

function requestEntryAssignment(shop, entry, technician) {
  return shop.manager.client
    .post(`/waitlist/${entry.id}/assign`)
    .send({membershipId: technician.id});
}

test('a replayed Idempotency-Key adds one entry', async ({shop}) => {
  await requestWaitlistEntry(shop).set('Idempotency-Key', 'a').expect(201);
  await requestWaitlistEntry(shop).set('Idempotency-Key', 'a').expect(201);

  expect((await getBoard(shop)).waitlist).toHaveLength(1);
});

test('the 51st entry is refused', async ({shop}) => {
  for (let index = 0; index < 50; index++) {
    await addWaitingCustomer(shop);
  }

  await expectRefusal(
    shop,
    requestWaitlistEntry(shop),
    'WAITLIST_LIMIT_REACHED',
  );
});

test('an entry cannot be added for an archived service', async ({shop}) => {
  const {id: serviceId} = await createService(shop, {archived: true});

  await expectRefusal(
    shop,
    requestWaitlistEntry(shop, {serviceId}),
    'SERVICE_ARCHIVED',
  );
});

test("an edit keeps the entry's position and its other fields", async ({
  shop,
}) => {
  const entry = await addWaitingCustomer(shop, {customerLabel: 'Priya'});
  await addWaitingCustomer(shop, {customerLabel: 'Sam'});

  await requestEntryUpdate(shop, entry, {note: 'Almond'}).expect(200);

  expect((await getBoard(shop)).waitlist).toMatchObject([
    {customerLabel: 'Priya', note: 'Almond'},
    {customerLabel: 'Sam'},
  ]);
});

test('an edit with the stored values changes nothing', async ({shop}) => {
  const entry = await addWaitingCustomer(shop, {note: 'Almond'});
  const board = await getBoard(shop);

  await requestEntryUpdate(shop, entry, {note: 'Almond'}).expect(200);

  expect(await getBoard(shop)).toEqual(board);
});

test('clearing the requested technician makes the entry a walk-in', async ({
  shop,
}) => {
  const entry = await addWaitingCustomer(shop, {
    requestedMembershipId: shop.manager.id,
  });

  const {body} = await requestEntryUpdate(shop, entry, {
    requestedMembershipId: null,
  }).expect(200);

  expect([entry.source, body.source]).toEqual(['customer_request', 'walk_in']);
});

test('removing an entry twice succeeds', async ({shop}) => {
  const entry = await addWaitingCustomer(shop);

  await requestEntryRemoval(shop, entry).expect(204);
  await requestEntryRemoval(shop, entry).expect(204);

  expect((await getBoard(shop)).waitlist).toEqual([]);
});

test("an entry expires at the shop's midnight", async ({shop, clock}) => {
  const entry = await addWaitingCustomer(shop);
  clock.set('2027-01-10T08:00:00Z');
  const mai = await clockInTechnician(shop, 'Mai');

  expect((await getBoard(shop)).waitlist).toEqual([]);
  await expectRefusal(
    shop,
    requestEntryAssignment(shop, entry, mai),
    'WAITLIST_ENTRY_CLOSED',
  );
});

test('an assignment turns the entry into a turn', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  const values = {customerLabel: 'Priya', note: 'Almond'};
  const entry = await addWaitingCustomer(shop, values);

  await requestEntryAssignment(shop, entry, mai).expect(201);

  expect(await getBoard(shop)).toMatchObject({
    waitlist: [],
    activeTurns: [{...values, membershipId: mai.id}],
  });
});

test('a customer whose service was archived during her wait can be assigned', async ({
  shop,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  const entry = await addWaitingCustomer(shop);
  await shop.manager.client
    .patch(`/services/${shop.service.id}`)
    .send({archived: true})
    .expect(200);

  await requestEntryAssignment(shop, entry, mai).expect(201);
});

test('two managers who assign one customer to different technicians create one turn', async ({
  shop,
}) => {
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  const manager = await createMember(shop, 'Owen', {role: 'manager'});
  const entry = await addWaitingCustomer(shop);

  const responses = await Promise.all([
    requestEntryAssignment(shop, entry, mai),
    requestEntryAssignment({...shop, manager}, entry, linh),
  ]);

  expect(responses.map(({body}) => body.code).sort()).toEqual([
    'WAITLIST_ENTRY_CLOSED',
    undefined,
  ]);
  expect((await getBoard(shop)).activeTurns).toHaveLength(1);
});

test('an assigned entry cannot be edited or removed', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  const entry = await addWaitingCustomer(shop);
  await requestEntryAssignment(shop, entry, mai).expect(201);

  await expectRefusal(
    shop,
    requestEntryUpdate(shop, entry, {note: 'a'}),
    'WAITLIST_ENTRY_CLOSED',
  );
  await expectRefusal(
    shop,
    requestEntryRemoval(shop, entry),
    'WAITLIST_ENTRY_CLOSED',
  );
});

test('a customer stays on the waitlist if the technician is busy', async ({
  shop,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  const entry = await addWaitingCustomer(shop);
  await assignTurn(shop, mai);

  await expectRefusal(
    shop,
    requestEntryAssignment(shop, entry, mai),
    'TECHNICIAN_UNAVAILABLE',
  );
});

test("another shop's entry is not found", async ({shop, server}) => {
  const entry = await addWaitingCustomer(shop);

  await expectRefusal(
    shop,
    requestEntryRemoval(await createShop(server), entry),
    'NOT_FOUND',
  );
});

test.for([
  ['walk_in', 'Linh', 'customer_request', undefined],
  ['walk_in', 'Mai', 'walk_in', undefined],
  ['walk_in', 'Hana', 'walk_in', 'Linh'],
  ['appointment', 'Linh', 'appointment', undefined],
  ['appointment', 'Hana', 'appointment', 'Linh'],
])(
  'source %s with a request for Linh, assigned to %s, becomes %s and overrides %s',
  async ([source, name, expectedSource, expectedOverriddenName], {shop}) => {
    const technicians = await clockInTechnicians(shop, ['Mai', 'Linh', 'Hana']);
    const entry = await addWaitingCustomer(shop, {
      source,
      requestedMembershipId: technicians[1].id,
    });
    const technician = technicians.find(
      ({displayName}) => displayName === name,
    );

    const {body} = await requestEntryAssignment(shop, entry, technician);

    const [{overriddenMember}] = await getHistoryEntries(shop);
    expect(body.source).toBe(expectedSource);
    expect(overriddenMember?.displayName).toBe(expectedOverriddenName);
  },
);

test("following the second entry's proposal is not an override", async ({
  shop,
}) => {
  const [, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await addWaitingCustomer(shop);
  const entry = await addWaitingCustomer(shop);

  await requestEntryAssignment(shop, entry, linh).expect(201);

  const [{overriddenMember}] = await getHistoryEntries(shop);
  expect(overriddenMember).toBeNull();
});
