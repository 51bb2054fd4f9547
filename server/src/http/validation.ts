import type {z} from 'zod';
import {ApiError, type FieldIssue} from '../errors.js';

/** Bounds the error response for a body with many invalid array elements. */
const MAX_REPORTED_ISSUES = 20;

function getFieldIssue({code}: z.core.$ZodIssue): FieldIssue {
  return code === 'too_small' || code === 'too_big' ? code : 'invalid';
}

export function parseInput(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fields: Record<string, FieldIssue> = {};
  const messages = [];
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    const path = issue.path.join('.') || 'body';
    fields[path] ??= getFieldIssue(issue);
    messages.push(`${path}: ${issue.message}`);
  }
  throw new ApiError('VALIDATION_FAILED', messages.join('; '), {fields});
}

/** A malformed id cannot identify a resource, so it gets the same answer as an unknown id. */
export function parsePathParams(schema: z.ZodType, params: unknown): unknown {
  const result = schema.safeParse(params);
  if (!result.success) {
    throw new ApiError('NOT_FOUND', 'A path parameter is not a valid id.');
  }
  return result.data;
}
