import type {BaseQueryFn} from '@reduxjs/toolkit/query';
import {type AxiosInstance, isAxiosError} from 'axios';
import {type ApiFailure, isApiFailure} from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
}

interface SessionState {
  session: {token: string | null};
}

function convertToFailure(error: unknown): ApiFailure {
  const body: unknown = isAxiosError(error) && error.response?.data;
  return isApiFailure(body)
    ? body
    : {code: 'NO_CONNECTION', message: String(error)};
}

export interface RequestMeta {
  isWrite: boolean;
}

export const sendRequest: BaseQueryFn<
  ApiRequest,
  unknown,
  ApiFailure,
  object,
  RequestMeta
> = async ({body, headers, ...request}, {getState, extra, signal}) => {
  const {httpClient} = extra as {httpClient: AxiosInstance};
  const getToken = () => (getState() as SessionState).session.token;
  const token = getToken();

  const result = await httpClient
    .request({
      ...request,
      data: body,
      headers: {...headers, Authorization: token && `Bearer ${token}`},
      timeout: REQUEST_TIMEOUT_MS,
      signal,
    })
    .then(
      response => ({data: response.data}),
      error => ({error: convertToFailure(error)}),
    );

  // A response for an earlier session must neither reach the store nor end the current session.
  if (getToken() !== token) {
    return {
      error: {code: 'NO_CONNECTION', message: 'The session token changed.'},
    };
  }
  return {...result, meta: {isWrite: (request.method ?? 'GET') !== 'GET'}};
};
