import { hash, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from '../http/problem.js';
import { definePublicRoute, getBearerToken, type Route } from '../http/route.js';

function isEqualSecret(first: string, second: string): boolean {
  return timingSafeEqual(hash('sha256', first, 'buffer'), hash('sha256', second, 'buffer'));
}

/** Every role serves these. */
export const monitoringRoutes: Route[] = [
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
  definePublicRoute({
    operationId: 'getMetrics',
    summary: 'Prometheus metrics, for a caller whose bearer token is `METRICS_TOKEN`',
    method: 'get',
    path: '/metrics',
    response: { status: 200, contentType: 'text/plain' },
    errors: ['NOT_FOUND'],
    async handle({ context: { config, metrics }, request, response }) {
      if (!config.METRICS_TOKEN || !isEqualSecret(getBearerToken(request), config.METRICS_TOKEN)) {
        throw new ApiError('NOT_FOUND', 'The bearer token must equal METRICS_TOKEN');
      }
      const text = await metrics.registry.metrics();
      response.type(metrics.registry.contentType).send(text);
    },
  }),
];
