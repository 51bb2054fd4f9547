import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatters, type Formatters} from '../i18n/formatters';
import {selectShop} from '../redux/session/selectors';
import {useAppSelector} from '../redux/store';

/** Formats in the user's language and the shop's time zone. */
export function useFormatters(): Formatters {
  const {t} = useTranslation();
  const timeZone =
    useAppSelector(state => selectShop(state)?.timeZone) ?? 'UTC';
  return useMemo(() => createFormatters(t, timeZone), [t, timeZone]);
}
