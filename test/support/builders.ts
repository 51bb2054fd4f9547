import type {
  Account,
  Board,
  BoardService,
  RotationEntry,
  Turn,
} from '../../src/api/generatedApi';

/** Saturday 2027-01-09, 14:41 in Los Angeles. */
export const NOW = '2027-01-09T22:41:00.000Z';

export const OWN_ID = 'mai';

export function getInstant(minutesFromNow) {
  return new Date(Date.parse(NOW) + minutesFromNow * 60_000).toISOString();
}

export function buildAccount({membership = {}, shop = {}} = {}): Account {
  return {
    user: {id: 'user', email: 'mai@example.com'},
    membership: {
      id: OWN_ID,
      shopId: 'shop',
      userId: 'user',
      email: 'mai@example.com',
      displayName: 'Mai Nguyễn',
      role: 'technician',
      status: 'active',
      hasAccount: true,
      inviteCode: null,
      inviteExpiresAt: null,
      excludedServiceIds: [],
      ...membership,
    },
    shop: {
      id: 'shop',
      name: 'Lotus Nails',
      addressText: '120 Main St',
      lat: 33.7456,
      lng: -117.9547,
      radiusM: 150,
      timeZone: 'America/Los_Angeles',
      breakAfterMin: 300,
      breakLengthMin: 30,
      requestCountsAsTurn: true,
      appointmentCountsAsTurn: true,
      lateArrivalPolicy: 'start_at_zero',
      maxConcurrentAutoBreaks: null,
      active: true,
      createdAt: NOW,
      ...shop,
    },
  };
}

export function buildManagerAccount(shop = {}): Account {
  return buildAccount({
    membership: {id: 'grace', displayName: 'Grace Tran', role: 'manager'},
    shop,
  });
}

export function buildAccountWithoutShop(): Account {
  return {...buildAccount(), membership: null, shop: null};
}

export function buildService(values = {}): BoardService {
  return {
    id: 'gel',
    shopId: 'shop',
    name: 'Gel Manicure',
    colorHex: '#EC4899',
    durationMin: 45,
    turnWeight: 1,
    archived: false,
    proposedMembershipId: null,
    ...values,
  };
}

/** Defaults to the signed-in technician, available at position 1. */
export function buildEntry(values = {}): RotationEntry {
  return {
    membershipId: OWN_ID,
    displayName: 'Mai Nguyễn',
    shopId: 'shop',
    status: 'available',
    position: 1,
    turnsToday: 0,
    turnCredit: 0,
    lastTurnEndedAt: null,
    finishedTurns: [],
    adjustments: [],
    excludedServiceIds: [],
    isReassignable: true,
    shiftId: 'shift',
    clockInAt: getInstant(-60),
    clockInDate: '2027-01-09',
    availableSince: getInstant(-14),
    openBreak: null,
    autoBreakDueAt: getInstant(240),
    ahead: [],
    returnPosition: null,
    expectedFreeAt: null,
    ...values,
  };
}

export function buildTurn(values = {}): Turn {
  return {
    id: 'turn',
    shopId: 'shop',
    serviceId: 'gel',
    membershipId: OWN_ID,
    shiftId: 'shift',
    customerLabel: 'Jessica',
    note: '',
    status: 'assigned',
    source: 'walk_in',
    turnWeight: 1,
    credit: 1,
    assignedAt: NOW,
    startedAt: null,
    endedAt: null,
    assignedBy: 'grace',
    ...values,
  };
}

export function buildBoard(values = {}): Board {
  return {
    shopId: 'shop',
    version: 1,
    serverTime: NOW,
    businessDate: '2027-01-09',
    rotation: [],
    offDuty: [],
    activeTurns: [],
    services: [buildService()],
    waitlist: [],
    ...values,
  };
}

/** A board on which the signed-in technician has one active turn. */
export function buildBusyBoard(turnValues = {}, values = {}): Board {
  return buildBoard({
    version: 2,
    rotation: [buildEntry({status: 'busy', returnPosition: 1})],
    activeTurns: [buildTurn(turnValues)],
    ...values,
  });
}

/** A board on which the signed-in technician is clocked in. */
export function buildClockedInBoard(entryValues = {}, version = 1) {
  return buildBoard({version, rotation: [buildEntry(entryValues)]});
}

export function buildOffDutyRecord(values = {}) {
  return {
    membershipId: 'amy',
    displayName: 'Amy Le',
    turnsToday: 0,
    turnCredit: 0,
    lastTurnEndedAt: null,
    finishedTurns: [],
    adjustments: [],
    excludedServiceIds: [],
    isReassignable: true,
    ...values,
  };
}
