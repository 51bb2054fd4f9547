import {z} from 'zod';
import {idSchema} from './common.js';
import {customerLabelSchema, noteSchema, turnSourceSchema} from './turn.js';

export const addWaitlistEntrySchema = z
  .object({
    serviceId: idSchema,
    requestedMembershipId: idSchema.nullable().default(null),
    customerLabel: customerLabelSchema.default(''),
    note: noteSchema.default(''),
    source: turnSourceSchema.default('walk_in'),
  })
  .meta({
    id: 'AddWaitlistEntryRequest',
    description:
      'Unless source is appointment, it is derived from requestedMembershipId.',
  });

export const updateWaitlistEntrySchema = z
  .object({
    serviceId: idSchema,
    requestedMembershipId: idSchema.nullable(),
    customerLabel: customerLabelSchema,
    note: noteSchema,
    source: turnSourceSchema,
  })
  .partial()
  .meta({id: 'UpdateWaitlistEntryRequest'});

export const assignWaitlistEntrySchema = z
  .object({membershipId: idSchema})
  .meta({id: 'AssignWaitlistEntryRequest'});

export type AddWaitlistEntryRequest = z.infer<typeof addWaitlistEntrySchema>;
export type UpdateWaitlistEntryRequest = z.infer<
  typeof updateWaitlistEntrySchema
>;
