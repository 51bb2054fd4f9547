import type {Database} from '../db/database.js';
import type {ShopState} from '../domain/shopState.js';
import type {AuditEvent} from '../schemas/audit.js';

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
