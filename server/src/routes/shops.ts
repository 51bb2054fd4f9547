import {z} from 'zod';
import {listTimeZones} from '../domain/timeZones.js';
import {defineRoute} from '../http/route.js';
import {
  createShopSchema,
  shopSchema,
  timeZoneSchema,
  updateShopSchema,
} from '../schemas/shop.js';
import {createShop, updateShop} from '../services/shops/shops.js';

export const shopRoutes = [
  defineRoute(
    {
      operationId: 'createShop',
      summary: 'Create a shop with the caller as its manager',
      method: 'post',
      path: '/shops',
      access: 'user',
      body: createShopSchema,
      response: shopSchema,
      status: 201,
    },
    ({context, caller, body}) => createShop(context, caller, body),
  ),
  defineRoute(
    {
      operationId: 'updateShop',
      summary: "Change the shop's settings",
      method: 'patch',
      path: '/shop',
      access: 'manager',
      body: updateShopSchema,
      response: shopSchema,
    },
    ({context, caller, body}) => updateShop(context, caller, body),
  ),
  defineRoute(
    {
      operationId: 'listTimeZones',
      summary: 'List the time zones that a shop can choose from',
      method: 'get',
      path: '/time-zones',
      access: 'user',
      response: z.array(timeZoneSchema),
    },
    async ({context}) => listTimeZones(context.clock.now()),
  ),
];
