import {z} from 'zod';
import {idSchema, reasonSchema} from './common.js';

const MAX_ADJUSTMENT = 5;

export const reassignTurnSchema = z
  .object({membershipId: idSchema})
  .meta({id: 'ReassignTurnRequest'});

export const changeTurnServiceSchema = z
  .object({serviceId: idSchema})
  .meta({id: 'ChangeTurnServiceRequest'});

export const adjustCreditSchema = z
  .object({
    amount: z
      .number()
      .min(-MAX_ADJUSTMENT)
      .max(MAX_ADJUSTMENT)
      // multipleOf() has a floating-point tolerance, and credits are compared exactly.
      .refine(
        amount => amount !== 0 && Number.isInteger(amount * 2),
        'amount must be a non-zero multiple of 0.5.',
      )
      .meta({multipleOf: 0.5, description: 'Added to turnCredit. Not 0.'}),
    reason: reasonSchema,
  })
  .meta({id: 'AdjustCreditRequest'});

export type AdjustCreditRequest = z.infer<typeof adjustCreditSchema>;
