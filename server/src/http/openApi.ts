import { STATUS_CODES } from 'node:http';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { socketEventSchema } from '../realtime/schemas.js';
import { getErrorStatus, problemSchema, type ErrorCode } from './problem.js';
import { idempotencyHeadersSchema, type Route, type RouteSpec } from './route.js';

const SECURITY_SCHEME = 'bearerToken';
const problemContent = { 'application/problem+json': { schema: problemSchema } };

function describeSuccess({ status, schema, contentType }: RouteSpec['response']): ResponseConfig {
  const description = STATUS_CODES[status] ?? 'Success';
  if (schema) return { description, content: { 'application/json': { schema } } };
  if (contentType) return { description, content: { [contentType]: {} } };
  return { description };
}

function describeErrors({ spec, isPublic }: Route): Record<number, ResponseConfig> {
  const codes = new Set<ErrorCode>(spec.errors);
  if (spec.params) codes.add('NOT_FOUND');
  if (spec.query ?? spec.body) codes.add('REQUEST_INVALID');
  if (spec.rateLimits) codes.add('RATE_LIMITED');
  if (!isPublic) codes.add('UNAUTHENTICATED').add('BANNED');

  const responses: Record<number, ResponseConfig> = {};
  for (const status of [...codes].map(getErrorStatus)) {
    const description = [...codes].filter((code) => getErrorStatus(code) === status).join(', ');
    responses[status] = { description, content: problemContent };
  }
  return responses;
}

function describeBody({
  body,
  multipartBody,
}: RouteSpec): NonNullable<RouteConfig['request']>['body'] {
  if (body) return { required: true, content: { 'application/json': { schema: body } } };
  if (multipartBody) {
    return { required: true, content: { 'multipart/form-data': { schema: multipartBody } } };
  }
  return undefined;
}

function describeRoute(route: Route): RouteConfig {
  const { spec } = route;
  return {
    operationId: spec.operationId,
    summary: spec.summary,
    method: spec.method,
    path: spec.path.replace(/:(\w+)/g, '{$1}'),
    security: route.isPublic ? [] : [{ [SECURITY_SCHEME]: [] }],
    request: {
      params: spec.params,
      query: spec.query,
      headers: spec.acceptsIdempotencyKey ? idempotencyHeadersSchema : undefined,
      body: describeBody(spec),
    },
    responses: {
      [spec.response.status]: describeSuccess(spec.response),
      ...describeErrors(route),
      default: { description: 'Any other failure', content: problemContent },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', SECURITY_SCHEME, {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));
  registry.registerPath({
    operationId: 'openSocket',
    summary: 'Open the event WebSocket with the subprotocols `bearer, <token>`',
    method: 'get',
    path: '/ws',
    responses: {
      101: {
        description: 'Each text frame is one event',
        content: { 'application/json': { schema: socketEventSchema } },
      },
    },
  });
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Balladry API', version: '1.0.0' },
  });
}
