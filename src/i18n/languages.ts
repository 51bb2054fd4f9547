/** Each language under its own name, so a reader can find hers from any other. */
export const LANGUAGE_NAMES = {
  en: 'English',
  vi: 'Tiếng Việt',
  es: 'Español',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

function isLanguage(code: string | undefined): code is Language {
  return code !== undefined && code in LANGUAGE_NAMES;
}

export const LANGUAGE_OPTIONS = Object.keys(LANGUAGE_NAMES)
  .filter(isLanguage)
  .map(value => ({value, label: LANGUAGE_NAMES[value]}));

export function findSupportedLanguage(languageTags: string[]): Language {
  return languageTags.map(tag => tag.split('-')[0]).find(isLanguage) ?? 'en';
}
