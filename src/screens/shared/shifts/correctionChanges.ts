import type {TFunction} from 'i18next';
import type {ShiftCorrection, ShiftSnapshot} from '../../../api/generatedApi';
import type {Formatters} from '../../../i18n/formatters';

export interface CorrectionChange {
  key: string;
  label: string;
  before: string;
  after: string;
}

/** Lists the values that `correction` changed. Times on a date other than `date` have a weekday. */
export function getCorrectionChanges(
  t: TFunction,
  {formatDuration, formatTimeOnDate, formatTimeRange}: Formatters,
  {before, after}: ShiftCorrection,
  date: string,
): CorrectionChange[] {
  const none = t('today.correction.none');

  function compareValues(
    name: 'clockIn' | 'clockOut' | 'break' | 'worked',
    formatValue: (snapshot: ShiftSnapshot) => string | null | undefined,
    key: string = name,
  ): CorrectionChange {
    return {
      key,
      label: t(`today.correction.${name}`),
      before: (before && formatValue(before)) ?? none,
      after: formatValue(after) ?? none,
    };
  }

  function formatBreak({breaks}: ShiftSnapshot, breakId: string) {
    const shiftBreak = breaks.find(({id}) => id === breakId);
    return (
      shiftBreak && formatTimeRange(shiftBreak.startAt, shiftBreak.endAt, date)
    );
  }

  const breakIds = new Set(
    [...(before?.breaks ?? []), ...after.breaks].map(({id}) => id),
  );
  return [
    compareValues('clockIn', ({clockInAt}) =>
      formatTimeOnDate(clockInAt, date),
    ),
    compareValues(
      'clockOut',
      ({clockOutAt}) => clockOutAt && formatTimeOnDate(clockOutAt, date),
    ),
    ...[...breakIds].map(id =>
      compareValues('break', snapshot => formatBreak(snapshot, id), id),
    ),
    compareValues('worked', ({workedMin}) => formatDuration(workedMin)),
  ].filter(change => change.before !== change.after);
}
