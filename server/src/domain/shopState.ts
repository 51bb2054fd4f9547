import type {
  CreditAdjustment,
  FinishedTurn,
  WaitlistEntry,
} from '../schemas/board.js';
import type {Service} from '../schemas/service.js';
import type {Break} from '../schemas/shift.js';
import type {Turn} from '../schemas/turn.js';
import type {BusinessDay} from './time.js';

export interface ShopSettings {
  id: string;
  lat: number;
  lng: number;
  radiusM: number;
  timeZone: string;
  breakAfterMin: number;
  breakLengthMin: number;
  requestCountsAsTurn: boolean;
  appointmentCountsAsTurn: boolean;
  lateArrivalPolicy: 'start_at_zero' | 'start_at_minimum';
  maxConcurrentAutoBreaks: number | null;
}

export interface OpenShift {
  id: string;
  clockInAt: Date;
  lastBreakEndedAt: Date | null;
  openBreak: Break | null;
}

export interface Member {
  id: string;
  displayName: string;
  isActive: boolean;
  excludedServiceIds: string[];
  openShift: OpenShift | null;
  lastClockOutAt: Date | null;
  activeTurn: Turn | null;
  /** Today's finished turns, in order of `endedAt`. */
  finishedTurns: FinishedTurn[];
  adjustments: CreditAdjustment[];
}

export type ClockedInMember = Member & {openShift: OpenShift};

/** Everything that the rules read about one shop on one business day. */
export interface ShopState {
  shop: ShopSettings;
  day: BusinessDay;
  boardVersion: number;
  /** The membership ids in the order that a manager set today; empty if none applies. */
  manualOrder: string[];
  members: Member[];
  services: Service[];
  waitlist: WaitlistEntry[];
}

export function isClockedIn(member: Member): member is ClockedInMember {
  return member.openShift !== null;
}

export function isAvailable(member: Member): member is ClockedInMember {
  return isClockedIn(member) && getStatus(member) === 'available';
}

export function getStatus(
  member: ClockedInMember,
): 'available' | 'busy' | 'on_break' {
  if (member.openShift.openBreak) {
    return 'on_break';
  }
  return member.activeTurn ? 'busy' : 'available';
}
