import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isConnectionError, isForeignKeyViolation } from '../db/errors.js';
import { ApiError, getErrorStatus, type Problem } from './problem.js';

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) {
    return new ApiError('SERVICE_UNAVAILABLE', 'The database is unreachable');
  }
  if (isForeignKeyViolation(error)) {
    return new ApiError('NOT_FOUND', 'The user or the target was deleted during the request');
  }
  // Express and its body parser mark client errors with an HTTP status.
  const { status = 500 } = (error ?? {}) as { status?: number };
  if (status === 413) return new ApiError('PAYLOAD_TOO_LARGE', 'The body exceeds the size limit');
  if (status >= 400 && status < 500) {
    return new ApiError('REQUEST_INVALID', 'The path or the JSON body is malformed');
  }
  return new ApiError('INTERNAL_ERROR', 'The request failed unexpectedly');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  return (error, _request, response, _next) => {
    if (response.headersSent || response.destroyed) {
      response.destroy();
      return;
    }
    const { code, message, headers } = toApiError(error);
    const status = getErrorStatus(code);
    if (status >= 500) {
      logger.error({ err: error, requestId: response.get('X-Request-Id') }, 'Request failed');
    }
    const problem: Problem = { title: STATUS_CODES[status] ?? code, status, code, detail: message };
    response.status(status).set(headers).type('application/problem+json').json(problem);
  };
}
