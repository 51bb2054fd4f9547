import type {Today} from '../../api/generatedApi';
import {useServerNow} from '../../hooks/useServerNow';

/** Never precedes the response, so live minutes are never fewer than the server reported. */
export function useSummaryNow({serverTime}: Today): number {
  return Math.max(useServerNow(), Date.parse(serverTime));
}
