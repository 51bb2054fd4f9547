import {defineRoute} from '../http/route.js';
import {waitlistEntrySchema} from '../schemas/board.js';
import {idempotencyHeadersSchema, idParamsSchema} from '../schemas/common.js';
import {turnSchema} from '../schemas/turn.js';
import {
  addWaitlistEntrySchema,
  assignWaitlistEntrySchema,
  updateWaitlistEntrySchema,
} from '../schemas/waitlist.js';
import {
  addWaitlistEntry,
  assignWaitlistEntry,
  removeWaitlistEntry,
  updateWaitlistEntry,
} from '../services/turns/waitlist.js';

export const waitlistRoutes = [
  defineRoute(
    {
      operationId: 'addWaitlistEntry',
      summary: "Add a customer to today's waitlist",
      method: 'post',
      path: '/waitlist',
      access: 'manager',
      headers: idempotencyHeadersSchema,
      body: addWaitlistEntrySchema,
      response: waitlistEntrySchema,
      status: 201,
    },
    ({context, caller, body, headers}) =>
      addWaitlistEntry(context, caller, body, headers['idempotency-key']),
  ),
  defineRoute(
    {
      operationId: 'updateWaitlistEntry',
      summary: 'Edit a waitlist entry without changing its position',
      method: 'patch',
      path: '/waitlist/:id',
      access: 'manager',
      params: idParamsSchema,
      body: updateWaitlistEntrySchema,
      response: waitlistEntrySchema,
    },
    ({context, caller, params, body}) =>
      updateWaitlistEntry(context, caller, params.id, body),
  ),
  defineRoute(
    {
      operationId: 'removeWaitlistEntry',
      summary: 'Remove a customer from the waitlist',
      method: 'delete',
      path: '/waitlist/:id',
      access: 'manager',
      params: idParamsSchema,
    },
    ({context, caller, params}) =>
      removeWaitlistEntry(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: 'assignWaitlistEntry',
      summary: 'Assign a waiting customer to an available technician',
      method: 'post',
      path: '/waitlist/:id/assign',
      access: 'manager',
      params: idParamsSchema,
      body: assignWaitlistEntrySchema,
      response: turnSchema,
      status: 201,
    },
    ({context, caller, params, body}) =>
      assignWaitlistEntry(context, caller, params.id, body.membershipId),
  ),
];
