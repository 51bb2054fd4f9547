/** Normalizes as the server does, except that a line break also becomes a space. */
function normalizeText(text: string): string {
  return text.trim().normalize('NFC').replace(/\s+/g, ' ');
}

/** Counts as the server does: in code points, after normalization. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** Ignores case, spacing and the Unicode normalization form. */
export function isSameText(a: string, b: string): boolean {
  return normalizeText(a).toLowerCase() === normalizeText(b).toLowerCase();
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
