/** Counts as the server does: code points, after trimming and NFC normalization. */
export function countCharacters(text: string): number {
  return [...text.trim().normalize('NFC')].length;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
