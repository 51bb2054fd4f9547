import {z} from 'zod';
import {idSchema} from './common.js';
import {breakKindSchema} from './shift.js';
import {ruleFields} from './shop.js';
import {turnSourceSchema} from './turn.js';

const customerDetails = {serviceName: z.string(), customerLabel: z.string()};

const turnDetails = {
  ...customerDetails,
  turnId: idSchema,
  source: turnSourceSchema,
  credit: z.number(),
};

export const changedRulesSchema = z.object(ruleFields).partial().meta({
  id: 'ChangedRules',
  description: 'The new values of the rules that changed.',
});

/** The changes that every member of the shop can read in the history. */
export const sharedChangeSchema = z
  .discriminatedUnion('action', [
    z.object({
      action: z.enum([
        'shift.opened',
        'shift.closed',
        'break.ended',
        'skills.updated',
      ]),
    }),
    z.object({action: z.literal('rules.updated'), rules: changedRulesSchema}),
    z.object({action: z.literal('break.started'), kind: breakKindSchema}),
    z.object({
      action: z.literal('turn.assigned'),
      ...turnDetails,
      overriddenMembershipId: idSchema
        .nullable()
        .describe('The proposed technician, if the manager chose another.'),
    }),
    z.object({
      action: z.enum([
        'turn.started',
        'turn.finished',
        'turn.cancelled',
        'turn.reopened',
      ]),
      ...turnDetails,
    }),
    z.object({
      action: z.literal('turn.reassigned'),
      ...turnDetails,
      previousMembershipId: idSchema,
      isFinished: z.boolean(),
    }),
    z.object({
      action: z.literal('turn.service_changed'),
      ...turnDetails,
      previousServiceName: z.string(),
      previousCredit: z.number(),
      isFinished: z.boolean(),
    }),
    z.object({
      action: z.literal('credit.adjusted'),
      amount: z.number(),
      reason: z.string(),
    }),
    z.object({action: z.literal('credit.late_arrival'), amount: z.number()}),
    z.object({
      action: z.literal('rotation.moved'),
      fromPosition: z.int(),
      toPosition: z.int(),
    }),
    z.object({
      action: z.enum([
        'waitlist.added',
        'waitlist.updated',
        'waitlist.removed',
      ]),
      ...customerDetails,
    }),
  ])
  .meta({id: 'SharedChange'});

export const SHARED_ACTIONS = sharedChangeSchema.options.flatMap<string>(
  ({shape: {action}}) => ('options' in action ? action.options : action.value),
);

type SharedChange = z.infer<typeof sharedChangeSchema>;

/** The changes that are audited but omitted from the shared history. */
type PrivateChange =
  | {action: 'shop.created' | 'shop.updated'}
  | {action: 'service.created' | 'service.updated'; serviceId: string}
  | {action: 'staff.added' | 'staff.invited' | 'staff.joined'}
  | {action: 'staff.updated' | 'staff.removed' | 'staff.sign_in_code_issued'}
  | {action: 'shift.corrected' | 'shift.added'; shiftId: string};

export type Change = SharedChange | PrivateChange;

export interface AuditEvent {
  /** The membership that acted; null for a server rule or an operator command. */
  actorId: string | null;
  /** The membership that the change concerns; null for a shop-wide change. */
  membershipId: string | null;
  change: Change;
}
