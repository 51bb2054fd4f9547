import {z} from 'zod';
import {type ErrorCode, FIELD_ISSUES, STATUS_BY_ERROR_CODE} from '../errors.js';

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({id: idSchema});

/** An instant in a response, serialized as ISO 8601 in UTC. */
export const instantSchema = z.date();

export const dateSchema = z.iso.date();

/** For a named schema. `.nullable()` would make its OpenAPI component nullable everywhere. */
export function allowNull<Schema extends z.ZodType>(schema: Schema) {
  return z.union([schema, z.null()]);
}

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[\x21-\x7e]{1,128}$/)
    .optional(),
});

/** In Unicode mode, the surrogate class matches unpaired surrogates only. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Restricts `schema` to text that PostgreSQL can store, with a length counted in code points. */
export function limitText(
  schema: z.ZodString,
  minLength: number,
  maxLength: number,
) {
  return schema
    .superRefine((text, context) => {
      const length = [...text].length;
      if (UNSTORABLE_CHARACTER.test(text)) {
        context.addIssue('Text contains a NUL byte or a lone surrogate.');
      } else if (length < minLength) {
        context.addIssue({
          code: 'too_small',
          origin: 'string',
          minimum: minLength,
        });
      } else if (length > maxLength) {
        context.addIssue({
          code: 'too_big',
          origin: 'string',
          maximum: maxLength,
        });
      }
    })
    .meta({minLength, maxLength});
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, run => (run.includes('\n') ? '\n' : ' '));
}

/** Text that a user types: trimmed, normalized to NFC, and with single spaces and line breaks. */
export function createTextSchema(minLength: number, maxLength: number) {
  const schema = z
    .string()
    .trim()
    .normalize('NFC')
    .overwrite(collapseWhitespace);
  return limitText(schema, minLength, maxLength);
}

export const reasonSchema = createTextSchema(1, 140);

export const acknowledgementSchema = z
  .object({
    isChanged: z
      .boolean()
      .describe('False if the state was already as requested.'),
  })
  .meta({id: 'Acknowledgement'});

export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export const errorSchema = z
  .object({
    code: z
      .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
      .meta({id: 'ErrorCode'}),
    message: z.string(),
    fields: z
      .record(z.string(), z.enum(FIELD_ISSUES).meta({id: 'FieldIssue'}))
      .optional(),
    distanceM: z.number().optional(),
    radiusM: z.number().optional(),
    retryAfterSec: z.number().optional(),
  })
  .meta({id: 'ErrorResponse'});
