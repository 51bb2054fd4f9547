import {z} from 'zod';
import {allowNull, idSchema, instantSchema, reasonSchema} from './common.js';
import {breakKindSchema} from './shift.js';

/** A request with this many breaks stays within the body size limit. */
const MAX_BREAK_COUNT = 100;

export const MIN_DATE = '2000-01-01';

const instantInputSchema = z.iso
  .datetime({offset: true})
  .refine(text => text >= MIN_DATE, `Must not precede ${MIN_DATE}.`)
  .transform(text => new Date(text));

const shiftSnapshotSchema = z
  .object({
    clockInAt: instantSchema,
    clockOutAt: instantSchema.nullable(),
    breaks: z.array(
      z.object({
        id: idSchema,
        kind: breakKindSchema,
        startAt: instantSchema,
        endAt: instantSchema.nullable(),
      }),
    ),
    workedMin: z.int().describe('At the time of the correction.'),
    breakMin: z.int(),
  })
  .meta({id: 'ShiftSnapshot'});

export const shiftCorrectionSchema = z
  .object({
    id: idSchema,
    shiftId: idSchema,
    correctedByName: z.string(),
    createdAt: instantSchema,
    reason: z.string(),
    before: allowNull(shiftSnapshotSchema).describe(
      'Null if the manager added the shift.',
    ),
    after: shiftSnapshotSchema,
  })
  .meta({id: 'ShiftCorrection'});

export const correctShiftSchema = z
  .object({
    revision: z
      .string()
      .max(64)
      .describe('The revision of the shift that the editor loaded.'),
    clockInAt: instantInputSchema,
    clockOutAt: instantInputSchema
      .nullable()
      .describe('Null leaves an open shift open.'),
    breaks: z
      .array(
        z.object({
          id: idSchema.optional().describe('Omitted for a new break.'),
          startAt: instantInputSchema,
          endAt: instantInputSchema
            .nullable()
            .describe('Null only for the open break.'),
        }),
      )
      .max(MAX_BREAK_COUNT)
      .describe(
        'An omitted break is removed. An unedited automatic break is removed if it starts after clockOutAt, and shortened if it spans it.',
      ),
    reason: reasonSchema,
  })
  .describe('A time in the same minute as its stored value is unchanged.')
  .meta({id: 'CorrectShiftRequest'});

export const addShiftSchema = z
  .object({
    membershipId: idSchema,
    clockInAt: instantInputSchema,
    clockOutAt: instantInputSchema,
    breaks: z
      .array(z.object({startAt: instantInputSchema, endAt: instantInputSchema}))
      .max(MAX_BREAK_COUNT)
      .default([]),
    reason: reasonSchema,
  })
  .meta({id: 'AddShiftRequest'});

export const previewShiftSchema = correctShiftSchema
  .omit({revision: true, reason: true})
  .extend({
    membershipId: idSchema,
    shiftId: idSchema.optional().describe('Omitted for a new shift.'),
  })
  .meta({id: 'PreviewShiftRequest'});

export type ShiftSnapshot = z.infer<typeof shiftSnapshotSchema>;
export type ShiftCorrection = z.infer<typeof shiftCorrectionSchema>;
export type CorrectShiftRequest = z.infer<typeof correctShiftSchema>;
export type AddShiftRequest = z.infer<typeof addShiftSchema>;
export type PreviewShiftRequest = z.infer<typeof previewShiftSchema>;
