import { z } from 'zod';
import { MINUTE_SEC, type RateLimit } from '../http/rateLimiter.js';
import { defineRoute, idParamsSchema, type Route } from '../http/route.js';
import { getVisibleRoom } from '../rooms/access.js';
import { lockRandomRoom, lockRoom } from './lockRoom.js';
import { releaseLock } from './releaseLocks.js';
import { lockSchema, submissionSchema } from './schemas.js';
import { submitSentence } from './submitSentence.js';

const lockLimits: RateLimit[] = [
  { name: 'lock', scope: 'user', maxCount: 60, durationSec: MINUTE_SEC },
];

export const turnRoutes: Route[] = [
  defineRoute({
    operationId: 'lockRoom',
    summary: 'Take the lock for 180 s. A repeated request returns it without extending it',
    method: 'post',
    path: '/rooms/:id/lock',
    params: idParamsSchema,
    rateLimits: lockLimits,
    response: { status: 200, schema: lockSchema },
    errors: ['ROOM_LOCKED', 'CONSECUTIVE_AUTHOR', 'ROOM_NOT_OPEN', 'LOCK_LIMIT_REACHED'],
    handle: ({ context, user, params }) => lockRoom(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'submitSentence',
    summary: 'Add a sentence and release the lock. A refusal keeps the lock',
    method: 'post',
    path: '/rooms/:id/sentences',
    params: idParamsSchema,
    body: z.object({ text: z.string() }),
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: submissionSchema },
    errors: ['LOCK_NOT_HELD', 'SENTENCE_INVALID', 'CONTENT_REJECTED'],
    handle: ({ context, user, params, body, idempotencyKey }) =>
      submitSentence(context, user.id, params.id, body.text, idempotencyKey),
  }),
  defineRoute({
    operationId: 'releaseLock',
    summary: "Release the current user's lock, if there is one",
    method: 'delete',
    path: '/rooms/:id/lock',
    params: idParamsSchema,
    response: { status: 204 },
    async handle({ context, user, params }) {
      await getVisibleRoom(context.database, params.id, user.id);
      await releaseLock(context, user.id, params.id);
    },
  }),
  defineRoute({
    operationId: 'lockRandomRoom',
    summary: 'Take the lock of a random open room',
    method: 'post',
    path: '/rooms/lock-random',
    rateLimits: lockLimits,
    response: { status: 200, schema: lockSchema },
    errors: ['NO_ROOM_AVAILABLE'],
    handle: ({ context, user }) => lockRandomRoom(context, user.id),
  }),
];
