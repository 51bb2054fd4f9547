import type {TFunction} from 'i18next';
import {padTwoDigits} from '../utils/time';

const DATE_STYLES = {
  /** Sat */
  weekday: {weekday: 'short'},
  /** Jan 9 */
  monthDay: {month: 'short', day: 'numeric'},
  /** Jan 9, 2027 */
  withYear: {month: 'short', day: 'numeric', year: 'numeric'},
  /** Sat, Jan 9 */
  short: {weekday: 'short', month: 'short', day: 'numeric'},
  /** Saturday, January 9 */
  long: {weekday: 'long', month: 'long', day: 'numeric'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLE = {hour: 'numeric', minute: '2-digit'} as const;

const MAX_LISTED_NAMES = 3;

/** Constructing an Intl.DateTimeFormat is slow on Hermes, and every row of a list needs one. */
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
) {
  const key = JSON.stringify([locale, options]);
  const format =
    dateTimeFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateTimeFormats.set(key, format);
  return format;
}

/** Formats a multiple of one half: `2½`, `½`, `−1`. */
export function formatCredit(credit: number): string {
  const sign = credit < 0 ? '−' : '';
  const whole = Math.trunc(Math.abs(credit));
  return Number.isInteger(credit)
    ? `${sign}${whole}`
    : `${sign}${whole || ''}½`;
}

export function formatSignedCredit(amount: number): string {
  return `${amount > 0 ? '+' : ''}${formatCredit(amount)}`;
}

export function createFormatters(t: TFunction, timeZone: string) {
  const locale = t('common.locale');

  /** Formats the shop's wall-clock time, with the weekday unless `instant` is on `date`. */
  function formatTimeOnDate(instant: string, date: string): string {
    const formatDay = (value: string, zone: string) =>
      getDateTimeFormat(locale, {timeZone: zone, ...DATE_STYLES.short}).format(
        new Date(value),
      );
    const isOnDate = formatDay(instant, timeZone) === formatDay(date, 'UTC');
    return getDateTimeFormat(locale, {
      timeZone,
      ...TIME_STYLE,
      ...(!isOnDate && DATE_STYLES.weekday),
    }).format(new Date(instant));
  }

  return {
    locale,
    formatTimeOnDate,

    /** `8:20 – 9:07 AM`, or only the start if there is no end. Hermes has no `formatRange`. */
    formatTimeRange(
      startAt: string,
      endAt: string | null | undefined,
      date: string,
    ): string {
      const start = formatTimeOnDate(startAt, date);
      if (!endAt) {
        return start;
      }
      const end = formatTimeOnDate(endAt, date);
      const startWithoutSuffix = start.replace(/\D+$/, '');
      const isSuffixShared = end.endsWith(
        start.slice(startWithoutSuffix.length),
      );
      // No-break spaces let the range wrap only after its dash.
      return [`${isSuffixShared ? startWithoutSuffix : start} –`, end]
        .map(part => part.replace(/\s/g, '\u00A0'))
        .join(' ');
    },

    /** Formats an instant as the shop's wall-clock time. */
    formatTime: (instant: string | number) =>
      getDateTimeFormat(locale, {timeZone, ...TIME_STYLE}).format(
        new Date(instant),
      ),

    /** `Jan 9, 2:41 PM`, in the shop's time zone. */
    formatDateTime: (instant: string) =>
      getDateTimeFormat(locale, {
        timeZone,
        ...DATE_STYLES.monthDay,
        ...TIME_STYLE,
      }).format(new Date(instant)),

    /** Formats a `YYYY-MM-DD` date, which no time zone may shift. */
    formatDate: (date: string, style: keyof typeof DATE_STYLES) =>
      getDateTimeFormat(locale, {
        timeZone: 'UTC',
        ...DATE_STYLES[style],
      }).format(new Date(date)),

    /** `75 min`, as salons state the length of a service. */
    formatMinutes: (minutes: number) => t('common.minutes', {minutes}),

    /** `45 min` or `7 h 30 min`. */
    formatDuration: (totalMin: number) =>
      totalMin < 60
        ? t('common.minutes', {minutes: totalMin})
        : t('common.hoursAndMinutes', {
            hours: Math.floor(totalMin / 60),
            minutes: padTwoDigits(totalMin % 60),
          }),

    /** `½ turn`, `1 turn` or `2½ turns`. */
    formatTurns: (credit: number) =>
      t('common.turns', {
        count: credit === 0 ? 0 : Math.ceil(Math.abs(credit)),
        credit: formatCredit(credit),
      }),

    /** `Linh and Hana`, or `Linh, Hana and 4 others`. */
    formatNames(
      names: string[],
      kind: 'people' | 'services' = 'people',
    ): string {
      const items =
        names.length > MAX_LISTED_NAMES
          ? [
              ...names.slice(0, 2),
              t(`common.others.${kind}`, {count: names.length - 2}),
            ]
          : names;
      return items.length > 1
        ? t('common.list', {
            first: items.slice(0, -1).join(', '),
            last: items.at(-1),
          })
        : items.join('');
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
