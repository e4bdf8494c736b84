import { createHash, randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { prepareStatement, type Executor } from '../db/database.js';
import { ApiError } from '../http/problem.js';
import { authTokens } from './tables.js';

const TOKEN_BYTE_COUNT = 32;

export interface AuthenticatedUser {
  id: string;
  pro: boolean;
  tokenHash: string;
}

const selectTokenUser = prepareStatement<
  { tokenHash: string },
  { id: string; pro: boolean; isBanned: boolean }
>(
  'select_token_user',
  sql`select users.id, users.pro, users.banned_at is not null as "isBanned"
      from auth_tokens join users on users.id = auth_tokens.user_id
      where auth_tokens.token_hash = ${sql.placeholder('tokenHash')}`,
);

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function issueToken(executor: Executor, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await executor.insert(authTokens).values({ tokenHash: hashToken(token), userId });
  return token;
}

/** A 401 makes the app discard its token, so a failed lookup must never be reported as one. */
export async function authenticateToken(
  { database, logger }: AppContext,
  token: string | undefined,
): Promise<AuthenticatedUser> {
  const tokenHash = hashToken(token ?? '');
  const [user] = await selectTokenUser(database, { tokenHash }).catch((error: unknown) => {
    logger.error({ err: error }, 'Token lookup failed');
    throw new ApiError('SERVICE_UNAVAILABLE', 'The token lookup failed');
  });
  if (!user) {
    throw new ApiError('UNAUTHENTICATED', 'The bearer token is missing or unknown', {
      'WWW-Authenticate': 'Bearer',
    });
  }
  if (user.isBanned) throw new ApiError('BANNED', 'An operator has banned this user');
  return { id: user.id, pro: user.pro, tokenHash };
}
