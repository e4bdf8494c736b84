import type { paths } from '@/api/schema';
import type { ErrorCode, User } from '@/api/types';

import type { FakeServer } from './fakeServer';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonBody<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;
type RequestBody<Operation> = Operation extends { requestBody?: infer Body }
  ? JsonBody<NonNullable<Body>>
  : never;
type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
type PathParameters<Operation> = Operation extends { parameters: { path: infer Parameters } }
  ? Parameters
  : object;

export interface HandlerRequest<Parameters = Record<string, string>, Body = unknown> {
  body: Body;
  headers: Headers;
  params: Parameters;
  query: URLSearchParams;
  server: FakeServer;
  user: User;
}

export interface Handler {
  method: string;
  path: string;
  createResponse(request: HandlerRequest): unknown;
}

/** Thrown by a handler to answer with a problem document. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {
    super(code);
  }
}

/** `createResponse` returns the success body of the OpenAPI operation, or throws a `Refusal`. */
export function defineHandler<Path extends keyof paths, Verb extends Method>(
  method: Verb,
  path: Path,
  createResponse: (
    request: HandlerRequest<PathParameters<paths[Path][Verb]>, RequestBody<paths[Path][Verb]>>,
  ) => SuccessBody<paths[Path][Verb]> | Promise<SuccessBody<paths[Path][Verb]>>,
): Handler {
  return {
    method: method.toUpperCase(),
    path,
    createResponse: createResponse as Handler['createResponse'],
  };
}

export function defineRefusal(
  method: Method,
  path: keyof paths,
  status: number,
  code: ErrorCode,
): Handler {
  return defineHandler(method, path, () => {
    throw new Refusal(status, code);
  });
}

/** Returns the path parameters if `pathname` fits `template`, such as `/rooms/{id}`. */
export function matchPath(template: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && { ...match.groups };
}
