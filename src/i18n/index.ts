import {createInstance, type i18n} from 'i18next';
import en from './en';
import es from './es';
import type {Language} from './languages';
import vi from './vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: {translation: en},
      vi: {translation: vi},
      es: {translation: es},
    },
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
