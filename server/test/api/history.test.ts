import {expect} from 'vitest';
import {expectRefusal} from '../support/assertions.js';
import {
  addWaitingCustomer,
  assignTurn,
  clockInTechnician,
  clockInTechnicians,
  completeTurn,
  createService,
  createShop,
  getHistoryActions,
  getHistoryEntries,
  requestAdjustment,
  requestMove,
  requestTurnOperation,
  updateShop,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';

test("the history lists today's changes, newest first", async ({
  shop,
  clock,
}) => {
  await addWaitingCustomer(shop);
  clock.set('2027-01-10T08:00:00Z');

  await completeTurn(shop, await clockInTechnician(shop, 'Mai'));

  expect(await getHistoryActions(shop)).toEqual([
    'turn.finished',
    'turn.started',
    'turn.assigned',
    'shift.opened',
  ]);
});

test('a technician reads who assigned whom and who was proposed', async ({
  shop,
  clock,
}) => {
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await assignTurn(shop, linh, {customerLabel: 'Dana'});

  const {body} = await mai.client.get('/history').expect(200);

  expect(body.entries[0]).toMatchObject({
    at: clock.now().toISOString(),
    actor: {membershipId: shop.manager.id, displayName: 'Grace'},
    subject: {membershipId: linh.id, displayName: 'Linh'},
    overriddenMember: {membershipId: mai.id, displayName: 'Mai'},
    change: {serviceName: 'Gel Manicure', customerLabel: 'Dana'},
  });
});

test('a removed technician keeps her name', async ({shop}) => {
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  const turn = await assignTurn(shop, mai);
  await requestTurnOperation(shop, turn, 'reassign', {
    membershipId: linh.id,
  }).expect(200);

  await shop.manager.client.delete(`/staff/${mai.id}`).expect(204);

  const entries = await getHistoryEntries(shop);
  const entry = entries.find(({change}) => change.action === 'turn.reassigned');
  expect(entry.previousMember.displayName).toBe('Mai');
});

test('a correction adds an entry and changes no earlier one', async ({
  shop,
}) => {
  const turn = await completeTurn(shop, await clockInTechnician(shop, 'Mai'));
  const service = await createService(shop, {name: 'Polish', turnWeight: 0.5});
  const entriesBefore = await getHistoryEntries(shop);

  await requestTurnOperation(shop, turn, 'change-service', {
    serviceId: service.id,
  }).expect(200);

  const [entry, ...earlierEntries] = await getHistoryEntries(shop);
  expect(earlierEntries).toEqual(entriesBefore);
  expect(entry.change).toMatchObject({
    previousServiceName: 'Gel Manicure',
    previousCredit: 1,
    serviceName: 'Polish',
    credit: 0.5,
    isFinished: true,
  });
});

test('a move has its positions and an adjustment has its reason', async ({
  shop,
}) => {
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await requestMove(shop, linh, 1).expect(204);
  await requestAdjustment(shop, mai, {amount: -1, reason: 'Redo'}).expect(201);

  const [adjustment, move] = await getHistoryEntries(shop);

  expect(move.change).toMatchObject({fromPosition: 2, toPosition: 1});
  expect(adjustment.change).toMatchObject({amount: -1, reason: 'Redo'});
});

test('private changes and other shops are omitted', async ({shop, server}) => {
  await updateShop(shop, {name: 'Lotus Spa'});
  await shop.manager.client
    .post('/staff')
    .send({email: 'yen@example.com', displayName: 'Yen'})
    .expect(201);
  await clockInTechnician(await createShop(server), 'Zoe');

  expect(await getHistoryActions(shop)).toEqual([]);
});

test.for([
  [1, ['Linh'], true],
  [2, ['Linh', 'Mai'], false],
])(
  'limit %i returns %j with hasMore %s',
  async ([limit, expectedNames, hasMore], {shop}) => {
    await clockInTechnicians(shop, ['Mai', 'Linh']);

    const {body} = await shop.manager.client.get('/history').query({limit});

    expect(body.entries.map(({subject}) => subject.displayName)).toEqual(
      expectedNames,
    );
    expect(body.hasMore).toBe(hasMore);
  },
);

test.for(['0', '5001', 'all'])('limit %s is refused', async (limit, {shop}) => {
  await expectRefusal(
    shop,
    shop.manager.client.get('/history').query({limit}),
    'VALIDATION_FAILED',
  );
});
