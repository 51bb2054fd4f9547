import {z} from 'zod';
import {boardSchema} from './board.js';
import {idSchema, instantSchema} from './common.js';
import {breakKindSchema} from './shift.js';

const boardEventSchema = z
  .object({
    type: z.enum(['turn.assigned', 'turn.updated', 'rotation.changed']),
    shopId: idSchema,
    payload: z.object({board: boardSchema, turnId: idSchema.optional()}),
    at: instantSchema,
  })
  .meta({id: 'BoardEvent'});

/** Carries data only; the app writes the notification in the user's language. */
const pushPayloadSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.enum(['turn.assigned', 'turn.cancelled']),
      turnId: idSchema,
      serviceName: z.string(),
      customerLabel: z.string(),
    }),
    z.object({type: z.literal('rotation.next')}),
    z.object({
      type: z.literal('break.started'),
      kind: breakKindSchema,
      lengthMin: z.int(),
    }),
    z.object({type: z.literal('break.ended')}),
  ])
  .meta({id: 'PushPayload'});

export const liveMessageSchema = z
  .discriminatedUnion('type', [
    boardEventSchema,
    z.object({
      type: z.literal('heartbeat'),
      version: z.int(),
      serverTime: instantSchema,
    }),
    z.object({type: z.literal('push'), payload: pushPayloadSchema}),
    z
      .object({type: z.literal('account.changed')})
      .describe('The response of GET /me may have changed.'),
  ])
  .meta({id: 'LiveMessage'});

export type BoardEvent = z.infer<typeof boardEventSchema>;
export type PushPayload = z.infer<typeof pushPayloadSchema>;
export type LiveMessage = z.infer<typeof liveMessageSchema>;
