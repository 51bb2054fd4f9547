import {z} from 'zod';
import {createTextSchema, limitText} from './common.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

/** Never trimmed. NFC makes an accented letter match whichever keyboard composed it. */
function createPasswordSchema(minLength: number) {
  return limitText(z.string().normalize('NFC'), minLength, 128);
}

const newPasswordSchema = createPasswordSchema(10);

export const currentPasswordSchema = createPasswordSchema(1);

export const codeSchema = createTextSchema(6, 20)
  .overwrite(code => code.replace(/[\s\p{Dash}]/gu, '').toUpperCase())
  .describe('6 characters. Case, spaces and hyphens are ignored.');

export const registerSchema = z
  .object({email: emailSchema, password: newPasswordSchema})
  .meta({id: 'RegisterRequest'});

export const signInSchema = z
  .object({email: emailSchema, password: currentPasswordSchema})
  .meta({id: 'SignInRequest'});

export const resetPasswordSchema = z
  .object({
    email: emailSchema,
    signInCode: codeSchema,
    newPassword: newPasswordSchema,
  })
  .meta({id: 'ResetPasswordRequest'});

export const changePasswordSchema = z
  .object({
    currentPassword: currentPasswordSchema,
    newPassword: newPasswordSchema,
  })
  .meta({id: 'ChangePasswordRequest'});

export const sessionTokenSchema = z
  .object({token: z.string()})
  .meta({id: 'SessionToken'});

export type Credentials = z.infer<typeof signInSchema>;
export type ResetPasswordRequest = z.infer<typeof resetPasswordSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordSchema>;
export type SessionToken = z.infer<typeof sessionTokenSchema>;
