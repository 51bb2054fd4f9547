import {useFormatters} from '../../hooks/useFormatters';
import {selectClockOffsetMs} from '../../redux/connection/selectors';
import {selectShop} from '../../redux/session/selectors';
import {useAppSelector} from '../../redux/store';
import type {DateRange} from './dateRange';
import {getWallTime} from './wallTime';

/** Returns the shop's zone and date, and formatters that name the year unless it is the current one. */
export function useShopCalendar() {
  const {formatDate} = useFormatters();
  const timeZone =
    useAppSelector(state => selectShop(state)?.timeZone) ?? 'UTC';
  const getDate = (instant: string | number) =>
    getWallTime(instant, timeZone).date;
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const getToday = () => getDate(Date.now() + clockOffsetMs);
  const isThisYear = (date: string) =>
    date.slice(0, 4) === getToday().slice(0, 4);
  const formatDay = (date: string) =>
    formatDate(date, isThisYear(date) ? 'short' : 'withYear');

  function formatRange({from, to}: DateRange): string {
    const style = isThisYear(from) ? 'monthDay' : 'withYear';
    return from === to
      ? formatDay(from)
      : `${formatDate(from, style)} – ${formatDate(to, style)}`;
  }

  return {timeZone, getDate, getToday, formatDay, formatRange};
}
