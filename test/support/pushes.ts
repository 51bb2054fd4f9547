export const ASSIGNED_PAYLOAD = {
  type: 'turn.assigned',
  turnId: 'turn',
  serviceName: 'Gel Manicure',
  customerLabel: 'Jessica',
};

export const CANCELLED_PAYLOAD = {...ASSIGNED_PAYLOAD, type: 'turn.cancelled'};

export function buildPush(payload) {
  return {type: 'push', payload};
}

/** Returns a set that receives every notification raised from now on, including those replaced later. */
export function recordNotifications(phone) {
  const messages = new Set();
  phone.subscribe(() =>
    phone.state.notifications.forEach(message => messages.add(message)),
  );
  return messages;
}
