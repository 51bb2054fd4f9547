import {expect} from 'vitest';
import {applyDeadline} from '../../../src/services/deadlines.js';
import {
  addWaitingCustomer,
  assignTurn,
  FIX_AT_SHOP,
  getBoard,
} from '../../support/builders.js';

function formatEntry({displayName, turnCredit, status}) {
  return `${displayName}=${turnCredit}${status === 'available' ? '' : `:${status}`}`;
}

/** Returns the script's commands. `technicians` and `services` are keyed by the names that it uses. */
export function createCommands(shop, technicians, services) {
  const desk = shop.manager.client;
  const turnsByCustomer = new Map();
  const entryIdsByCustomer = new Map();

  async function postAsDesk(path, body?) {
    const response = await desk.post(path).send(body);
    expect(response.ok, response.text).toBe(true);
    return response.body;
  }

  /** The desk acts for a technician who has no phone. */
  function postAsTechnician(turn, operation) {
    const technician = Object.values(technicians).find(
      ({id}) => id === turn.membershipId,
    );
    return (technician.client ?? desk)
      .post(`/turns/${turn.id}/${operation}`)
      .expect(200);
  }

  function startTurn(customer, turn) {
    turnsByCustomer.set(customer, turn);
    return postAsTechnician(turn, 'start');
  }

  async function assignCustomer(customer, service, name, source?) {
    const values = {
      serviceId: services[service].id,
      customerLabel: customer,
      source,
    };
    await startTurn(
      customer,
      await assignTurn(shop, technicians[name], values),
    );
  }

  async function correctTurn(customer, operation, body?) {
    const {id} = turnsByCustomer.get(customer);
    turnsByCustomer.set(
      customer,
      await postAsDesk(`/turns/${id}/${operation}`, body),
    );
  }

  const getStaffPath = name => `/staff/${technicians[name].id}`;
  const getEntryPath = customer =>
    `/waitlist/${entryIdsByCustomer.get(customer)}`;

  return {
    'clock-in': name =>
      technicians[name].client
        ? technicians[name].client
            .post('/shifts/clock-in')
            .send(FIX_AT_SHOP)
            .expect(200)
        : postAsDesk(`${getStaffPath(name)}/clock-in`, {fix: FIX_AT_SHOP}),
    'clock-out': name => postAsDesk(`${getStaffPath(name)}/clock-out`),
    'start-break': name => postAsDesk(`${getStaffPath(name)}/breaks/start`),
    'end-break': name => postAsDesk(`${getStaffPath(name)}/breaks/end`),
    'apply-deadlines': () => applyDeadline(shop.server.context, shop.id),
    assign: assignCustomer,
    'assign-next': async (customer, service, name) => {
      const board = await getBoard(shop);
      const {proposedMembershipId} = board.services.find(
        ({id}) => id === services[service].id,
      );
      expect(proposedMembershipId).toBe(technicians[name].id);
      await assignCustomer(customer, service, name);
    },
    finish: customer =>
      postAsTechnician(turnsByCustomer.get(customer), 'finish'),
    cancel: customer => correctTurn(customer, 'cancel'),
    reopen: customer => correctTurn(customer, 'reopen'),
    reassign: (customer, name) =>
      correctTurn(customer, 'reassign', {membershipId: technicians[name].id}),
    'change-service': (customer, service) =>
      correctTurn(customer, 'change-service', {
        serviceId: services[service].id,
      }),
    adjust: (name, amount) =>
      postAsDesk(`${getStaffPath(name)}/adjustments`, {
        amount: Number(amount),
        reason: 'Agreed with the team',
      }),
    move: (name, position) =>
      postAsDesk('/rotation/move', {
        membershipId: technicians[name].id,
        targetPosition: Number(position),
      }),
    'add-waiting': async (customer, service, requestedName?) => {
      const {id} = await addWaitingCustomer(shop, {
        serviceId: services[service].id,
        customerLabel: customer,
        requestedMembershipId: technicians[requestedName]?.id,
      });
      entryIdsByCustomer.set(customer, id);
    },
    'edit-waiting': (customer, service) =>
      desk
        .patch(getEntryPath(customer))
        .send({serviceId: services[service].id})
        .expect(200),
    'remove-waiting': customer =>
      desk.delete(getEntryPath(customer)).expect(204),
    'assign-waiting': async (customer, name) => {
      const membershipId = technicians[name].id;
      const {waitlist} = await getBoard(shop);
      const entry = waitlist.find(
        ({customerLabel}) => customerLabel === customer,
      );
      expect(entry.proposedMembershipId).toBe(membershipId);
      await startTurn(
        customer,
        await postAsDesk(`${getEntryPath(customer)}/assign`, {membershipId}),
      );
    },
    expect: async (...expectedEntries) => {
      const {rotation} = await getBoard(shop);
      expect(rotation.map(formatEntry)).toEqual(expectedEntries);
    },
  };
}
