import {useFormatters} from '../../hooks/useFormatters';
import {selectClockOffsetMs} from '../../redux/connection/selectors';
import {selectShop} from '../../redux/session/selectors';
import {useAppSelector} from '../../redux/store';
import type {DateRange} from './dateRange';
import {getWallTime} from './wallTime';

/** Returns the shop's zone and current date, and a formatter for ranges of dates. */
export function useShopCalendar() {
  const {formatDate} = useFormatters();
  const timeZone =
    useAppSelector(state => selectShop(state)?.timeZone) ?? 'UTC';
  const getDate = (instant: string | number) =>
    getWallTime(instant, timeZone).date;
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);

  return {
    timeZone,
    getToday: () => getDate(Date.now() + clockOffsetMs),
    getDate,

    formatRange: ({from, to}: DateRange) =>
      from === to
        ? formatDate(from, 'short')
        : `${formatDate(from, 'monthDay')} – ${formatDate(to, 'monthDay')}`,
  };
}
