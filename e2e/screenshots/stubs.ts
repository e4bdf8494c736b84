import type { Route } from '@playwright/test';

import type { ErrorCode } from '@/api/types';

/** Answers an intercepted API request. */
export type Stub = (route: Route) => Promise<void>;

/** Keyed by method and path, with `*` for an id: `GET /rooms/*`. */
export type Stubs = Record<string, Stub>;

export function sendBody(json: object): Stub {
  return (route) => route.fulfill({ json });
}

export function sendPage<Item>(items: Item[], fields: object = {}): Stub {
  return sendBody({ items, nextCursor: null, ...fields });
}

export function sendProblem(status: number, code: ErrorCode): Stub {
  return (route) => route.fulfill({ status, json: { title: code, status, code } });
}

/** Overrides `fields` in the real server's response. */
export function patchBody(fields: object): Stub {
  return async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...fields } });
  };
}

export const sendNoContent: Stub = (route) => route.fulfill({ status: 204 });

/** A 4xx status, because the app would retry a 5xx for several seconds first. */
export const sendError: Stub = sendProblem(400, 'REQUEST_INVALID');

export const leavePending: Stub = async () => {};
