import { z } from 'zod';
import { HOUR_SEC } from '../http/rateLimiter.js';
import { defineRoute, idParamsSchema, type Route } from '../http/route.js';
import { getRoom } from '../rooms/roomView.js';
import { roomSchema } from '../rooms/schemas.js';
import { setLike } from './likes.js';
import { setPublication } from './publication.js';
import { retryFailedMedia } from './retryMedia.js';
import { getReveal } from './revealView.js';
import { revealSchema } from './schemas.js';

export const revealRoutes: Route[] = [
  defineRoute({
    operationId: 'getReveal',
    summary: 'Get the title, recap, awards and media of a complete story',
    method: 'get',
    path: '/rooms/:id/reveal',
    params: idParamsSchema,
    response: { status: 200, schema: revealSchema },
    errors: ['ROOM_NOT_REVEALED'],
    handle: ({ context, user, params }) => getReveal(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'retryRevealMedia',
    summary: 'Request a failed song or cover again, at no cost',
    method: 'post',
    path: '/rooms/:id/reveal/retry',
    params: idParamsSchema,
    rateLimits: [{ name: 'revealRetry', scope: 'user', maxCount: 20, durationSec: HOUR_SEC }],
    response: { status: 202, schema: revealSchema },
    errors: ['ROOM_NOT_REVEALED', 'PARTICIPANT_REQUIRED'],
    async handle({ context, user, params }) {
      await retryFailedMedia(context, user.id, params.id);
      return getReveal(context, user.id, params.id);
    },
  }),
  defineRoute({
    operationId: 'setPublication',
    summary: 'Publish an invite-only story to the radio and the web, or withdraw it',
    method: 'put',
    path: '/rooms/:id/publication',
    params: idParamsSchema,
    body: z.object({ isPublished: z.boolean() }),
    response: { status: 200, schema: roomSchema },
    errors: ['ROOM_NOT_REVEALED', 'CREATOR_REQUIRED', 'INVITE_ONLY_REQUIRED'],
    async handle({ context, user, params, body }) {
      await setPublication(context, user.id, params.id, body.isPublished);
      return getRoom(context, user.id, params.id);
    },
  }),
  defineRoute({
    operationId: 'setLike',
    summary: 'Like a sentence of a revealed story, or take the like back',
    method: 'put',
    path: '/sentences/:id/like',
    params: idParamsSchema,
    body: z.object({ isLiked: z.boolean() }),
    response: { status: 204 },
    errors: ['ROOM_NOT_REVEALED'],
    handle: ({ context, user, params, body }) =>
      setLike(context.database, user.id, params.id, body.isLiked),
  }),
];
