import {defineRoute} from '../http/route.js';
import {historyQuerySchema, historySchema} from '../schemas/history.js';
import {getHistory} from '../services/turns/history.js';

export const historyRoutes = [
  defineRoute(
    {
      operationId: 'getHistory',
      summary: "Get today's shared changes, newest first",
      method: 'get',
      path: '/history',
      access: 'member',
      query: historyQuerySchema,
      response: historySchema,
    },
    ({context, caller, query}) => getHistory(context, caller, query.limit),
  ),
];
