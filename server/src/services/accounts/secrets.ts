import {randomInt} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';

/** Omits the characters that are easily confused: 0, 1, I, L and O. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;

export function generateCode(): string {
  return Array.from({length: CODE_LENGTH}, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** The library's defaults are argon2id with 19 MiB and 2 iterations. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret);
}

/** Computes one hash even without `secretHash`, so the duration does not reveal whether a record exists. */
export async function verifySecret(
  secretHash: string | undefined,
  secret: string,
): Promise<boolean> {
  if (!secretHash) {
    await hashSecret(secret);
    return false;
  }
  return verify(secretHash, secret);
}
