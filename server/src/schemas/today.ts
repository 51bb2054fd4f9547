import {z} from 'zod';
import {allowNull, dateSchema, idSchema, instantSchema} from './common.js';
import {
  dateInputSchema,
  shiftRecordSchema,
  workTotalsSchema,
} from './timesheet.js';
import {turnSchema} from './turn.js';

export const todayQuerySchema = z.object({
  date: dateInputSchema.optional().describe("Default: the shop's today."),
});

const serviceLabelShape = {serviceName: z.string(), colorHex: z.string()};

const shiftTurnSchema = z
  .object({...turnSchema.shape, ...serviceLabelShape})
  .meta({id: 'ShiftTurn'});

const shiftTurnsSchema = z
  .array(shiftTurnSchema)
  .describe('Finished and active turns, in order of assignment.');

const serviceTotalSchema = z
  .object({serviceId: idSchema, ...serviceLabelShape, turnCount: z.int()})
  .meta({id: 'ServiceTotal'});

export const todaySchema = z
  .object({
    date: dateSchema,
    serverTime: instantSchema,
    ...workTotalsSchema.shape,
    shifts: z
      .array(shiftRecordSchema)
      .describe('The shifts that started on this date.'),
    turns: shiftTurnsSchema,
    serviceTotals: z
      .array(serviceTotalSchema)
      .describe('Finished turns per service, largest count first.'),
    week: z
      .object({from: dateSchema, to: dateSchema, ...workTotalsSchema.shape})
      .describe('The Monday-to-Sunday week that contains this date.'),
  })
  .meta({id: 'Today'});

export const currentShiftSchema = z
  .object({
    date: dateSchema.describe("The shop's today."),
    serverTime: instantSchema,
    shift: allowNull(shiftRecordSchema),
    turns: shiftTurnsSchema,
    earlierWorkedMin: z
      .int()
      .describe('The minutes of the closed shifts that started today.'),
  })
  .meta({id: 'CurrentShift'});

export type ShiftTurn = z.infer<typeof shiftTurnSchema>;
export type ServiceTotal = z.infer<typeof serviceTotalSchema>;
export type Today = z.infer<typeof todaySchema>;
export type CurrentShift = z.infer<typeof currentShiftSchema>;
