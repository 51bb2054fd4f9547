import {defineRoute} from '../http/route.js';
import {idempotencyHeadersSchema, idParamsSchema} from '../schemas/common.js';
import {assignTurnSchema, turnSchema} from '../schemas/turn.js';
import {assignTurn} from '../services/turns/assignment.js';
import {
  cancelTurn,
  finishTurn,
  getTurn,
  startTurn,
} from '../services/turns/turns.js';

const turnContract = {params: idParamsSchema, response: turnSchema};

export const turnRoutes = [
  defineRoute(
    {
      operationId: 'assignTurn',
      summary: 'Assign a turn to an available technician',
      method: 'post',
      path: '/turns',
      access: 'manager',
      headers: idempotencyHeadersSchema,
      body: assignTurnSchema,
      response: turnSchema,
      status: 201,
    },
    ({context, caller, body, headers}) =>
      assignTurn(context, caller, body, headers['idempotency-key']),
  ),
  defineRoute(
    {
      operationId: 'getTurn',
      summary: 'Get a turn',
      method: 'get',
      path: '/turns/:id',
      access: 'member',
      ...turnContract,
    },
    ({context, caller, params}) =>
      getTurn(context.db, caller.shopId, params.id),
  ),
  defineRoute(
    {
      operationId: 'startTurn',
      summary: "Start the caller's turn, or any turn as a manager",
      method: 'post',
      path: '/turns/:id/start',
      access: 'member',
      ...turnContract,
    },
    ({context, caller, params}) => startTurn(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: 'finishTurn',
      summary: "Finish the caller's turn, or any turn as a manager",
      method: 'post',
      path: '/turns/:id/finish',
      access: 'member',
      ...turnContract,
    },
    ({context, caller, params}) => finishTurn(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: 'cancelTurn',
      summary: 'Cancel an active turn without counting it',
      method: 'post',
      path: '/turns/:id/cancel',
      access: 'manager',
      ...turnContract,
    },
    ({context, caller, params}) => cancelTurn(context, caller, params.id),
  ),
];
