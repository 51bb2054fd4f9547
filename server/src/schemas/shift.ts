import {z} from 'zod';
import {idSchema, instantSchema} from './common.js';

export const breakKindSchema = z
  .enum(['manual', 'auto'])
  .meta({id: 'BreakKind'});

export const breakSchema = z
  .object({
    id: idSchema,
    shiftId: idSchema,
    kind: breakKindSchema,
    startAt: instantSchema,
    scheduledEndAt: instantSchema,
    endAt: instantSchema.nullable(),
  })
  .meta({id: 'Break'});

export const shiftSchema = z
  .object({
    id: idSchema,
    shopId: idSchema,
    membershipId: idSchema,
    openedBy: idSchema,
    clockInAt: instantSchema,
    clockOutAt: instantSchema.nullable(),
    clockInLat: z.number().nullable(),
    clockInLng: z.number().nullable(),
    clockInAccuracyM: z.number().nullable(),
    distanceM: z.number().nullable(),
    workedMin: z.int(),
    breakMin: z.int(),
    breaks: z.array(breakSchema),
  })
  .meta({id: 'Shift'});

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

export const locationFixSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    accuracy: z.number().nullable(),
  })
  .meta({id: 'LocationFix'});

export const staffClockInSchema = z
  .object({
    fix: locationFixSchema
      .optional()
      .describe("The manager's fix. Optional if she clocked in today."),
  })
  .meta({id: 'StaffClockInRequest'});

export type Break = z.infer<typeof breakSchema>;
export type BreakKind = z.infer<typeof breakKindSchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type LocationFix = z.infer<typeof locationFixSchema>;
