import {defineRoute} from '../http/route.js';
import {boardSchema, moveTechnicianSchema} from '../schemas/board.js';
import {getBoard} from '../services/board.js';
import {moveTechnician} from '../services/turns/rotation.js';

export const boardRoutes = [
  defineRoute(
    {
      operationId: 'getBoard',
      summary: 'Get the rotation, the active turns and the waitlist',
      method: 'get',
      path: '/board',
      access: 'member',
      response: boardSchema,
    },
    ({context, caller}) => getBoard(context, caller),
  ),
  defineRoute(
    {
      operationId: 'moveTechnician',
      summary: 'Move an available technician until the next turn finishes',
      method: 'post',
      path: '/rotation/move',
      access: 'manager',
      body: moveTechnicianSchema,
    },
    ({context, caller, body}) => moveTechnician(context, caller, body),
  ),
];
