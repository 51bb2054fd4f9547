import type {i18n} from 'i18next';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {createI18n} from '../i18n';
import {findSupportedLanguage} from '../i18n/languages';
import {selectChosenLanguage} from '../redux/settings/selectors';
import {useAppSelector} from '../redux/store';
import {useDependencies} from '../utils/dependenciesContext';

/** Returns the i18next instance, kept in the chosen language or else the phone's. */
export function useI18n(): i18n {
  const {device} = useDependencies();
  const [phoneTags, setPhoneTags] = useState(() => device.getLanguageTags());
  const language =
    useAppSelector(selectChosenLanguage) ?? findSupportedLanguage(phoneTags);
  const [instance] = useState(() => createI18n(language));

  // Android keeps the app running while the user changes the phone's language.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setPhoneTags(device.getLanguageTags()),
    );
    return () => subscription.remove();
  }, [device]);

  useEffect(() => {
    if (instance.language !== language) {
      instance.changeLanguage(language);
    }
  }, [instance, language]);

  return instance;
}
