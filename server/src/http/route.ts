import type {Request, Response} from 'express';
import {z} from 'zod';
import type {Context} from '../context.js';
import {
  authenticate,
  type Caller,
  type MemberCaller,
  requireManager,
  requireMember,
} from '../services/sessions.js';
import {parseInput, parsePathParams} from './validation.js';

interface CallerByAccess {
  public: undefined;
  user: Caller;
  member: MemberCaller;
  manager: MemberCaller;
}

export type Access = keyof CallerByAccess;

/** The part of a route that the OpenAPI document describes. */
export interface RouteContract {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax, such as `/turns/:id`. */
  path: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** Omitted for 204. Fields that the schema does not declare are removed from the response. */
  response?: z.ZodType;
  status?: 200 | 201;
  contentType?: 'text/csv';
}

export interface Route extends RouteContract {
  serve(context: Context, request: Request, response: Response): Promise<void>;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface HandlerInput<Contract extends RouteContract> {
  context: Context;
  caller: CallerByAccess[Contract['access']];
  params: Parsed<Contract['params']>;
  query: Parsed<Contract['query']>;
  headers: Parsed<Contract['headers']>;
  body: Parsed<Contract['body']>;
  clientAddress: string;
}

type Handler<Contract extends RouteContract> = (
  input: HandlerInput<Contract>,
) => Promise<
  Contract['response'] extends z.ZodType
    ? z.input<Contract['response']>
    : unknown
>;

async function authorize(context: Context, request: Request, access: Access) {
  if (access === 'public') {
    return undefined;
  }
  const token = request.get('authorization')?.match(/^Bearer (.+)$/i)?.[1];
  const caller = await authenticate(context, token);
  if (access === 'user') {
    return caller;
  }
  return access === 'member' ? requireMember(caller) : requireManager(caller);
}

/** One declaration provides the access check, validation, response filtering and OpenAPI entry. */
export function defineRoute<const Contract extends RouteContract>(
  contract: Contract,
  handle: Handler<Contract>,
): Route {
  const {access, params, query, headers, body} = contract;
  const responseSchema = contract.response && z.compile(contract.response);
  return {
    ...contract,
    async serve(context, request, response) {
      const input = {
        context,
        caller: await authorize(context, request, access),
        params: params && parsePathParams(params, request.params),
        query: query && parseInput(query, request.query),
        headers: headers && parseInput(headers, request.headers),
        body: body && parseInput(body, request.body ?? {}),
        clientAddress: request.ip ?? '',
      };
      const result = await handle(input as HandlerInput<Contract>);
      if (!responseSchema) {
        response.status(204).end();
        return;
      }
      response
        .status(contract.status ?? 200)
        .type(contract.contentType ?? 'application/json')
        .send(responseSchema.parse(result));
    },
  };
}
