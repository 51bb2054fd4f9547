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

/** Returns the first word of `name`, or all of it if another of `allNames` starts with that word. */
export function getShortName(name: string, allNames: string[]): string {
  const [firstWord = name] = splitWords(name);
  const isAmbiguous = allNames.some(
    otherName => otherName !== name && splitWords(otherName)[0] === firstWord,
  );
  return isAmbiguous ? name : firstWord;
}
