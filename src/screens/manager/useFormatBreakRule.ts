import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns a duration formatter that gives `5 h` where `formatDuration` gives `5 h 00 min`. */
export function useFormatBreakRule(): (totalMin: number) => string {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  return totalMin =>
    totalMin % 60 === 0
      ? t('manage.breaks.wholeHours', {hours: totalMin / 60})
      : formatDuration(totalMin);
}
