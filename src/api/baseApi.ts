import {createApi} from '@reduxjs/toolkit/query/react';
import {sendRequest} from './baseQuery';

/** `generatedApi.ts` injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
});
