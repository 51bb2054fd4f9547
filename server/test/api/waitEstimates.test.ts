import {expect} from 'vitest';
import {
  addWaitingCustomer,
  clockInTechnician,
  clockInTechnicians,
  completeTurn,
  getBoard,
  startTurn,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';

/** Returns each entry's proposed technician and its wait in minutes. */
async function getEstimates(shop) {
  const {waitlist, rotation, serverTime} = await getBoard(shop);
  return waitlist.map(({proposedMembershipId, expectedStartAt}) => [
    rotation.find(entry => entry.membershipId === proposedMembershipId)
      ?.displayName ?? null,
    expectedStartAt &&
      (Date.parse(expectedStartAt) - Date.parse(serverTime)) / 60_000,
  ]);
}

test('the proposals of several customers follow the rotation', async ({
  shop,
}) => {
  const [mai] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await completeTurn(shop, mai);
  await addWaitingCustomer(shop);
  await addWaitingCustomer(shop);
  await addWaitingCustomer(shop);

  expect(await getEstimates(shop)).toEqual([
    ['Linh', 0],
    ['Mai', 0],
    [null, 45],
  ]);
});

test('a later request does not take a walk-in from the next technician', async ({
  shop,
}) => {
  const [mai] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await addWaitingCustomer(shop);
  await addWaitingCustomer(shop, {requestedMembershipId: mai.id});

  expect(await getEstimates(shop)).toEqual([
    ['Mai', 0],
    [null, 45],
  ]);
});

test('a request for a busy technician does not delay a later walk-in', async ({
  shop,
  clock,
}) => {
  const [mai] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await startTurn(shop, mai);
  clock.advanceMinutes(20);
  await addWaitingCustomer(shop, {requestedMembershipId: mai.id});
  await addWaitingCustomer(shop);

  expect(await getEstimates(shop)).toEqual([
    [null, 25],
    ['Linh', 0],
  ]);
});

test('an available technician precedes one whose turn overruns', async ({
  shop,
  clock,
}) => {
  const [mai] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await startTurn(shop, mai);
  clock.advanceMinutes(60);
  await addWaitingCustomer(shop);
  await addWaitingCustomer(shop);

  expect(await getEstimates(shop)).toEqual([
    ['Linh', 0],
    [null, 0],
  ]);
});

test('an available technician precedes one whose expired break is still open', async ({
  shop,
  clock,
}) => {
  const [mai] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await mai.client.post('/breaks/start').expect(200);
  await addWaitingCustomer(shop);
  clock.advanceMinutes(31);

  expect(await getEstimates(shop)).toEqual([['Linh', 0]]);
});

test('a customer waits for the end of a break', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  await mai.client.post('/breaks/start').expect(200);
  await addWaitingCustomer(shop);

  expect(await getEstimates(shop)).toEqual([[null, 30]]);
});

test('there is no estimate if no clocked-in technician does the service', async ({
  shop,
}) => {
  await clockInTechnician(shop, 'Mai', {excludedServiceIds: [shop.service.id]});
  await addWaitingCustomer(shop);

  expect(await getEstimates(shop)).toEqual([[null, null]]);
});
