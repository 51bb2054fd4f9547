import {
  buildBoard,
  buildEntry,
  buildManagerAccount,
  getInstant,
} from '../support/builders';
import {press, renderApp} from '../support/renderApp';

export const KIM = {membershipId: 'kim', displayName: 'Kim Pham', position: 2};

export function buildCustomer(values = {}) {
  return {
    id: 'priya',
    serviceId: 'gel',
    requestedMembershipId: null,
    customerLabel: 'Priya',
    note: '',
    source: 'walk_in',
    createdAt: getInstant(-4),
    proposedMembershipId: 'mai',
    expectedStartAt: getInstant(0),
    ...values,
  };
}

export function buildFinishedTurn(values = {}) {
  return {
    id: 'finished',
    serviceId: 'gel',
    customerLabel: 'Nora',
    source: 'walk_in',
    credit: 1,
    startedAt: getInstant(-50),
    endedAt: getInstant(-5),
    ...values,
  };
}

export const ONE_TURN = {turnCredit: 1, finishedTurns: [buildFinishedTurn()]};

/** Starts the manager's app on a board where Mai and Kim are available. */
export function renderDesk(boardValues = {}, options = {}) {
  return renderApp({
    account: buildManagerAccount(),
    board: buildBoard({
      rotation: [buildEntry(), buildEntry(KIM)],
      ...boardValues,
    }),
    ...options,
  });
}

export async function openTurnSheet(boardValues, options?) {
  const app = await renderDesk(boardValues, options);
  await press('Turn sheet');
  return app;
}
