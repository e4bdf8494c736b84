import { HOUR_SEC } from '../http/rateLimiter.js';
import { defineRoute, type Route } from '../http/route.js';
import { getCurrentUser } from './currentUser.js';
import { deleteUser } from './deleteUser.js';
import { statisticsSchema, userChangesSchema, userSchema } from './schemas.js';
import { getStatistics } from './statistics.js';
import { updateUser } from './updateUser.js';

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
    summary: 'Set a nickname or accept the community rules',
    method: 'patch',
    path: '/me',
    body: userChangesSchema,
    rateLimits: [{ name: 'userUpdate', scope: 'user', maxCount: 30, durationSec: HOUR_SEC }],
    response: { status: 200, schema: userSchema },
    errors: ['DISPLAY_NAME_INVALID'],
    async handle({ context, user, body }) {
      await updateUser(context, user.id, body);
      return getCurrentUser(context, user.id);
    },
  }),
  defineRoute({
    operationId: 'deleteCurrentUser',
    summary: 'Delete the current user, keeping their sentences and tracks anonymously',
    method: 'delete',
    path: '/me',
    acceptsBannedUser: true,
    response: { status: 204 },
    handle: ({ context, user }) => deleteUser(context, user.id),
  }),
  defineRoute({
    operationId: 'getStatistics',
    summary: "Get the current user's writing statistics",
    method: 'get',
    path: '/me/statistics',
    response: { status: 200, schema: statisticsSchema },
    handle: ({ context, user }) => getStatistics(context.database, user.id),
  }),
];
