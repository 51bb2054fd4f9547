import {z} from 'zod';
import {emailSchema} from './auth.js';
import {createTextSchema, idSchema, instantSchema} from './common.js';
import {MAX_SERVICE_COUNT} from './service.js';

const roleSchema = z
  .enum(['technician', 'manager'])
  .meta({id: 'MembershipRole'});

export const displayNameSchema = createTextSchema(1, 40);

export const membershipSchema = z
  .object({
    id: idSchema,
    shopId: idSchema,
    userId: idSchema.nullable(),
    email: z.string().nullable(),
    displayName: z.string(),
    role: roleSchema,
    status: z
      .enum(['invited', 'active', 'inactive'])
      .meta({id: 'MembershipStatus'}),
    hasAccount: z
      .boolean()
      .describe('False for an invitee and for a technician with no phone.'),
    inviteCode: z
      .string()
      .nullable()
      .describe(
        'Kept after inviteExpiresAt, until it is used, reissued or withdrawn.',
      ),
    inviteExpiresAt: instantSchema.nullable(),
    excludedServiceIds: z.array(idSchema),
  })
  .meta({id: 'Membership'});

export const addStaffSchema = z
  .object({
    displayName: displayNameSchema,
    email: emailSchema
      .optional()
      .describe('Omitted for a technician with no phone.'),
  })
  .meta({id: 'AddStaffRequest'});

export const updateStaffSchema = z
  .object({
    status: z.enum(['active', 'inactive']),
    displayName: displayNameSchema,
    role: roleSchema,
    excludedServiceIds: z
      .array(idSchema)
      .max(MAX_SERVICE_COUNT)
      .overwrite(ids => [...new Set(ids)].sort()),
  })
  .partial()
  .meta({id: 'UpdateStaffRequest'});

export const issueInviteCodeSchema = z
  .object({
    email: emailSchema
      .optional()
      .describe("Replaces the membership's email. Required if it has none."),
  })
  .meta({id: 'IssueInviteCodeRequest'});

export const signInCodeSchema = z
  .object({signInCode: z.string(), expiresAt: instantSchema})
  .meta({id: 'SignInCode'});

export type Membership = z.infer<typeof membershipSchema>;
export type AddStaffRequest = z.infer<typeof addStaffSchema>;
export type UpdateStaffRequest = z.infer<typeof updateStaffSchema>;
export type SignInCode = z.infer<typeof signInCodeSchema>;
