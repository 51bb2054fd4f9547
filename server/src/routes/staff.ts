import {z} from 'zod';
import {defineRoute} from '../http/route.js';
import {idempotencyHeadersSchema, idParamsSchema} from '../schemas/common.js';
import {
  addStaffSchema,
  issueInviteCodeSchema,
  membershipSchema,
  signInCodeSchema,
  updateStaffSchema,
} from '../schemas/staff.js';
import {issueInviteCode, withdrawInvite} from '../services/staff/invites.js';
import {
  addStaff,
  issueSignInCode,
  listStaff,
  removeStaff,
  updateStaff,
} from '../services/staff/staff.js';

export const staffRoutes = [
  defineRoute(
    {
      operationId: 'listStaff',
      summary: 'List the memberships that are not removed, by name',
      method: 'get',
      path: '/staff',
      access: 'manager',
      response: z.array(membershipSchema),
    },
    ({context, caller}) => listStaff(context, caller.shopId),
  ),
  defineRoute(
    {
      operationId: 'addStaff',
      summary: 'Invite a technician, or add one who has no phone',
      method: 'post',
      path: '/staff',
      access: 'manager',
      headers: idempotencyHeadersSchema,
      body: addStaffSchema,
      response: membershipSchema,
      status: 201,
    },
    ({context, caller, body, headers}) =>
      addStaff(context, caller, body, headers['idempotency-key']),
  ),
  defineRoute(
    {
      operationId: 'updateStaff',
      summary: "Change a member's status, name, role or skills",
      method: 'patch',
      path: '/staff/:id',
      access: 'manager',
      params: idParamsSchema,
      body: updateStaffSchema,
      response: membershipSchema,
    },
    ({context, caller, params, body}) =>
      updateStaff(context, caller, params.id, body),
  ),
  defineRoute(
    {
      operationId: 'removeStaff',
      summary: 'Remove a member and keep her history',
      method: 'delete',
      path: '/staff/:id',
      access: 'manager',
      params: idParamsSchema,
    },
    ({context, caller, params}) => removeStaff(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: 'issueInviteCode',
      summary: 'Issue an invite code for a membership that has no account',
      method: 'post',
      path: '/staff/:id/invite-code',
      access: 'manager',
      params: idParamsSchema,
      body: issueInviteCodeSchema,
      response: membershipSchema,
    },
    ({context, caller, params, body}) =>
      issueInviteCode(context, caller, params.id, body.email),
  ),
  defineRoute(
    {
      operationId: 'withdrawInvite',
      summary: 'Withdraw an invite',
      method: 'delete',
      path: '/staff/:id/invite-code',
      access: 'manager',
      params: idParamsSchema,
    },
    ({context, caller, params}) => withdrawInvite(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: 'issueSignInCode',
      summary: 'Issue a password reset code for an active technician',
      method: 'post',
      path: '/staff/:id/sign-in-code',
      access: 'manager',
      params: idParamsSchema,
      response: signInCodeSchema,
    },
    ({context, caller, params}) => issueSignInCode(context, caller, params.id),
  ),
];
