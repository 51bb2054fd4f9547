import {z} from 'zod';
import {isTimeZoneName} from '../domain/timeZones.js';
import {createTextSchema, idSchema, instantSchema} from './common.js';
import {latitudeSchema, longitudeSchema} from './shift.js';
import {displayNameSchema} from './staff.js';

const profileFields = {
  name: createTextSchema(1, 60),
  addressText: createTextSchema(0, 200),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: z.int().min(50).max(500),
  timeZone: z
    .string()
    .trim()
    .refine(isTimeZoneName, 'Expected an IANA time zone name.'),
};

const breakRuleFields = {
  breakAfterMin: z.int().min(1).max(720),
  breakLengthMin: z.int().min(1).max(120),
};

/** The settings whose change every member can read in the history. */
export const ruleFields = {
  ...breakRuleFields,
  requestCountsAsTurn: z.boolean(),
  appointmentCountsAsTurn: z.boolean(),
  lateArrivalPolicy: z
    .enum(['start_at_zero', 'start_at_minimum'])
    .meta({id: 'LateArrivalPolicy'}),
  maxConcurrentAutoBreaks: z
    .int()
    .min(1)
    .max(200)
    .nullable()
    .describe('Null means no limit.'),
};

export const shopSchema = z
  .object({
    id: idSchema,
    ...profileFields,
    ...ruleFields,
    active: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({id: 'Shop'});

export const createShopSchema = z
  .object({
    displayName: displayNameSchema,
    ...profileFields,
    ...breakRuleFields,
  })
  .partial({breakAfterMin: true, breakLengthMin: true})
  .meta({id: 'CreateShopRequest'});

export const updateShopSchema = z
  .object({...profileFields, ...ruleFields})
  .partial()
  .meta({id: 'UpdateShopRequest'});

export const timeZoneSchema = z
  .object({
    name: z.string().describe('The current IANA name.'),
    longName: z.string().describe('In English, such as Pacific Time.'),
    countryName: z.string(),
    mainCities: z.array(z.string()),
    aliases: z
      .array(z.string())
      .describe('The other IANA names that this entry represents.'),
    offsetMin: z.int().describe('The current offset east of UTC.'),
  })
  .meta({id: 'TimeZone'});

export type Shop = z.infer<typeof shopSchema>;
export type CreateShopRequest = z.infer<typeof createShopSchema>;
export type UpdateShopRequest = z.infer<typeof updateShopSchema>;
export type TimeZone = z.infer<typeof timeZoneSchema>;
