import {defineRoute} from '../http/route.js';
import {
  accountSchema,
  deleteAccountSchema,
  joinShopSchema,
} from '../schemas/account.js';
import {deleteAccount, getAccount} from '../services/accounts/account.js';
import {joinShop} from '../services/staff/invites.js';

export const accountRoutes = [
  defineRoute(
    {
      operationId: 'getAccount',
      summary: "Get the caller's user, membership and shop",
      method: 'get',
      path: '/me',
      access: 'user',
      response: accountSchema,
    },
    ({context, caller}) => getAccount(context, caller),
  ),
  defineRoute(
    {
      operationId: 'deleteAccount',
      summary: "Delete the caller's account; her shop keeps the history",
      method: 'delete',
      path: '/me',
      access: 'user',
      body: deleteAccountSchema,
    },
    ({context, caller, body, clientAddress}) =>
      deleteAccount(context, caller, body.password, clientAddress),
  ),
  defineRoute(
    {
      operationId: 'joinShop',
      summary: 'Accept an invite',
      method: 'post',
      path: '/join',
      access: 'user',
      body: joinShopSchema,
      response: accountSchema,
    },
    ({context, caller, body, clientAddress}) =>
      joinShop(context, caller, body.inviteCode, clientAddress),
  ),
];
