import {createI18n} from '../../src/i18n';
import {createFormatters, formatCredit} from '../../src/i18n/formatters';
import {findSupportedLanguage} from '../../src/i18n/languages';
import {countCharacters} from '../../src/utils/text';

const formatters = createFormatters(createI18n('en').t, 'America/Los_Angeles');

test.each([
  [0, '0 turns'],
  [0.5, '½ turn'],
  [1, '1 turn'],
  [1.5, '1½ turns'],
  [-0.5, '−½ turn'],
])('a credit of %d reads "%s"', (credit, expectedText) => {
  expect(formatters.formatTurns(credit)).toBe(expectedText);
});

test('a negative whole credit has a minus sign', () => {
  expect(formatCredit(-2)).toBe('−2');
});

test('a date is not shifted by a time zone', () => {
  expect(formatters.formatDate('2027-01-09', 'short')).toBe('Sat, Jan 9');
});

test('more than three names are abbreviated', () => {
  expect(formatters.formatNames(['Ana', 'Bea', 'Cam', 'Dee'])).toBe(
    'Ana, Bea and 2 others',
  );
});

test('abbreviated services are not counted as people in Vietnamese', () => {
  const {formatNames} = createFormatters(createI18n('vi').t, 'UTC');

  expect(formatNames(['Gel', 'Dip', 'Wax', 'Spa'], 'services')).toBe(
    'Gel, Dip và 2 dịch vụ nữa',
  );
});

test.each([
  [['vi-US', 'en-US'], 'vi'],
  [['ko-KR', 'es-MX'], 'es'],
  [['ko-KR'], 'en'],
])('the phone languages %j select %s', (languageTags, expectedLanguage) => {
  expect(findSupportedLanguage(languageTags)).toBe(expectedLanguage);
});

test.each([
  ['Nguyễn'.normalize('NFD'), 6],
  [' 💅 ', 1],
])('"%s" counts as %d characters', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});
