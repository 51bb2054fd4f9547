import {defineRoute} from '../http/route.js';
import {todayQuerySchema, todaySchema} from '../schemas/today.js';
import {getToday} from '../services/timesheets/today.js';

export const todayRoutes = [
  defineRoute(
    {
      operationId: 'getToday',
      summary: "Get the caller's shifts, turns and totals for one date",
      method: 'get',
      path: '/today',
      access: 'member',
      query: todayQuerySchema,
      response: todaySchema,
    },
    ({context, caller, query}) => getToday(context, caller, query.date),
  ),
];
