import {extractCode, findCodeIssue} from '../../src/utils/codes';

test.each([
  'K7M2QX',
  'k7m2qx',
  ' K7M 2QX\n',
  'k7m-2qx',
  'K7M–2QX',
  'K 7 M 2 Q X',
  '"K7M2QX".',
  '\u200bK7M2QX',
  'Ｋ７Ｍ２ＱＸ',
  'Join Lotus Nails on Turnbloom as mai@example.com. Your code is K7M 2QX.',
  'Join USA SPA on Turnbloom, then enter the invite code K7M2QX.',
])('%j gives the code K7M2QX', text => {
  expect(extractCode(text)).toBe('K7M2QX');
  expect(findCodeIssue(text)).toBeUndefined();
});

test.each([
  ['', 'wrongLength'],
  ['K7M2Q', 'wrongLength'],
  ['K7M2QXX', 'wrongLength'],
  ['K7M2OX', 'unusedCharacter'],
  ['k7m1qx', 'unusedCharacter'],
])('%j has the issue %s', (text, issue) => {
  expect(findCodeIssue(text)).toBe(issue);
});
