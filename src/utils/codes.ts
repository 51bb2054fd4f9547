const CODE_LENGTH = 6;
/** The server's alphabet omits the characters that are easily confused. */
const CODE_CHARACTER = '[2-9A-HJKMNP-Z]';
const CODE_PATTERN = new RegExp(`^${CODE_CHARACTER}{${CODE_LENGTH}}$`);
const CODE_IN_MESSAGE_PATTERN = new RegExp(
  `\\b${CODE_CHARACTER}{3}[ -]?${CODE_CHARACTER}{3}\\b`,
  'g',
);

function removeSeparators(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '');
}

/** Returns the invite or sign-in code in `text`, which is the code alone or a pasted message. */
export function extractCode(text: string): string {
  // A shop name in capitals can also match, and a shared invite names the shop first.
  const lastMatch = text.match(CODE_IN_MESSAGE_PATTERN)?.at(-1);
  const isMessage = text.trim().split(/\s+/).length > 2;
  return removeSeparators(isMessage && lastMatch ? lastMatch : text);
}

/** Finds a typing error before it uses one of the limited attempts. */
export function findCodeIssue(text: string) {
  const code = extractCode(text);
  if (code.length !== CODE_LENGTH) {
    return 'wrongLength';
  }
  return CODE_PATTERN.test(code) ? undefined : 'unusedCharacter';
}
