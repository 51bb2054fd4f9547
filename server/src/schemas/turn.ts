import {z} from 'zod';
import {createTextSchema, idSchema, instantSchema} from './common.js';

const turnStatusSchema = z
  .enum(['assigned', 'in_progress', 'done', 'cancelled'])
  .meta({id: 'TurnStatus'});

export const turnSourceSchema = z
  .enum(['walk_in', 'customer_request', 'appointment'])
  .meta({id: 'TurnSource'});

export const turnSchema = z
  .object({
    id: idSchema,
    shopId: idSchema,
    serviceId: idSchema,
    membershipId: idSchema,
    shiftId: idSchema,
    customerLabel: z.string(),
    note: z.string(),
    status: turnStatusSchema,
    source: turnSourceSchema,
    turnWeight: z.number().describe("The service's weight at assignment."),
    credit: z
      .number()
      .describe('turnWeight, or 0 if the shop did not count this source.'),
    assignedAt: instantSchema,
    startedAt: instantSchema.nullable(),
    endedAt: instantSchema.nullable(),
    assignedBy: idSchema,
  })
  .meta({id: 'Turn'});

export const customerLabelSchema = createTextSchema(0, 30);

export const noteSchema = createTextSchema(0, 140);

export const assignTurnSchema = z
  .object({
    serviceId: idSchema,
    membershipId: idSchema,
    customerLabel: customerLabelSchema.default(''),
    note: noteSchema.default(''),
    source: turnSourceSchema.default('walk_in'),
  })
  .meta({id: 'AssignTurnRequest'});

export type Turn = z.infer<typeof turnSchema>;
export type TurnSource = z.infer<typeof turnSourceSchema>;
export type AssignTurnRequest = z.infer<typeof assignTurnSchema>;
