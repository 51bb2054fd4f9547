import type {PushPayload, RotationEntry, Shop} from '../api/generatedApi';
import {MINUTE_MS, SECOND_MS} from './time';

/** A connected app receives the server's push in this time and cancels the reminder, so only one sounds. */
const REMINDER_DELAY_MS = 10 * SECOND_MS;

export interface BreakReminder {
  payload: PushPayload;
  /** Epoch milliseconds on the server's clock. */
  fireAtMs: number;
}

function buildReminder(
  payload: PushPayload,
  deadlineMs: number,
): BreakReminder {
  return {payload, fireAtMs: deadlineMs + REMINDER_DELAY_MS};
}

/** Predicts the break pushes that the server will send if nothing else changes for `entry`. */
export function predictBreakReminders(
  entry: RotationEntry,
  shop: Shop,
): BreakReminder[] {
  if (entry.openBreak) {
    const endMs = Date.parse(entry.openBreak.scheduledEndAt);
    return [buildReminder({type: 'break.ended'}, endMs)];
  }
  // A turn postpones the automatic break, and so can other people's breaks where the shop limits them.
  if (
    entry.status !== 'available' ||
    !entry.autoBreakDueAt ||
    shop.maxConcurrentAutoBreaks !== null
  ) {
    return [];
  }
  const startMs = Date.parse(entry.autoBreakDueAt);
  const lengthMin = shop.breakLengthMin;
  return [
    buildReminder({type: 'break.started', kind: 'auto', lengthMin}, startMs),
    buildReminder({type: 'break.ended'}, startMs + lengthMin * MINUTE_MS),
  ];
}
