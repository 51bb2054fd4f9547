import {z} from 'zod';
import {createTextSchema, idSchema} from './common.js';

export const MAX_SERVICE_COUNT = 200;

const serviceColorSchema = z
  .enum([
    '#EC4899',
    '#DC2626',
    '#F97316',
    '#EAB308',
    '#84CC16',
    '#15803D',
    '#14B8A6',
    '#38BDF8',
    '#1D4ED8',
    '#A970F7',
    '#8B5E3C',
    '#64748B',
  ])
  .meta({id: 'ServiceColor'});

export const serviceSchema = z
  .object({
    id: idSchema,
    shopId: idSchema,
    name: z.string(),
    colorHex: serviceColorSchema,
    durationMin: z.int(),
    turnWeight: z.number(),
    archived: z.boolean(),
  })
  .meta({id: 'Service'});

export const createServiceSchema = z
  .object({
    name: createTextSchema(1, 40),
    colorHex: serviceColorSchema,
    durationMin: z.int().min(1).max(480),
    turnWeight: z
      .union([0, 0.5, 1, 1.5, 2].map(weight => z.literal(weight)))
      .meta({id: 'TurnWeight'})
      .optional(),
  })
  .meta({id: 'CreateServiceRequest'});

export const createServicesSchema = z
  .object({services: z.array(createServiceSchema).min(1).max(50)})
  .meta({id: 'CreateServicesRequest'});

export const updateServiceSchema = z
  .object({...createServiceSchema.shape, archived: z.boolean()})
  .partial()
  .meta({id: 'UpdateServiceRequest'});

export type Service = z.infer<typeof serviceSchema>;
export type CreateServiceRequest = z.infer<typeof createServiceSchema>;
export type UpdateServiceRequest = z.infer<typeof updateServiceSchema>;
