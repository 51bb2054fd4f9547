import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {errorSchema} from '../schemas/common.js';
import {liveMessageSchema} from '../schemas/live.js';
import type {RouteContract} from './route.js';

function describeContent(schema: z.ZodType, contentType = 'application/json') {
  return {content: {[contentType]: {schema}}};
}

const errorResponse = {description: 'Error', ...describeContent(errorSchema)};

const liveRoute: RouteConfig = {
  operationId: 'openLiveFeed',
  summary: "Open the WebSocket that carries the shop's live messages",
  description: 'Access: member.',
  method: 'get',
  path: '/live',
  request: {query: z.object({token: z.string()})},
  responses: {
    101: {description: 'Each message', ...describeContent(liveMessageSchema)},
    default: errorResponse,
  },
};

function describeRoute(route: RouteContract): RouteConfig {
  const {operationId, summary, method, params, query, headers, body} = route;
  const successResponse: RouteConfig['responses'] = route.response
    ? {
        [route.status ?? 200]: {
          description: 'Success',
          ...describeContent(route.response, route.contentType),
        },
      }
    : {204: {description: 'Success'}};
  return {
    operationId,
    summary,
    description: `Access: ${route.access}.`,
    method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    security: route.access === 'public' ? [] : [{sessionToken: []}],
    request: {
      params,
      query,
      headers,
      body: body && {required: true, ...describeContent(body)},
    },
    responses: {...successResponse, default: errorResponse},
  };
}

export function buildOpenApiDocument(routes: RouteContract[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'sessionToken',
      component: {type: 'http', scheme: 'bearer'},
    },
    ...[...routes.map(describeRoute), liveRoute].map(route => ({
      type: 'route' as const,
      route,
    })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {title: 'Turnbloom API', version: '1.0.0'},
  });
}
