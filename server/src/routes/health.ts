import {z} from 'zod';
import {defineRoute} from '../http/route.js';
import {checkHealth} from '../services/health.js';

export const healthRoutes = [
  defineRoute(
    {
      operationId: 'getHealth',
      summary: 'Check that the database answers',
      method: 'get',
      path: '/health',
      access: 'public',
      response: z.object({status: z.literal('ok')}),
    },
    ({context}) => checkHealth(context),
  ),
];
