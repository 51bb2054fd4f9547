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

/** Returns the invite or sign-in code in `text`: the code alone, or a pasted message with exactly one. */
export function extractCode(text: string): string {
  const [match, ...otherMatches] = text.match(CODE_IN_MESSAGE_PATTERN) ?? [];
  const isMessage = text.trim().split(/\s+/).length > 2;
  return removeSeparators(
    isMessage && match && otherMatches.length === 0 ? match : text,
  );
}

/** Finds a typing error before it uses one of the limited attempts. */
export function findCodeIssue(text: string) {
  const code = extractCode(text);
  if (code.length !== CODE_LENGTH) {
    return 'wrongLength';
  }
  return CODE_PATTERN.test(code) ? undefined : 'unusedCharacter';
}
