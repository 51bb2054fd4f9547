import {defineRoute} from '../http/route.js';
import {acknowledgementSchema, idParamsSchema} from '../schemas/common.js';
import {
  locationFixSchema,
  shiftSchema,
  staffClockInSchema,
} from '../schemas/shift.js';
import {clockIn, clockOut} from '../services/shifts/shifts.js';

export const shiftRoutes = [
  defineRoute(
    {
      operationId: 'clockIn',
      summary: 'Open a shift, or return the open one',
      method: 'post',
      path: '/shifts/clock-in',
      access: 'member',
      body: locationFixSchema,
      response: shiftSchema,
    },
    ({context, caller, body}) =>
      clockIn(context, caller, caller.membershipId, body),
  ),
  defineRoute(
    {
      operationId: 'clockOut',
      summary: 'Close the open shift and its open break',
      method: 'post',
      path: '/shifts/clock-out',
      access: 'member',
      response: acknowledgementSchema,
    },
    ({context, caller}) => clockOut(context, caller, caller.membershipId),
  ),
  defineRoute(
    {
      operationId: 'clockInStaff',
      summary: 'Open a shift for a technician',
      method: 'post',
      path: '/staff/:id/clock-in',
      access: 'manager',
      params: idParamsSchema,
      body: staffClockInSchema,
      response: shiftSchema,
    },
    ({context, caller, params, body}) =>
      clockIn(context, caller, params.id, body.fix),
  ),
  defineRoute(
    {
      operationId: 'clockOutStaff',
      summary: "Close a technician's open shift",
      method: 'post',
      path: '/staff/:id/clock-out',
      access: 'manager',
      params: idParamsSchema,
      response: acknowledgementSchema,
    },
    ({context, caller, params}) => clockOut(context, caller, params.id),
  ),
];
