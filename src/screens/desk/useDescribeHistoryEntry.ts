import {useTranslation} from 'react-i18next';
import type {HistoryEntry} from '../../api/generatedApi';
import {useFormatters} from '../../hooks/useFormatters';
import {selectShortNamesById} from '../../redux/board/selectors';
import {useAppSelector} from '../../redux/store';
import {describeHistoryEntry} from './historyText';

export function useDescribeHistoryEntry() {
  const {t} = useTranslation();
  const {formatTurns, formatDuration} = useFormatters();
  const shortNamesById = useAppSelector(selectShortNamesById);
  return (entry: HistoryEntry) =>
    describeHistoryEntry(entry, {
      t,
      formatTurns,
      formatDuration,
      shortNamesById,
    });
}
