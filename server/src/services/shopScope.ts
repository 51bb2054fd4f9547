import type {Database} from '../db/database.js';
import type {Member, ShopState} from '../domain/shopState.js';
import {createNotFoundError} from '../errors.js';
import type {AuditEvent} from '../schemas/audit.js';
import type {Service} from '../schemas/service.js';

/** The author of a change to a shop. `membershipId` is null for a job or an operator command. */
export interface Actor {
  shopId: string;
  membershipId: string | null;
}

export interface MemberActor extends Actor {
  membershipId: string;
  role: 'technician' | 'manager';
  timeZone: string;
}

/** What an action receives while it holds the shop's lock. */
export interface ShopScope {
  db: Database;
  now: Date;
  /** The state before the action, with due break transitions applied. */
  state: ShopState;
  /** An action that writes appends at least one event; without one the board is not broadcast. */
  events: AuditEvent[];
}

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

export function getService(state: ShopState, serviceId: string): Service {
  const service = state.services.find(({id}) => id === serviceId);
  if (!service) {
    throw createNotFoundError('Service', serviceId);
  }
  return service;
}
