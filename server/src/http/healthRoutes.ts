import { z } from 'zod';
import { definePublicRoute, type Route } from './route.js';

export const healthRoutes: Route[] = [
  definePublicRoute({
    operationId: 'getHealth',
    summary: 'Report whether this instance can reach the database',
    method: 'get',
    path: '/health',
    response: { status: 200, schema: z.object({ status: z.literal('ok') }) },
    errors: ['SERVICE_UNAVAILABLE'],
    async handle({ context }) {
      await context.database.$client.query('select 1');
      return { status: 'ok' as const };
    },
  }),
];
