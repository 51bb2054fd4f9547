/** Catches typing errors only; the server decides what is valid. */
const EMAIL_PATTERN = /^[\w.'+-]+@([a-z\d-]+\.)+[a-z]{2,}$/i;

export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(text.trim());
}
