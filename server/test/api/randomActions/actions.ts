import fc from 'fast-check';
import {
  FIX_AT_SHOP,
  requestAdjustment,
  requestAssignment,
  requestMove,
  requestTurnOperation,
} from '../../support/builders.js';

const UNKNOWN_ENTITY = {id: '00000000-0000-4000-8000-000000000000'};

function selectItem(items, index) {
  return items[index % items.length] ?? UNKNOWN_ENTITY;
}

/** Resolves the generated indexes against the current board, so most actions are valid. */
export function resolveTargets({technicians, services}, board, action) {
  const finishedTurns = [...board.rotation, ...board.offDuty].flatMap(
    record => record.finishedTurns,
  );
  const {activeTurns} = board;
  return {
    ...action,
    technician: selectItem(technicians, action.technicianIndex),
    technicianOnBreak: selectItem(
      board.rotation
        .filter(entry => entry.openBreak)
        .map(entry => ({id: entry.membershipId})),
      action.itemIndex,
    ),
    service: selectItem(services, action.serviceIndex),
    entry: selectItem(board.waitlist, action.itemIndex),
    activeTurn: selectItem(activeTurns, action.itemIndex),
    startedTurn: selectItem(
      activeTurns.filter(turn => turn.startedAt),
      action.itemIndex,
    ),
    finishedTurn: selectItem(finishedTurns, action.itemIndex),
    turn: selectItem([...activeTurns, ...finishedTurns], action.itemIndex),
  };
}

/** Each function returns the pending request of one action. */
export const REQUEST_BUILDERS = {
  clockIn: (shop, {technician}) =>
    technician.client.post('/shifts/clock-in').send(FIX_AT_SHOP),
  clockOut: (shop, {technician}) => technician.client.post('/shifts/clock-out'),
  startBreak: (shop, {technician}) => technician.client.post('/breaks/start'),
  endBreak: (shop, {technicianOnBreak}) =>
    shop.manager.client.post(`/staff/${technicianOnBreak.id}/breaks/end`),
  assign: (shop, {technician, service, source}) =>
    requestAssignment(shop, technician, {serviceId: service.id, source}),
  start: (shop, {activeTurn}) =>
    requestTurnOperation(shop, activeTurn, 'start'),
  finish: (shop, {startedTurn}) =>
    requestTurnOperation(shop, startedTurn, 'finish'),
  cancel: (shop, {turn}) => requestTurnOperation(shop, turn, 'cancel'),
  reopen: (shop, {finishedTurn}) =>
    requestTurnOperation(shop, finishedTurn, 'reopen'),
  reassignActive: (shop, {activeTurn, technician}) =>
    requestTurnOperation(shop, activeTurn, 'reassign', {
      membershipId: technician.id,
    }),
  reassignFinished: (shop, {finishedTurn, technician}) =>
    requestTurnOperation(shop, finishedTurn, 'reassign', {
      membershipId: technician.id,
    }),
  changeActiveService: (shop, {activeTurn, service}) =>
    requestTurnOperation(shop, activeTurn, 'change-service', {
      serviceId: service.id,
    }),
  changeFinishedService: (shop, {finishedTurn, service}) =>
    requestTurnOperation(shop, finishedTurn, 'change-service', {
      serviceId: service.id,
    }),
  move: (shop, {technician, itemIndex}) =>
    requestMove(shop, technician, (itemIndex % 3) + 1),
  adjust: (shop, {technician, amount}) =>
    requestAdjustment(shop, technician, {amount}),
  addEntry: (shop, {service, source}) =>
    shop.manager.client.post('/waitlist').send({serviceId: service.id, source}),
  updateEntry: (shop, {entry, technician}) =>
    shop.manager.client
      .patch(`/waitlist/${entry.id}`)
      .send({requestedMembershipId: technician.id}),
  removeEntry: (shop, {entry}) =>
    shop.manager.client.delete(`/waitlist/${entry.id}`),
  assignEntry: (shop, {entry, technician}) =>
    shop.manager.client
      .post(`/waitlist/${entry.id}/assign`)
      .send({membershipId: technician.id}),
};

/** Without noBias, the indexes cluster at their bounds and select the same few targets. */
export const actionArbitrary = fc.noBias(
  fc.record({
    name: fc.oneof(
      {weight: 3, arbitrary: fc.constantFrom(...Object.keys(REQUEST_BUILDERS))},
      {
        weight: 1,
        arbitrary: fc.constantFrom('assign', 'start', 'finish', 'clockIn'),
      },
    ),
    technicianIndex: fc.nat(19),
    serviceIndex: fc.nat(19),
    itemIndex: fc.nat(19),
    source: fc.constantFrom('walk_in', 'customer_request', 'appointment'),
    amount: fc.constantFrom(-1, 0, 0.5, 1.5),
    elapsedMin: fc.nat(10),
  }),
);

export const rulesArbitrary = fc.record({
  requestCountsAsTurn: fc.boolean(),
  appointmentCountsAsTurn: fc.boolean(),
  lateArrivalPolicy: fc.constantFrom('start_at_zero', 'start_at_minimum'),
  maxConcurrentAutoBreaks: fc.constantFrom(null, 1),
  breakAfterMin: fc.constantFrom(60, 300),
  breakLengthMin: fc.constant(10),
});
