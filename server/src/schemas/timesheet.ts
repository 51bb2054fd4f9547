import {z} from 'zod';
import {countDates} from '../domain/time.js';
import {allowNull, dateSchema, idSchema, instantSchema} from './common.js';
import {shiftSchema} from './shift.js';
import {MIN_DATE, shiftCorrectionSchema} from './shiftCorrection.js';

const MAX_DATE = '2999-12-31';
const MAX_RANGE_DAYS = 93;

export const dateInputSchema = dateSchema.refine(
  date => date >= MIN_DATE && date <= MAX_DATE,
  `Must be between ${MIN_DATE} and ${MAX_DATE}.`,
);

export const dateRangeSchema = z
  .object({
    from: dateInputSchema,
    to: dateInputSchema.describe(
      `Included. The range has at most ${MAX_RANGE_DAYS} days.`,
    ),
  })
  .superRefine((range, context) => {
    const dayCount = countDates(range);
    const issue = {
      origin: 'date',
      path: ['to'],
      message: `The range must have 1 to ${MAX_RANGE_DAYS} days, not ${dayCount}.`,
    };
    if (dayCount < 1) {
      context.addIssue({...issue, code: 'too_small', minimum: 1});
    } else if (dayCount > MAX_RANGE_DAYS) {
      context.addIssue({...issue, code: 'too_big', maximum: MAX_RANGE_DAYS});
    }
  });

const exportLanguageSchema = z.enum(['en', 'vi', 'es']);

export const exportQuerySchema = dateRangeSchema.safeExtend({
  language: exportLanguageSchema.default('en'),
});

export const workTotalsSchema = z.object({
  workedMin: z.int(),
  breakMin: z.int(),
  turnCount: z.int().describe('The number of finished turns.'),
});

const attentionReasonSchema = z
  .enum(['open_from_earlier_date', 'longer_than_16_hours'])
  .meta({id: 'AttentionReason'});

export const shiftRecordSchema = z
  .object({
    ...shiftSchema.shape,
    ...workTotalsSchema.shape,
    displayName: z.string(),
    date: dateSchema.describe("The date of clockInAt in the shop's zone."),
    shortBreakMin: z.int().describe('Minutes in breaks of 20 minutes or less.'),
    attentionReason: allowNull(attentionReasonSchema),
    corrections: z.array(shiftCorrectionSchema).describe('Oldest first.'),
    revision: z.string().describe('Changes with the times and the breaks.'),
  })
  .meta({id: 'ShiftRecord'});

export const shiftPreviewSchema = shiftRecordSchema
  .pick({workedMin: true, breakMin: true, attentionReason: true})
  .extend({
    droppedBreakIds: z
      .array(idSchema)
      .describe('The requested breaks that clockOutAt removes.'),
    shortenedBreakIds: z
      .array(idSchema)
      .describe('The requested breaks that clockOutAt ends early.'),
  })
  .meta({id: 'ShiftPreview'});

const periodShape = {
  from: dateSchema,
  to: dateSchema,
  serverTime: instantSchema,
  ...workTotalsSchema.shape,
};

const staffShape = {
  membershipId: idSchema,
  displayName: z.string(),
  isActive: z.boolean(),
};

const timesheetRowSchema = z
  .object({
    ...staffShape,
    ...workTotalsSchema.shape,
    days: z
      .array(z.object({date: dateSchema, workedMin: z.int()}))
      .describe('Every date of the range.'),
  })
  .meta({id: 'TimesheetRow'});

export const timesheetSchema = z
  .object({
    ...periodShape,
    attentionShifts: z
      .array(shiftRecordSchema)
      .describe(
        'The flagged shifts of the range and every flagged open shift, oldest first.',
      ),
    staff: z
      .array(timesheetRowSchema)
      .describe('Active members and anyone with a shift in the range.'),
  })
  .meta({id: 'Timesheet'});

const timesheetDaySchema = z
  .object({
    date: dateSchema,
    ...workTotalsSchema.shape,
    shifts: z.array(shiftRecordSchema),
  })
  .meta({id: 'TimesheetDay'});

export const staffTimesheetSchema = z
  .object({
    ...staffShape,
    ...periodShape,
    days: z.array(timesheetDaySchema).describe('Every date of the range.'),
  })
  .meta({id: 'StaffTimesheet'});

export type ExportLanguage = z.infer<typeof exportLanguageSchema>;
export type WorkTotals = z.infer<typeof workTotalsSchema>;
export type AttentionReason = z.infer<typeof attentionReasonSchema>;
export type ShiftRecord = z.infer<typeof shiftRecordSchema>;
export type ShiftPreview = z.infer<typeof shiftPreviewSchema>;
export type Timesheet = z.infer<typeof timesheetSchema>;
export type TimesheetDay = z.infer<typeof timesheetDaySchema>;
export type StaffTimesheet = z.infer<typeof staffTimesheetSchema>;
