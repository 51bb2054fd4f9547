import {defineRoute} from '../http/route.js';
import {acknowledgementSchema, idParamsSchema} from '../schemas/common.js';
import {breakSchema} from '../schemas/shift.js';
import {endBreak, startBreak} from '../services/shifts/breaks.js';

export const breakRoutes = [
  defineRoute(
    {
      operationId: 'startBreak',
      summary: 'Start a manual break, or return the open break',
      method: 'post',
      path: '/breaks/start',
      access: 'member',
      response: breakSchema,
    },
    ({context, caller}) => startBreak(context, caller, caller.membershipId),
  ),
  defineRoute(
    {
      operationId: 'endBreak',
      summary: 'End the open break',
      method: 'post',
      path: '/breaks/end',
      access: 'member',
      response: acknowledgementSchema,
    },
    ({context, caller}) => endBreak(context, caller, caller.membershipId),
  ),
  defineRoute(
    {
      operationId: 'startStaffBreak',
      summary: "Start a technician's break",
      method: 'post',
      path: '/staff/:id/breaks/start',
      access: 'manager',
      params: idParamsSchema,
      response: breakSchema,
    },
    ({context, caller, params}) => startBreak(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: 'endStaffBreak',
      summary: "End a technician's break",
      method: 'post',
      path: '/staff/:id/breaks/end',
      access: 'manager',
      params: idParamsSchema,
      response: acknowledgementSchema,
    },
    ({context, caller, params}) => endBreak(context, caller, params.id),
  ),
];
