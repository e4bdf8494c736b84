import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { AppContext } from '../context.js';

/** Records the operation id and never the URL, which can hold an invite code or a media id. */
export function createRequestObserver({ logger, metrics }: AppContext): RequestHandler {
  return (_request, response, next) => {
    const requestId = randomUUID();
    const startMs = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.on('finish', () => {
      const durationMs = performance.now() - startMs;
      const labels = {
        operation: (response.locals.operationId as string | undefined) ?? 'unmatched',
        status: response.statusCode,
      };
      metrics.requestDuration.observe(labels, durationMs / 1000);
      logger.info({ requestId, ...labels, durationMs: Math.round(durationMs) }, 'Request finished');
    });
    next();
  };
}
