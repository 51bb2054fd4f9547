import {defineRoute} from '../http/route.js';
import {
  changePasswordSchema,
  registerSchema,
  resetPasswordSchema,
  sessionTokenSchema,
  signInSchema,
} from '../schemas/auth.js';
import {
  changePassword,
  registerUser,
  resetPassword,
  signIn,
  signOut,
} from '../services/accounts/auth.js';

export const authRoutes = [
  defineRoute(
    {
      operationId: 'register',
      summary: 'Create an account and a session',
      method: 'post',
      path: '/auth/register',
      access: 'public',
      body: registerSchema,
      response: sessionTokenSchema,
      status: 201,
    },
    ({context, body, clientAddress}) =>
      registerUser(context, body, clientAddress),
  ),
  defineRoute(
    {
      operationId: 'signIn',
      summary: 'Create a session',
      method: 'post',
      path: '/auth/login',
      access: 'public',
      body: signInSchema,
      response: sessionTokenSchema,
    },
    ({context, body, clientAddress}) => signIn(context, body, clientAddress),
  ),
  defineRoute(
    {
      operationId: 'signOut',
      summary: 'Revoke this session and delete its device token',
      method: 'post',
      path: '/auth/logout',
      access: 'user',
    },
    ({context, caller}) => signOut(context, caller),
  ),
  defineRoute(
    {
      operationId: 'resetPassword',
      summary: 'Set a password with a sign-in code and replace all sessions',
      method: 'post',
      path: '/auth/reset-password',
      access: 'public',
      body: resetPasswordSchema,
      response: sessionTokenSchema,
    },
    ({context, body, clientAddress}) =>
      resetPassword(context, body, clientAddress),
  ),
  defineRoute(
    {
      operationId: 'changePassword',
      summary: 'Change the password and revoke the other sessions',
      method: 'post',
      path: '/auth/change-password',
      access: 'user',
      body: changePasswordSchema,
    },
    ({context, caller, body, clientAddress}) =>
      changePassword(context, caller, body, clientAddress),
  ),
];
