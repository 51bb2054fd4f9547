import {z} from 'zod';

export const registerDeviceSchema = z
  .object({
    token: z.string().regex(/^[\x21-\x7e]{1,512}$/),
    platform: z
      .string()
      .regex(/^[a-z]{1,20}$/)
      .describe('Such as ios or android.'),
  })
  .meta({id: 'RegisterDeviceRequest'});

export type RegisterDeviceRequest = z.infer<typeof registerDeviceSchema>;
