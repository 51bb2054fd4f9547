import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../../api/generatedApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectBoard} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import {addDays} from '../../../utils/time';

/** A weekday is ambiguous beyond this many days. */
const MAX_WEEKDAY_AGE_DAYS = 6;

/** Returns "Clocked in since Sat" for a shift that is still open from an earlier date. */
export function useCarryOverLabel(
  entry: RotationEntry | undefined,
): string | undefined {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const today = useAppSelector(state => selectBoard(state)?.businessDate);
  if (!entry || !today || entry.clockInDate >= today) {
    return undefined;
  }
  const isRecent = entry.clockInDate >= addDays(today, -MAX_WEEKDAY_AGE_DAYS);
  const day = formatDate(entry.clockInDate, isRecent ? 'weekday' : 'monthDay');
  return t('board.sinceDay', {day});
}
