import type {TurnSource} from '../schemas/turn.js';
import {
  isClockedIn,
  type Member,
  type ShopSettings,
  type ShopState,
} from './shopState.js';

export function getTurnCredit(member: Member): number {
  const amounts = [
    ...member.finishedTurns.map(turn => turn.credit),
    ...member.adjustments.map(adjustment => adjustment.amount),
  ];
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** A turn with a credit of 0 is ignored, so it has no effect on the order. */
export function getLastTurnEndedAt(member: Member): Date | null {
  const lastTurn = member.finishedTurns.findLast(turn => turn.credit > 0);
  return lastTurn?.endedAt ?? null;
}

export function isSourceCounted(
  shop: ShopSettings,
  source: TurnSource,
): boolean {
  switch (source) {
    case 'walk_in':
      return true;
    case 'customer_request':
      return shop.requestCountsAsTurn;
    case 'appointment':
      return shop.appointmentCountsAsTurn;
  }
}

/** Returns the credit with which a technician starts at her first clock-in of the day. */
export function getArrivalCredit(state: ShopState): number {
  const credits = state.members.filter(isClockedIn).map(getTurnCredit);
  if (state.shop.lateArrivalPolicy === 'start_at_zero' || !credits.length) {
    return 0;
  }
  return Math.max(0, Math.min(...credits));
}
