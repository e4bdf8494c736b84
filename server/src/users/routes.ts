import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.js';
import { getCurrentUser } from './currentUser.js';
import { userSchema } from './schemas.js';
import { users } from './tables.js';

export const userRoutes: Route[] = [
  defineRoute({
    operationId: 'getCurrentUser',
    summary: 'Get the current user',
    method: 'get',
    path: '/me',
    response: { status: 200, schema: userSchema },
    handle: ({ context, user }) => getCurrentUser(context, user.id),
  }),
  defineRoute({
    operationId: 'updateCurrentUser',
    summary: 'Update the current user',
    method: 'patch',
    path: '/me',
    body: z.object({ hasAcceptedRules: z.literal(true).optional() }),
    response: { status: 200, schema: userSchema },
    async handle({ context, user, body }) {
      if (body.hasAcceptedRules) {
        await context.database
          .update(users)
          .set({ rulesAcceptedAt: new Date() })
          .where(eq(users.id, user.id));
      }
      return getCurrentUser(context, user.id);
    },
  }),
];
