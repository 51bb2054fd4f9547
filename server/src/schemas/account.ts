import {z} from 'zod';
import {codeSchema, currentPasswordSchema} from './auth.js';
import {allowNull, idSchema} from './common.js';
import {shopSchema} from './shop.js';
import {membershipSchema} from './staff.js';

export const accountSchema = z
  .object({
    user: z.object({id: idSchema, email: z.string()}).meta({id: 'User'}),
    membership: allowNull(membershipSchema),
    shop: allowNull(shopSchema),
  })
  .meta({id: 'Account'});

export const deleteAccountSchema = z
  .object({password: currentPasswordSchema})
  .meta({id: 'DeleteAccountRequest'});

export const joinShopSchema = z
  .object({inviteCode: codeSchema})
  .meta({id: 'JoinShopRequest'});

export type Account = z.infer<typeof accountSchema>;
