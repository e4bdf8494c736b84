import type { ErrorCode, Problem } from './types';

export type ApiFailure =
  /** No answer: the device is offline, the server is down or the request timed out. */
  | { kind: 'network' }
  /** The server answered with a problem document. */
  | { kind: 'problem'; status: number; code: ErrorCode }
  /** Something else answered, such as a proxy with an HTML error page. */
  | { kind: 'unexpected'; status: number };

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`API request failed: ${Object.values(failure).join(' ')}`);
    this.name = 'ApiError';
  }
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body;
}

export function createResponseError(status: number, body: unknown): ApiError {
  return new ApiError(
    isProblem(body) ? { kind: 'problem', status, code: body.code } : { kind: 'unexpected', status },
  );
}

/** Returns the server's error code, or `null` if `error` is not a problem document. */
export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError && error.failure.kind === 'problem' ? error.failure.code : null;
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.failure.kind === 'network';
}

/** Whether repeating the same request may succeed. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.failure.kind === 'network' || error.failure.status >= 500;
}
