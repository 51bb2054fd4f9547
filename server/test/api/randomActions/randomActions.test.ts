import fc from 'fast-check';
import {expect} from 'vitest';
import {applyDeadline} from '../../../src/services/deadlines.js';
import {
  clockInTechnicians,
  completeTurn,
  createMember,
  createService,
  createShop,
  getBoard,
  getHistoryEntries,
} from '../../support/builders.js';
import {START_TIME, test} from '../../support/fixtures.js';
import {
  actionArbitrary,
  REQUEST_BUILDERS,
  resolveTargets,
  rulesArbitrary,
} from './actions.js';

const STATUS_ORDER = ['available', 'busy', 'on_break'];

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the change in a member's credit that a reader of the history derives from one entry. */
function getCreditDelta({change, subject}, membershipId) {
  if (change.isFinished && change.previousMembershipId === membershipId) {
    return -change.credit;
  }
  if (subject?.membershipId !== membershipId) {
    return 0;
  }
  switch (change.action) {
    case 'turn.finished':
      return change.credit;
    case 'turn.reopened':
      return -change.credit;
    case 'turn.reassigned':
    case 'turn.service_changed':
      return change.isFinished
        ? change.credit - (change.previousCredit ?? 0)
        : 0;
    default:
      return change.amount ?? 0;
  }
}

function expectValidPositions({rotation}) {
  const groups = rotation.map(({status}) => STATUS_ORDER.indexOf(status));
  expect(groups).toEqual(groups.toSorted());
  expect(rotation.map(({position}) => position)).toEqual(
    rotation.map((_, index) => index + 1),
  );
}

function expectOneActiveTurnPerBusyTechnician({rotation}, storedTurns) {
  const busyEntries = rotation.filter(({status}) => status === 'busy');
  const activeTurns = storedTurns.filter(({status}) =>
    ['assigned', 'in_progress'].includes(status),
  );
  expect(activeTurns.map(turn => turn.membershipId).sort()).toEqual(
    busyEntries.map(entry => entry.membershipId).sort(),
  );
}

function expectConsistentTotals(record, storedTurns, historyEntries) {
  const {membershipId, turnsToday, turnCredit, finishedTurns, adjustments} =
    record;
  const doneTurns = storedTurns.filter(
    turn => turn.membershipId === membershipId && turn.status === 'done',
  );
  expect(turnsToday).toBe(doneTurns.length);
  expect(turnCredit).toBe(
    sumValues([
      ...finishedTurns.map(turn => turn.credit),
      ...adjustments.map(({amount}) => amount),
    ]),
  );
  expect(turnCredit).toBe(
    sumValues(historyEntries.map(entry => getCreditDelta(entry, membershipId))),
  );
}

async function expectInvariants(shop, board) {
  const historyEntries = await getHistoryEntries(shop);
  const storedTurns = await shop.server.context.db
    .selectFrom('turns')
    .select(['membershipId', 'status'])
    .where('shopId', '=', shop.id)
    .execute();
  expectValidPositions(board);
  expectOneActiveTurnPerBusyTechnician(board, storedTurns);
  for (const record of [...board.rotation, ...board.offDuty]) {
    expectConsistentTotals(record, storedTurns, historyEntries);
  }
}

/** Three technicians have finished one turn each; two can arrive late. */
async function createSalon(server, rules) {
  const shop = await createShop(server, rules);
  const technicians = [
    ...(await clockInTechnicians(shop, ['Mai', 'Linh', 'Hana'])),
    await createMember(shop, 'Kim'),
    await createMember(shop, 'Rosa'),
  ];
  for (const technician of technicians.slice(0, 3)) {
    await completeTurn(shop, technician);
  }
  const services = [shop.service];
  for (const turnWeight of [0, 0.5, 2]) {
    services.push(await createService(shop, {turnWeight}));
  }
  return {shop, technicians, services};
}

/** Returns whether the action changed the board. */
async function runAction(salon, action) {
  const {shop} = salon;
  const {context} = shop.server;
  context.clock.advanceMinutes(action.elapsedMin);
  await applyDeadline(context, shop.id);
  const boardBefore = await getBoard(shop);

  const response = await REQUEST_BUILDERS[action.name](
    shop,
    resolveTargets(salon, boardBefore, action),
  );

  const board = await getBoard(shop);
  expect(response.status).toBeLessThan(500);
  if (!response.ok) {
    expect(board).toEqual(boardBefore);
  }
  await expectInvariants(shop, board);
  return board.version > boardBefore.version;
}

test('random actions keep the rotation, the turn sheet and the history consistent', async ({
  server,
  clock,
}) => {
  const effectiveActionNames = new Set();
  const actionsArbitrary = fc.array(actionArbitrary, {
    minLength: 60,
    maxLength: 60,
  });

  await fc.assert(
    fc.asyncProperty(
      rulesArbitrary,
      actionsArbitrary,
      async (rules, actions) => {
        clock.set(START_TIME);
        const salon = await createSalon(server, rules);
        for (const action of actions) {
          if (await runAction(salon, action)) {
            effectiveActionNames.add(action.name);
          }
        }
      },
    ),
    // Shrinking replays the actions many times and would exceed the test timeout.
    {seed: 20270109, numRuns: 5, endOnFailure: true},
  );

  expect(effectiveActionNames).toEqual(new Set(Object.keys(REQUEST_BUILDERS)));
});
