const collator = new Intl.Collator('en');

export function compareDisplayNames(
  a: {displayName: string},
  b: {displayName: string},
): number {
  return collator.compare(a.displayName, b.displayName);
}
