import {z} from 'zod';
import {sharedChangeSchema} from './audit.js';
import {allowNull, dateSchema, idSchema, instantSchema} from './common.js';

const historyMemberSchema = z
  .object({membershipId: idSchema, displayName: z.string()})
  .meta({id: 'HistoryMember'});

const historyEntrySchema = z
  .object({
    id: z.string(),
    at: instantSchema,
    actor: allowNull(historyMemberSchema).describe('Null for a server rule.'),
    subject: allowNull(historyMemberSchema).describe(
      'Null for a shop-wide change.',
    ),
    overriddenMember: allowNull(historyMemberSchema).describe(
      'The member of change.overriddenMembershipId.',
    ),
    previousMember: allowNull(historyMemberSchema).describe(
      'The member of change.previousMembershipId.',
    ),
    change: sharedChangeSchema,
  })
  .meta({id: 'HistoryEntry'});

export const historySchema = z
  .object({
    businessDate: dateSchema,
    entries: z.array(historyEntrySchema).describe('Newest first.'),
    hasMore: z.boolean().describe('True if limit omitted older entries.'),
  })
  .meta({id: 'History'});

export const historyQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(5000).default(200),
});

export type HistoryMember = z.infer<typeof historyMemberSchema>;
export type History = z.infer<typeof historySchema>;
