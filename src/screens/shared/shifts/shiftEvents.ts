import type {TFunction} from 'i18next';
import type {Break, ShiftRecord, ShiftTurn} from '../../../api/generatedApi';
import type {Formatters} from '../../../i18n/formatters';
import {colors, getServiceColor, tones} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import {getMinutesSince} from '../../../utils/time';

/** A smaller distance is within the error of a fix. */
const MIN_SHOWN_DISTANCE_M = 10;

export interface ShiftEvent {
  key: string;
  color: string;
  title: string;
  detail: string;
  startAt: string;
  endAt?: string | null;
}

function formatLength(
  {formatDuration}: Formatters,
  startAt: string,
  endAt: string,
): string {
  return formatDuration(getMinutesSince(startAt, Date.parse(endAt)));
}

export function getTurnEvent(
  t: TFunction,
  formatters: Formatters,
  turn: ShiftTurn,
): ShiftEvent {
  const startAt = turn.startedAt ?? turn.assignedAt;
  const progress = turn.endedAt
    ? formatLength(formatters, startAt, turn.endedAt)
    : t(turn.startedAt ? 'clock.events.inProgress' : 'clock.events.notStarted');
  return {
    key: turn.id,
    color: getServiceColor(turn.colorHex).hex,
    title: turn.serviceName,
    detail: joinDetails(turn.customerLabel, progress),
    startAt,
    endAt: turn.endedAt,
  };
}

function getBreakEvent(
  t: TFunction,
  formatters: Formatters,
  {id, kind, startAt, endAt}: Break,
): ShiftEvent {
  return {
    key: id,
    color: tones.info.text,
    title: t('clock.events.break'),
    detail: joinDetails(
      kind === 'auto' && t('clock.events.automatic'),
      endAt
        ? formatLength(formatters, startAt, endAt)
        : t('clock.events.inProgress'),
    ),
    startAt,
    endAt,
  };
}

function describeClockIn(t: TFunction, shift: ShiftRecord): string {
  if (shift.openedBy !== shift.membershipId) {
    return t('clock.events.byManager');
  }
  if (shift.distanceM === null) {
    return '';
  }
  return shift.distanceM < MIN_SHOWN_DISTANCE_M
    ? t('clock.events.atShop')
    : t('clock.events.distance', {meters: Math.round(shift.distanceM)});
}

/** Returns the clock-in, the breaks, `turns` and the clock-out, earliest first. */
export function getShiftEvents(
  t: TFunction,
  formatters: Formatters,
  shift: ShiftRecord,
  turns: ShiftTurn[] = [],
): ShiftEvent[] {
  const events: ShiftEvent[] = [
    {
      key: `${shift.id}-in`,
      color: colors.live,
      title: t('clock.events.clockedIn'),
      detail: describeClockIn(t, shift),
      startAt: shift.clockInAt,
    },
    ...shift.breaks.map(shiftBreak => getBreakEvent(t, formatters, shiftBreak)),
    ...turns.map(turn => getTurnEvent(t, formatters, turn)),
  ];
  if (shift.clockOutAt) {
    events.push({
      key: `${shift.id}-out`,
      color: colors.ink,
      title: t('clock.events.clockedOut'),
      detail: t('clock.workedDuration', {
        duration: formatters.formatDuration(shift.workedMin),
      }),
      startAt: shift.clockOutAt,
    });
  }
  return events.sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
}
