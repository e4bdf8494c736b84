import { createHash, randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { prepareBatchedStatement, selectRequests } from '../db/batchedStatement.js';
import type { Executor } from '../db/database.js';
import { ApiError } from '../http/problem.js';
import { authTokens } from './tables.js';

const TOKEN_BYTE_COUNT = 32;

export interface AuthenticatedUser {
  id: string;
  pro: boolean;
  tokenHash: string;
}

const selectTokenUser = prepareBatchedStatement<
  { tokenHash: string },
  { id: string; pro: boolean; isBanned: boolean }
>(
  'select_token_user',
  sql`select "batchIndex", users.id, users.pro, users.banned_at is not null as "isBanned"
      from ${selectRequests(sql`"tokenHash" text`)}
      join auth_tokens on auth_tokens.token_hash = request."tokenHash"
      join users on users.id = auth_tokens.user_id`,
);

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export async function issueToken(executor: Executor, userId: string): Promise<string> {
  const token = generateToken();
  await executor.insert(authTokens).values({ tokenHash: hashToken(token), userId });
  return token;
}

/** Replaces a device's token with a new one for `userId`. The device keeps its push token. */
export async function rotateToken(
  executor: Executor,
  tokenHash: string,
  userId: string,
): Promise<string> {
  const token = generateToken();
  const rotatedRows = await executor
    .update(authTokens)
    .set({ tokenHash: hashToken(token), userId })
    .where(eq(authTokens.tokenHash, tokenHash))
    .returning({ userId: authTokens.userId });
  if (rotatedRows.length === 0) throw new ApiError('UNAUTHENTICATED', 'The token was revoked');
  return token;
}

/** Also deletes the device's push token. The user's other devices reconnect their sockets. */
export async function revokeToken(
  { database, events }: AppContext,
  { id, tokenHash }: AuthenticatedUser,
): Promise<void> {
  await database.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
  events.disconnectUser(id);
}

/** A 401 makes the app discard its token, so a failed lookup must never be reported as one. */
export async function authenticateToken(
  { database, logger }: AppContext,
  token: string | undefined,
  acceptsBannedUser = false,
): Promise<AuthenticatedUser> {
  const tokenHash = hashToken(token ?? '');
  const user = await selectTokenUser(database, { tokenHash }).catch((error: unknown) => {
    logger.error({ err: error }, 'Token lookup failed');
    throw new ApiError('SERVICE_UNAVAILABLE', 'The token lookup failed');
  });
  if (!user) {
    throw new ApiError('UNAUTHENTICATED', 'The bearer token is missing or unknown', {
      'WWW-Authenticate': 'Bearer',
    });
  }
  if (user.isBanned && !acceptsBannedUser) {
    throw new ApiError('BANNED', 'An operator has banned this user');
  }
  return { id: user.id, pro: user.pro, tokenHash };
}
