import { hash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { ApiError } from '../http/problem.js';
import { authTokens } from './tables.js';

/** Unlike `authenticateToken`, accepts the token of a banned user. */
export async function getTokenOwnerId(executor: Executor, token: string): Promise<string> {
  const [row] = await executor
    .select({ userId: authTokens.userId })
    .from(authTokens)
    .where(eq(authTokens.tokenHash, hash('sha256', token, 'base64url')));
  if (!row) {
    throw new ApiError('UNAUTHENTICATED', 'The bearer token is missing or unknown', {
      'WWW-Authenticate': 'Bearer',
    });
  }
  return row.userId;
}
