import { z } from 'zod';
import { extractEmailCode, parseEmailAddress } from '../text/email.js';
import { userSchema } from '../users/schemas.js';

export const emailRequestSchema = z.object({
  email: z
    .string()
    .transform(parseEmailAddress)
    .pipe(z.string('Expected one email address'))
    .describe('Trimmed and case-insensitive.'),
});

export const emailVerificationSchema = emailRequestSchema.extend({
  code: z.string().transform(extractEmailCode),
});

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
