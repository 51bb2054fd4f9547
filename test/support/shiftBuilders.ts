import type {
  Break,
  CurrentShift,
  ShiftRecord,
  ShiftTurn,
  Today,
} from '../../src/api/generatedApi';
import {buildTurn, getInstant, NOW, OWN_ID} from './builders';

export function buildBreak(values = {}): Break {
  return {
    id: 'break',
    shiftId: 'shift',
    kind: 'manual',
    startAt: getInstant(-10),
    scheduledEndAt: getInstant(20),
    endAt: null,
    ...values,
  };
}

/** Defaults to the open shift of `buildEntry`, which started an hour ago. */
export function buildShift(values = {}): ShiftRecord {
  return {
    id: 'shift',
    shopId: 'shop',
    membershipId: OWN_ID,
    displayName: 'Mai Nguyễn',
    openedBy: OWN_ID,
    date: '2027-01-09',
    clockInAt: getInstant(-60),
    clockOutAt: null,
    clockInLat: 33.7458544,
    clockInLng: -117.9543941,
    clockInAccuracyM: 12,
    distanceM: 40,
    workedMin: 60,
    breakMin: 0,
    shortBreakMin: 0,
    turnCount: 0,
    breaks: [],
    attentionReason: null,
    corrections: [],
    revision: 'revision',
    ...values,
  };
}

export function buildShiftTurn(values = {}): ShiftTurn {
  return {
    ...buildTurn(),
    serviceName: 'Gel Manicure',
    colorHex: '#EC4899',
    ...values,
  };
}

export function buildCurrentShift(values = {}): CurrentShift {
  return {
    date: '2027-01-09',
    serverTime: NOW,
    shift: buildShift(),
    turns: [],
    earlierWorkedMin: 0,
    ...values,
  };
}

export function buildToday(values = {}): Today {
  return {
    date: '2027-01-09',
    serverTime: NOW,
    workedMin: 60,
    breakMin: 0,
    turnCount: 0,
    shifts: [buildShift()],
    turns: [],
    serviceTotals: [],
    week: {
      from: '2027-01-04',
      to: '2027-01-10',
      workedMin: 600,
      breakMin: 0,
      turnCount: 9,
    },
    ...values,
  };
}
