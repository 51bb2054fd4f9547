import {z} from 'zod';
import {idSchema} from './common.js';

export const serviceSchema = z
  .object({
    id: idSchema,
    shopId: idSchema,
    name: z.string(),
    colorHex: z.string(),
    durationMin: z.int(),
    turnWeight: z.number(),
    archived: z.boolean(),
  })
  .meta({id: 'Service'});

export type Service = z.infer<typeof serviceSchema>;
