import {vi} from 'vitest';

/** Retries `condition` until it returns a truthy value, and returns that value. */
export function waitUntil(condition) {
  return vi.waitUntil(condition, {timeout: 30_000, interval: 10});
}

/** Sends `requestCount` requests concurrently and returns their sorted statuses. */
export async function getConcurrentStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({length: requestCount}, (_, index) => sendRequest(index)),
  );
  return responses.map(response => response.status).sort();
}
