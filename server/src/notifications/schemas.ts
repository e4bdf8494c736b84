import { z } from 'zod';
import { pushPlatform } from './tables.js';

const MAX_TOKEN_LENGTH = 1024;

export const pushTokenSchema = z
  .object({
    platform: z.enum(pushPlatform.enumValues),
    // An APNs token becomes part of a request path.
    token: z
      .string()
      .max(MAX_TOKEN_LENGTH)
      .regex(/^[\w:-]+$/),
  })
  .meta({ id: 'PushToken' });

export const pushSettingsSchema = z
  .object({ notifyOnReveal: z.boolean(), notifyOnTurn: z.boolean() })
  .meta({
    id: 'PushSettings',
    description: 'The notifications that this device accepts. Both are false without a push token.',
  });

export type PushToken = z.infer<typeof pushTokenSchema>;
export type PushSettings = z.infer<typeof pushSettingsSchema>;
