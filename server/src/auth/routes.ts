import { HOUR_SEC } from '../http/rateLimiter.js';
import { definePublicRoute, type Route } from '../http/route.js';
import { createGuest } from './createGuest.js';
import { sessionSchema } from './schemas.js';

export const authRoutes: Route[] = [
  definePublicRoute({
    operationId: 'createGuest',
    summary: 'Create a guest user and its token',
    method: 'post',
    path: '/auth/guest',
    rateLimits: [{ name: 'guest', scope: 'address', maxCount: 120, durationSec: HOUR_SEC }],
    response: { status: 201, schema: sessionSchema },
    handle: ({ context }) => createGuest(context),
  }),
];
