import { z } from 'zod';
import { userSchema } from '../users/schemas.js';

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
