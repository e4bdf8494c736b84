import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Executor } from '../db/database.js';
import { ApiError } from '../http/problem.js';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '../text/email.js';
import { buildCodeMessage } from './codeMessage.js';
import { consumeRecipientLimits } from './recipientLimits.js';
import { emailCodes } from './tables.js';

const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** There are only a million codes, so the hash must be slow. */
async function hashCode(code: string, salt: string): Promise<string> {
  return (await deriveKey(code, salt, HASH_BYTE_COUNT)).toString('base64url');
}

function createInvalidCodeError(): ApiError {
  return new ApiError(
    'EMAIL_CODE_INVALID',
    `code is wrong, expired, already used or past ${MAX_ATTEMPT_COUNT} attempts`,
  );
}

/** Replaces the user's previous code, unless the message cannot be sent. */
export async function sendEmailCode(
  { database, logger, mailer, rateLimiter }: AppContext,
  userId: string,
  email: string,
  ipAddress: string,
): Promise<void> {
  const refundLimits = await consumeRecipientLimits(rateLimiter, email, ipAddress);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTE_COUNT).toString('base64url');
  const columns = {
    email,
    salt,
    codeHash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: sql`now() + make_interval(mins => ${EMAIL_CODE_LIFETIME_MINUTES})`,
  };
  await mailer.sendMail(buildCodeMessage(email, code)).catch(async (error: unknown) => {
    logger.error({ err: error }, 'Email delivery failed');
    await refundLimits();
    throw new ApiError('EMAIL_UNAVAILABLE', 'The mail server did not accept the message');
  });
  await database
    .insert(emailCodes)
    .values({ userId, ...columns })
    .onConflictDoUpdate({ target: emailCodes.userId, set: columns });
}

/**
 * Counts an attempt and returns the hash of a correct code. Call it outside a transaction,
 * since a rollback would restore the attempt.
 */
export async function checkEmailCode(
  database: Executor,
  userId: string,
  email: string,
  code: string,
): Promise<string> {
  const [pendingCode] = await database
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        eq(emailCodes.userId, userId),
        eq(emailCodes.email, email),
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(emailCodes.expiresAt, sql`now()`),
      ),
    )
    .returning();
  if (!pendingCode || pendingCode.codeHash !== (await hashCode(code, pendingCode.salt))) {
    throw createInvalidCodeError();
  }
  return pendingCode.codeHash;
}

/** Of concurrent callers with the same code, only one succeeds. */
export async function consumeEmailCode(
  transaction: Executor,
  userId: string,
  codeHash: string,
): Promise<void> {
  const deletedRows = await transaction
    .delete(emailCodes)
    .where(and(eq(emailCodes.userId, userId), eq(emailCodes.codeHash, codeHash)))
    .returning({ userId: emailCodes.userId });
  if (deletedRows.length === 0) throw createInvalidCodeError();
}

export async function deleteExpiredEmailCodes({ database }: AppContext): Promise<void> {
  await database.delete(emailCodes).where(lte(emailCodes.expiresAt, sql`now()`));
}
