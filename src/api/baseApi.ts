import {createApi} from '@reduxjs/toolkit/query/react';
import {sendRequest} from './baseQuery';

/** `generatedApi.ts` injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  // A screen shows its cached data at once and replaces it with a fresh response.
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
