import type {Context} from '../../context.js';
import {ApiError} from '../../errors.js';
import {
  type CreateServiceRequest,
  MAX_SERVICE_COUNT,
  type Service,
  type UpdateServiceRequest,
} from '../../schemas/service.js';
import {getChangedFields} from '../changedFields.js';
import {getService} from '../guards.js';
import type {MemberActor, ShopScope} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';

export function listServices(
  {db}: Context,
  shopId: string,
): Promise<Service[]> {
  return db
    .selectFrom('services')
    .selectAll()
    .where('shopId', '=', shopId)
    .orderBy('sequenceNumber')
    .execute();
}

function isNameTaken(services: Service[], name: string): boolean {
  return services.some(
    service =>
      !service.archived && service.name.toLowerCase() === name.toLowerCase(),
  );
}

function assertNameIsFree(services: Service[], name: string): void {
  if (isNameTaken(services, name)) {
    throw new ApiError(
      'SERVICE_NAME_TAKEN',
      'An unarchived service has this name.',
    );
  }
}

function assertServiceCount(serviceCount: number): void {
  if (serviceCount > MAX_SERVICE_COUNT) {
    throw new ApiError(
      'SERVICE_LIMIT_REACHED',
      `A shop has at most ${MAX_SERVICE_COUNT} services, archived ones included.`,
    );
  }
}

async function insertService(
  {db, events}: ShopScope,
  actor: MemberActor,
  request: CreateServiceRequest,
): Promise<Service> {
  const service = await db
    .insertInto('services')
    .values({...request, shopId: actor.shopId})
    .returningAll()
    .executeTakeFirstOrThrow();
  events.push({
    actorId: actor.membershipId,
    membershipId: null,
    change: {action: 'service.created', serviceId: service.id},
  });
  return service;
}

export function createService(
  context: Context,
  actor: MemberActor,
  request: CreateServiceRequest,
): Promise<Service> {
  return runShopTransaction(context, actor, async scope => {
    assertNameIsFree(scope.state.services, request.name);
    assertServiceCount(scope.state.services.length + 1);
    return insertService(scope, actor, request);
  });
}

/** Skips the names that are taken and returns the services that it created. */
export function createServices(
  context: Context,
  actor: MemberActor,
  requests: CreateServiceRequest[],
): Promise<Service[]> {
  return runShopTransaction(context, actor, async scope => {
    const services = [...scope.state.services];
    for (const request of requests) {
      if (!isNameTaken(services, request.name)) {
        assertServiceCount(services.length + 1);
        services.push(await insertService(scope, actor, request));
      }
    }
    return services.slice(scope.state.services.length);
  });
}

export function updateService(
  context: Context,
  actor: MemberActor,
  serviceId: string,
  patch: UpdateServiceRequest,
): Promise<Service> {
  return runShopTransaction(context, actor, async ({db, state, events}) => {
    const service = getService(state, serviceId);
    if (getChangedFields(service, patch).length === 0) {
      return service;
    }
    const {name, archived} = {...service, ...patch};
    if (!archived) {
      assertNameIsFree(
        state.services.filter(({id}) => id !== serviceId),
        name,
      );
    }
    events.push({
      actorId: actor.membershipId,
      membershipId: null,
      change: {action: 'service.updated', serviceId},
    });
    return db
      .updateTable('services')
      .set(patch)
      .where('id', '=', serviceId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
