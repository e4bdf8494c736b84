import { z } from 'zod';

export const userSchema = z
  .object({
    id: z.uuid(),
    isGuest: z.boolean(),
    displayName: z.string(),
    email: z.string().nullable(),
    pro: z.boolean(),
    credits: z.int(),
    creditsResetAt: z.iso.datetime(),
    hasAcceptedRules: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;
