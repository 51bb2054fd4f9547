import {z} from 'zod';
import {allowNull, dateSchema, idSchema, instantSchema} from './common.js';
import {serviceSchema} from './service.js';
import {breakSchema} from './shift.js';
import {turnSchema, turnSourceSchema} from './turn.js';

const positionReasonSchema = z
  .enum([
    'moved_by_manager',
    'fewer_turns',
    'free_longer',
    'clocked_in_earlier',
    'tie_break',
  ])
  .meta({id: 'PositionReason'});

const finishedTurnSchema = turnSchema
  .pick({
    id: true,
    serviceId: true,
    customerLabel: true,
    source: true,
    credit: true,
  })
  .extend({startedAt: instantSchema, endedAt: instantSchema})
  .meta({id: 'FinishedTurn'});

export const creditAdjustmentSchema = z
  .object({
    id: idSchema,
    membershipId: idSchema,
    kind: z.enum(['manual', 'late_arrival']),
    amount: z.number(),
    reason: z.string(),
    createdAt: instantSchema,
  })
  .meta({id: 'CreditAdjustment'});

const turnRecordSchema = z
  .object({
    membershipId: idSchema,
    displayName: z.string(),
    turnsToday: z.int().describe('The number of turns finished today.'),
    turnCredit: z
      .number()
      .describe('The credits of finishedTurns plus the adjustments.'),
    lastTurnEndedAt: instantSchema.nullable(),
    finishedTurns: z.array(finishedTurnSchema),
    adjustments: z.array(creditAdjustmentSchema),
    excludedServiceIds: z.array(idSchema),
    isReassignable: z
      .boolean()
      .describe(
        'True if a finished turn can move to this member, who must be active and have a shift today.',
      ),
  })
  .meta({id: 'TurnRecord'});

const rotationEntrySchema = z
  .object({
    ...turnRecordSchema.shape,
    shopId: idSchema,
    status: z
      .enum(['available', 'busy', 'on_break'])
      .meta({id: 'RotationStatus'}),
    position: z.int(),
    shiftId: idSchema,
    clockInAt: instantSchema,
    clockInDate: dateSchema,
    availableSince: instantSchema.describe(
      'The latest of clock-in, the last break end and the last finish.',
    ),
    openBreak: allowNull(breakSchema),
    autoBreakDueAt: instantSchema.nullable(),
    ahead: z
      .array(
        z.object({reason: positionReasonSchema, positions: z.array(z.int())}),
      )
      .describe('The available entries that precede an available entry.'),
    returnPosition: z
      .int()
      .nullable()
      .describe('Her position if her turn or break ended now.'),
    expectedFreeAt: instantSchema.nullable(),
  })
  .meta({id: 'RotationEntry'});

export const waitlistEntrySchema = z
  .object({
    id: idSchema,
    serviceId: idSchema,
    requestedMembershipId: idSchema.nullable(),
    customerLabel: z.string(),
    note: z.string(),
    source: turnSourceSchema,
    createdAt: instantSchema,
  })
  .meta({id: 'WaitlistEntry'});

const waitingCustomerSchema = z
  .object({
    ...waitlistEntrySchema.shape,
    proposedMembershipId: idSchema
      .nullable()
      .describe('The technician who can take this customer now.'),
    expectedStartAt: instantSchema
      .nullable()
      .describe('Null if no suitable technician is clocked in.'),
  })
  .meta({id: 'WaitingCustomer'});

const boardServiceSchema = z
  .object({
    ...serviceSchema.shape,
    proposedMembershipId: idSchema
      .nullable()
      .describe('The first available technician who does this service.'),
  })
  .meta({id: 'BoardService'});

export const boardSchema = z
  .object({
    shopId: idSchema,
    version: z.int(),
    serverTime: instantSchema,
    businessDate: dateSchema,
    rotation: z.array(rotationEntrySchema),
    offDuty: z
      .array(turnRecordSchema)
      .describe(
        'Members with no open shift who are active or have a record today.',
      ),
    activeTurns: z.array(turnSchema),
    services: z.array(boardServiceSchema),
    waitlist: z.array(waitingCustomerSchema),
  })
  .meta({id: 'Board'});

export const moveTechnicianSchema = z
  .object({membershipId: idSchema, targetPosition: z.int().min(1)})
  .meta({id: 'MoveTechnicianRequest'});

export type PositionReason = z.infer<typeof positionReasonSchema>;
export type FinishedTurn = z.infer<typeof finishedTurnSchema>;
export type CreditAdjustment = z.infer<typeof creditAdjustmentSchema>;
export type TurnRecord = z.infer<typeof turnRecordSchema>;
export type RotationEntry = z.infer<typeof rotationEntrySchema>;
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;
export type WaitingCustomer = z.infer<typeof waitingCustomerSchema>;
export type Board = z.infer<typeof boardSchema>;
export type MoveTechnicianRequest = z.infer<typeof moveTechnicianSchema>;
