import {nanoid} from '@reduxjs/toolkit';
import {useRef} from 'react';

/**
 * Returns a function that gives one key per filled form: a retry of the same
 * request repeats its key, and an edited request gets a new one.
 */
export function useIdempotencyKey(): (request: object) => string {
  const lastAttempt = useRef({content: '', key: ''});
  return request => {
    const content = JSON.stringify(request);
    if (content !== lastAttempt.current.content) {
      lastAttempt.current = {content, key: nanoid()};
    }
    return lastAttempt.current.key;
  };
}
