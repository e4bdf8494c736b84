import type { Request, Response } from 'express';
import { z } from 'zod';
import { authenticateToken, type AuthenticatedUser } from '../auth/authentication.js';
import type { AppContext } from '../context.js';
import { ApiError, type ErrorCode } from './problem.js';
import type { RateLimit } from './rateLimiter.js';

const BEARER_TOKEN = /^Bearer +(\S+)$/i;

export const idParamsSchema = z.object({ id: z.uuid() });
export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z.string().min(1).max(128).optional(),
});

/** Without `schema` or `contentType`, the response has no body. */
interface ResponseSpec<Result> {
  status: number;
  schema?: z.ZodType<Result>;
  /** The handler writes a body of this type to `response` itself. */
  contentType?: string;
}

export interface RouteSpec<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, such as `/rooms/:id`. */
  path: string;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** Documents a `multipart/form-data` body, which the handler reads itself. */
  multipartBody?: z.ZodObject;
  acceptsIdempotencyKey?: boolean;
  acceptsBannedUser?: boolean;
  rateLimits?: RateLimit[];
  response: ResponseSpec<Result>;
  /** The codes specific to this route. */
  errors?: ErrorCode[];
}

interface HandlerInput<Params, Query, Body, User> {
  context: AppContext;
  user: User;
  params: Params;
  query: Query;
  body: Body;
  idempotencyKey: string | undefined;
  request: Request;
  response: Response;
}

type RouteDefiner<User> = <Params = unknown, Query = unknown, Body = unknown, Result = void>(
  definition: RouteSpec<Params, Query, Body, Result> & {
    handle(input: HandlerInput<Params, Query, Body, User>): Promise<NoInfer<Result>>;
  },
) => Route;

export interface Route {
  spec: RouteSpec;
  isPublic: boolean;
  serve(context: AppContext, request: Request, response: Response): Promise<void>;
}

/** Returns an empty string if the request has none. */
export function getBearerToken(request: Request): string {
  return BEARER_TOKEN.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function parseInput<Output>(
  schema: z.ZodType<Output> | undefined,
  input: unknown,
  errorCode: ErrorCode = 'REQUEST_INVALID',
): Output {
  if (!schema) return undefined as Output;
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const details = result.error.issues.map(
    (issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`,
  );
  throw new ApiError(errorCode, details.join('; '));
}

function createRouteDefiner<User extends AuthenticatedUser | undefined>(
  isPublic: boolean,
  resolveUser: (context: AppContext, request: Request, spec: RouteSpec) => Promise<User>,
): RouteDefiner<User> {
  return (definition) => ({
    spec: definition,
    isPublic,
    async serve(context, request, response) {
      response.locals.operationId = definition.operationId;
      const user = await resolveUser(context, request, definition);
      for (const rateLimit of definition.rateLimits ?? []) {
        await context.rateLimiter.consumeRequest(rateLimit, request, user?.id);
      }
      const result = await definition.handle({
        context,
        user,
        params: parseInput(definition.params, request.params, 'NOT_FOUND'),
        query: parseInput(definition.query, definition.query && request.query),
        body: parseInput(definition.body, request.body ?? {}),
        idempotencyKey: definition.acceptsIdempotencyKey
          ? parseInput(idempotencyHeadersSchema, request.headers)['idempotency-key']
          : undefined,
        request,
        response,
      });
      const { status, schema, contentType } = definition.response;
      if (schema) response.status(status).json(result);
      else if (!contentType) response.status(status).end();
    },
  });
}

/** Defines a route that requires the bearer token. */
export const defineRoute = createRouteDefiner(false, (context, request, spec) =>
  authenticateToken(context, getBearerToken(request), spec.acceptsBannedUser),
);

export const definePublicRoute = createRouteDefiner(true, async () => undefined);
