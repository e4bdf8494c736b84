import { z } from 'zod';
import { pageQuerySchema } from '../http/pagination.js';
import { HOUR_SEC } from '../http/rateLimiter.js';
import { defineRoute, idParamsSchema, type Route } from '../http/route.js';
import { trackDetailSchema, trackSchema } from '../tracks/schemas.js';
import { pickAutoDjTracks } from './autoDj.js';
import { listFavorites, setFavorite } from './favorites.js';
import { listRadioTracks } from './radioLists.js';
import { recordPlay } from './recordPlay.js';
import { playRequestSchema, radioQuerySchema, trackPageSchema } from './schemas.js';
import { resetTaste } from './taste.js';
import { getTrackDetail } from './trackDetail.js';

export const radioRoutes: Route[] = [
  defineRoute({
    operationId: 'listRadioTracks',
    summary: 'List the trending or the newest tracks of public stories',
    method: 'get',
    path: '/radio',
    query: radioQuerySchema,
    response: { status: 200, schema: trackPageSchema },
    handle: ({ context, query }) => listRadioTracks(context.database, query),
  }),
  defineRoute({
    operationId: 'pickAutoDjTracks',
    summary: "Get the next tracks of the listener's endless mix",
    method: 'get',
    path: '/radio/auto-dj',
    response: { status: 200, schema: z.object({ items: z.array(trackSchema) }) },
    errors: ['PRO_REQUIRED'],
    handle: async ({ context, user }) => ({ items: await pickAutoDjTracks(context, user) }),
  }),
  defineRoute({
    operationId: 'getTrack',
    summary: "Get a track with its lyrics and the story's other versions",
    method: 'get',
    path: '/tracks/:id',
    params: idParamsSchema,
    response: { status: 200, schema: trackDetailSchema },
    handle: ({ context, user, params }) => getTrackDetail(context.database, user.id, params.id),
  }),
  defineRoute({
    operationId: 'recordPlay',
    summary: 'Report that a track started, played to its end or was skipped',
    method: 'post',
    path: '/tracks/:id/plays',
    params: idParamsSchema,
    body: playRequestSchema,
    rateLimits: [{ name: 'play', scope: 'user', maxCount: 1000, durationSec: HOUR_SEC }],
    response: { status: 204 },
    handle: ({ context, user, params, body }) =>
      recordPlay(context.database, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'setFavorite',
    summary: "Add a track to the listener's favorites, or remove it",
    method: 'put',
    path: '/tracks/:id/favorite',
    params: idParamsSchema,
    body: z.object({ isFavorite: z.boolean() }),
    response: { status: 204 },
    handle: ({ context, user, params, body }) =>
      setFavorite(context.database, user.id, params.id, body.isFavorite),
  }),
  defineRoute({
    operationId: 'listFavorites',
    summary: "List the listener's favorite tracks, latest first",
    method: 'get',
    path: '/me/favorites',
    query: pageQuerySchema,
    response: { status: 200, schema: trackPageSchema },
    handle: ({ context, user, query }) => listFavorites(context.database, user.id, query.cursor),
  }),
  defineRoute({
    operationId: 'resetTaste',
    summary: 'Set the weight of every mood back to 1',
    method: 'delete',
    path: '/me/taste',
    response: { status: 204 },
    handle: ({ context, user }) => resetTaste(context.database, user.id),
  }),
];
