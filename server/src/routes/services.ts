import {z} from 'zod';
import {defineRoute} from '../http/route.js';
import {idParamsSchema} from '../schemas/common.js';
import {
  createServiceSchema,
  createServicesSchema,
  serviceSchema,
  updateServiceSchema,
} from '../schemas/service.js';
import {
  createService,
  createServices,
  listServices,
  updateService,
} from '../services/shops/serviceCatalog.js';

export const serviceRoutes = [
  defineRoute(
    {
      operationId: 'listServices',
      summary: 'List the services in creation order, archived ones included',
      method: 'get',
      path: '/services',
      access: 'member',
      response: z.array(serviceSchema),
    },
    ({context, caller}) => listServices(context, caller.shopId),
  ),
  defineRoute(
    {
      operationId: 'createService',
      summary: 'Create a service',
      method: 'post',
      path: '/services',
      access: 'manager',
      body: createServiceSchema,
      response: serviceSchema,
      status: 201,
    },
    ({context, caller, body}) => createService(context, caller, body),
  ),
  defineRoute(
    {
      operationId: 'createServices',
      summary: 'Create services atomically, skipping names that are taken',
      method: 'post',
      path: '/services/batch',
      access: 'manager',
      body: createServicesSchema,
      response: z.array(serviceSchema),
      status: 201,
    },
    ({context, caller, body}) => createServices(context, caller, body.services),
  ),
  defineRoute(
    {
      operationId: 'updateService',
      summary: 'Edit, archive or restore a service',
      method: 'patch',
      path: '/services/:id',
      access: 'manager',
      params: idParamsSchema,
      body: updateServiceSchema,
      response: serviceSchema,
    },
    ({context, caller, params, body}) =>
      updateService(context, caller, params.id, body),
  ),
];
