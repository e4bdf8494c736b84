import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from '../context.js';
import { createErrorHandler } from './errorHandler.js';
import { ApiError } from './problem.js';
import { createRequestObserver } from './requestObserver.js';
import type { Route } from './route.js';

const MAX_JSON_BODY_SIZE = '32kb';
const PREFLIGHT_MAX_AGE_SEC = 7200;

export function createHttpApp(context: AppContext, routes: Route[]): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestObserver(context));
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  // Authentication is by bearer token, never by cookie, so any origin is safe to allow.
  app.use(cors({ exposedHeaders: 'Retry-After', maxAge: PREFLIGHT_MAX_AGE_SEC }));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));

  for (const route of routes) {
    app[route.spec.method](route.spec.path, (request, response) =>
      route.serve(context, request, response),
    );
  }
  app.use((request) => {
    throw new ApiError('NOT_FOUND', `No ${request.method} route matches this path`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
