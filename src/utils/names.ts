/** Vietnamese family names and forms of address, without diacritics. They precede the name that a person goes by. */
const NON_IDENTIFYING_FIRST_WORD =
  /^(nguyen|tran|le|pham|hoang|huynh|phan|vu|vo|[dđ]ang|bui|[dđ]o|ho|ngo|duong|ly|truong|[dđ]inh|anh|chi|co|chu|em)$/;

function isIdentifying(word: string): boolean {
  const plainWord = word
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return !NON_IDENTIFYING_FIRST_WORD.test(plainWord);
}

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = splitWords(name);
  return [firstWord, otherWords.at(-1) ?? '']
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** Returns the first word of `name`, or all of it if that word does not single her out among `allNames`. */
export function getShortName(name: string, allNames: string[]): string {
  const [firstWord = name] = splitWords(name);
  const isAmbiguous = allNames.some(
    otherName => otherName !== name && splitWords(otherName)[0] === firstWord,
  );
  return isIdentifying(firstWord) && !isAmbiguous ? firstWord : name;
}
