import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';

/** One key per opened form, so a retry after a timeout cannot create a second record. */
export function useIdempotencyKey(): string {
  const [key] = useState(() => nanoid());
  return key;
}
