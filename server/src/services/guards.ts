import {
  type ClockedInMember,
  isAvailable,
  type Member,
  type ShopState,
} from '../domain/shopState.js';
import {ApiError, createNotFoundError} from '../errors.js';
import type {Service} from '../schemas/service.js';
import type {MemberActor} from './shopScope.js';

export function getActiveMember(
  state: ShopState,
  membershipId: string,
): Member {
  const member = state.members.find(({id}) => id === membershipId);
  if (!member?.isActive) {
    throw createNotFoundError('Active membership', membershipId);
  }
  return member;
}

export function getAvailableMember(
  state: ShopState,
  membershipId: string,
): ClockedInMember {
  const member = getActiveMember(state, membershipId);
  if (!isAvailable(member)) {
    throw new ApiError(
      'TECHNICIAN_UNAVAILABLE',
      `Membership ${membershipId} is busy, on break or clocked out.`,
    );
  }
  return member;
}

export function assertNoActiveTurn({id, activeTurn}: Member): void {
  if (activeTurn) {
    throw new ApiError(
      'FINISH_TURN_FIRST',
      `Membership ${id} has active turn ${activeTurn.id}.`,
    );
  }
}

export function getService(state: ShopState, serviceId: string): Service {
  const service = state.services.find(({id}) => id === serviceId);
  if (!service) {
    throw createNotFoundError('Service', serviceId);
  }
  return service;
}

export function assertServiceIsOffered(
  state: ShopState,
  serviceId: string,
): void {
  if (getService(state, serviceId).archived) {
    throw new ApiError('SERVICE_ARCHIVED', `Service ${serviceId} is archived.`);
  }
}

/** A technician has access to her own turns and shifts; a manager, to all of the shop's. */
export function assertOwnerOrManager(
  actor: MemberActor,
  record: {id: string; membershipId: string},
): void {
  if (actor.role !== 'manager' && record.membershipId !== actor.membershipId) {
    throw new ApiError(
      'FORBIDDEN',
      `Record ${record.id} belongs to another technician.`,
    );
  }
}
