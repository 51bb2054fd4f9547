import {describe, expect} from 'vitest';
import {expectRefusal} from '../support/assertions.js';
import {
  assignTurn,
  clockInTechnician,
  clockInTechnicians,
  completeTurn,
  getBoard,
  getRotationEntry,
  getRotationNames,
  requestMove,
  requestTurnOperation,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';

/** Results in the order Hana, Mai, Linh. */
async function moveHanaToFront(shop) {
  const [mai, linh, hana] = await clockInTechnicians(shop, [
    'Mai',
    'Linh',
    'Hana',
  ]);
  await requestMove(shop, hana, 1).expect(204);
  return {mai, linh, hana};
}

test('a move is the reason only where it contradicts the rules', async ({
  shop,
}) => {
  const {linh} = await moveHanaToFront(shop);

  expect(await getRotationNames(shop)).toEqual(['Hana', 'Mai', 'Linh']);
  expect((await getRotationEntry(shop, linh)).ahead).toEqual([
    {reason: 'moved_by_manager', positions: [1]},
    {reason: 'clocked_in_earlier', positions: [2]},
  ]);
});

test('any finished turn clears the manual order', async ({shop}) => {
  const {mai} = await moveHanaToFront(shop);

  await completeTurn(shop, mai);

  expect(await getRotationNames(shop)).toEqual(['Linh', 'Hana', 'Mai']);
});

describe('undoing a finish', () => {
  test('restores the manual order that the finish cleared', async ({shop}) => {
    const {mai} = await moveHanaToFront(shop);
    const turn = await completeTurn(shop, mai);

    await requestTurnOperation(shop, turn, 'reopen').expect(200);

    expect(await getRotationNames(shop)).toEqual(['Hana', 'Linh', 'Mai']);
  });

  test('keeps a later manual order', async ({shop}) => {
    const {mai, linh} = await moveHanaToFront(shop);
    const turn = await completeTurn(shop, mai);
    await requestMove(shop, linh, 3).expect(204);
    await requestMove(shop, linh, 1).expect(204);

    await requestTurnOperation(shop, turn, 'reopen').expect(200);

    expect(await getRotationNames(shop)).toEqual(['Linh', 'Hana', 'Mai']);
  });

  test('restores no manual order after another finish', async ({shop}) => {
    const {mai, hana} = await moveHanaToFront(shop);
    const turn = await completeTurn(shop, mai);
    await completeTurn(shop, hana);

    await requestTurnOperation(shop, turn, 'reopen').expect(200);

    expect(await getRotationNames(shop)).toEqual(['Linh', 'Hana', 'Mai']);
  });
});

test('midnight clears the manual order', async ({shop, clock}) => {
  await moveHanaToFront(shop);

  clock.set('2027-01-10T08:00:00Z');

  expect(await getRotationNames(shop)).toEqual(['Mai', 'Linh', 'Hana']);
});

test('a cancellation keeps the manual order', async ({shop}) => {
  const {hana} = await moveHanaToFront(shop);

  await requestTurnOperation(
    shop,
    await assignTurn(shop, hana),
    'cancel',
  ).expect(200);

  expect(await getRotationNames(shop)).toEqual(['Hana', 'Mai', 'Linh']);
});

test('a moved technician returns to her position after a break', async ({
  shop,
}) => {
  const {hana} = await moveHanaToFront(shop);

  await hana.client.post('/breaks/start').expect(200);
  expect((await getRotationEntry(shop, hana)).returnPosition).toBe(1);
  await hana.client.post('/breaks/end').expect(200);

  expect(await getRotationNames(shop)).toEqual(['Hana', 'Mai', 'Linh']);
});

test('a technician who is not in the manual order follows it', async ({
  shop,
}) => {
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await completeTurn(shop, mai);
  await completeTurn(shop, linh);
  await requestMove(shop, linh, 1).expect(204);

  await clockInTechnician(shop, 'Kim');

  expect(await getRotationNames(shop)).toEqual(['Linh', 'Mai', 'Kim']);
});

test('a targetPosition past the available technicians means the last of them', async ({
  shop,
}) => {
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh', 'Hana']);
  await assignTurn(shop, linh);

  await requestMove(shop, mai, 99).expect(204);

  expect(await getRotationNames(shop)).toEqual(['Hana', 'Mai', 'Linh']);
});

test('a move to the current position changes nothing', async ({shop}) => {
  const [mai] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  const board = await getBoard(shop);

  await requestMove(shop, mai, 1).expect(204);

  expect(await getBoard(shop)).toEqual(board);
});

test('a busy technician cannot be moved', async ({shop}) => {
  const [mai] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  await assignTurn(shop, mai);

  await expectRefusal(
    shop,
    requestMove(shop, mai, 1),
    'TECHNICIAN_UNAVAILABLE',
  );
});

test.for([0, 1.5, '1'])(
  'targetPosition %j is refused',
  async (targetPosition, {shop}) => {
    const mai = await clockInTechnician(shop, 'Mai');

    await expectRefusal(
      shop,
      requestMove(shop, mai, targetPosition),
      'VALIDATION_FAILED',
    );
  },
);
