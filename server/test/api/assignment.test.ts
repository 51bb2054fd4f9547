import {expect} from 'vitest';
import {
  assignTurn,
  clockInTechnician,
  getBoard,
  getRotationEntry,
  requestAssignment,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';

test('an assignment makes the technician busy', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');

  await assignTurn(shop, mai);

  expect(await getRotationEntry(shop, mai)).toMatchObject({status: 'busy'});
});

test('20 concurrent assignments to one technician create one turn', async ({
  shop,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');

  const responses = await Promise.all(
    Array.from({length: 20}, () => requestAssignment(shop, mai)),
  );

  const statuses = responses.map(response => response.status).sort();
  expect(statuses).toEqual([201, ...Array(19).fill(409)]);
  expect((await getBoard(shop)).activeTurns).toHaveLength(1);
});

test('a replayed Idempotency-Key returns the first turn', async ({shop}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  const first = await requestAssignment(shop, mai).set('Idempotency-Key', 'a');
  const {version} = await getBoard(shop);

  const replay = await requestAssignment(shop, mai).set('Idempotency-Key', 'a');

  expect(replay.body).toEqual(first.body);
  expect((await getBoard(shop)).version).toBe(version);
});
