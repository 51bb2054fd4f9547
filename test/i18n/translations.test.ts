import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parse as parseFont} from 'opentype.js';
import openApi from '../../server/openapi.json';
import en from '../../src/i18n/en';
import es from '../../src/i18n/es';
import {LANGUAGE_NAMES} from '../../src/i18n/languages';
import vi from '../../src/i18n/vi';

const FONT_DIRECTORY = join(__dirname, '../../src/assets/fonts');
const PLURAL_SUFFIX = /_(one|other)$/;

function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

const TEXTS = {
  en: new Map(listEntries(en)),
  vi: new Map(listEntries(vi)),
  es: new Map(listEntries(es)),
};

/** A singular can spell out its number, so `count` is optional in a `_one` text. */
function listPlaceholders(key, text = '') {
  const placeholders = [...new Set(text.match(/{{.*?}}/g))].sort();
  return key.endsWith('_one')
    ? placeholders.filter(name => name !== '{{count}}')
    : placeholders;
}

describe.each(Object.keys(LANGUAGE_NAMES))('%s', language => {
  const texts = TEXTS[language];
  const findKeys = predicate =>
    [...texts.keys()].filter(key => predicate(key, texts.get(key)));

  test('has exactly the English keys', () => {
    expect([...texts.keys()].sort()).toEqual([...TEXTS.en.keys()].sort());
  });

  test('has no empty text', () => {
    expect(findKeys((_, text) => text.trim() === '')).toEqual([]);
  });

  test('has the English placeholders in every text', () => {
    const mismatchedKeys = findKeys(
      (key, text) =>
        listPlaceholders(key, text).join() !==
        listPlaceholders(key, TEXTS.en.get(key)).join(),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('has both forms of every plural', () => {
    const missingKeys = findKeys(key => PLURAL_SUFFIX.test(key))
      .flatMap(key =>
        ['_one', '_other'].map(suffix => key.replace(PLURAL_SUFFIX, suffix)),
      )
      .filter(key => !texts.has(key));

    expect(missingKeys).toEqual([]);
  });

  test('uses count only in plurals', () => {
    expect(
      findKeys(
        (key, text) => text.includes('{{count}}') && !PLURAL_SUFFIX.test(key),
      ),
    ).toEqual([]);
  });

  test('has a message for every error code of the server', () => {
    const errorCodes = openApi.components.schemas.ErrorCode.enum;

    expect(errorCodes.filter(code => !texts.has(`errors.${code}`))).toEqual([]);
  });

  test.each(readdirSync(FONT_DIRECTORY).filter(name => name.endsWith('.ttf')))(
    'has a glyph in %s for every character',
    fileName => {
      const font = parseFont(readFileSync(join(FONT_DIRECTORY, fileName)));
      const allText = [LANGUAGE_NAMES[language], ...texts.values()].join('');
      const characters = [...new Set(allText.replaceAll('\n', ''))];

      expect(characters.filter(character => !font.hasChar(character))).toEqual(
        [],
      );
    },
  );
});
