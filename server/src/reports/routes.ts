import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { HOUR_SEC } from '../http/rateLimiter.js';
import { defineRoute, idParamsSchema, type Route } from '../http/route.js';
import { blockAuthor, deleteBlock, listBlocks } from './blocks.js';
import { createReport } from './createReport.js';
import { blockSchema, reportRequestSchema } from './schemas.js';

export const reportRoutes: Route[] = [
  defineRoute({
    operationId: 'createReport',
    summary: 'Report a sentence, a seed, a story or a track',
    method: 'post',
    path: '/reports',
    body: reportRequestSchema,
    rateLimits: [
      { name: 'report', scope: 'user', maxCount: 20, durationSec: HOUR_SEC },
      { name: 'reportByAddress', scope: 'address', maxCount: 200, durationSec: HOUR_SEC },
    ],
    response: { status: 204 },
    errors: ['NOT_FOUND'],
    handle: ({ context, user, body }) => createReport(context, user.id, body),
  }),
  defineRoute({
    operationId: 'blockAuthor',
    summary: 'Block the author of a sentence',
    method: 'post',
    path: '/me/blocks',
    body: z.object({ sentenceId: z.uuid() }),
    response: { status: 204 },
    errors: ['NOT_FOUND', 'OWN_CONTENT'],
    handle: ({ context, user, body }) => blockAuthor(context.database, user.id, body.sentenceId),
  }),
  defineRoute({
    operationId: 'listBlocks',
    summary: 'List the writers that the current user has blocked',
    method: 'get',
    path: '/me/blocks',
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(blockSchema) },
    handle: ({ context, user, query }) => listBlocks(context.database, user.id, query.cursor),
  }),
  defineRoute({
    operationId: 'deleteBlock',
    summary: 'Unblock a writer',
    method: 'delete',
    path: '/me/blocks/:id',
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, user, params }) => deleteBlock(context.database, user.id, params.id),
  }),
];
