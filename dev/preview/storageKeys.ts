export const TOKEN_KEY = 'preview:token';
export const PHONE_STATE_KEY = 'preview:phone';

/** Returns the storage entries of a phone that has launched before and holds `token`. */
export function getSignedInEntries(token: string): Record<string, string> {
  return {
    [TOKEN_KEY]: token,
    'persist:session': JSON.stringify({
      hasLaunched: 'true',
      _persist: JSON.stringify({version: 1}),
    }),
    'persist:board': '{}',
  };
}
