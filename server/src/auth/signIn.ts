import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { getSingleRow, runInTransaction, type Executor } from '../db/database.js';
import { ApiError } from '../http/problem.js';
import { publishCurrentProgress } from '../rooms/roomEvents.js';
import { releaseUserLock } from '../turns/releaseLocks.js';
import { getCurrentUser } from '../users/currentUser.js';
import { deleteUserRow, lockUsersAndRooms } from '../users/deleteUser.js';
import { insertUser } from '../users/insertUser.js';
import { moveGuestData, releaseConflictingLock } from '../users/moveGuestData.js';
import { hasRetainedEmailBan } from '../users/retainedBans.js';
import { users, type UserRow } from '../users/tables.js';
import { rotateToken, type AuthenticatedUser } from './authentication.js';
import { checkEmailCode, consumeEmailCode } from './emailCodes.js';
import type { Session } from './schemas.js';

const EMAIL_ADVISORY_LOCK_CLASS = 2;

/** Locks the caller and the account of `email`, and the address itself in case it has none. */
async function lockCallerAndAccount(
  transaction: Executor,
  callerId: string,
  email: string,
): Promise<{ caller: UserRow; account: UserRow | undefined }> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(${EMAIL_ADVISORY_LOCK_CLASS}, hashtext(${email}))`,
  );
  const accounts = await transaction.select().from(users).where(eq(users.email, email));
  const rows = await lockUsersAndRooms(transaction, [callerId, ...accounts.map(({ id }) => id)]);
  const caller = rows.find((row) => row.id === callerId);
  if (!caller) throw new ApiError('UNAUTHENTICATED', 'The user has been deleted');
  if (
    rows.some((row) => row.bannedAt !== null) ||
    (await hasRetainedEmailBan(transaction, email))
  ) {
    throw new ApiError('BANNED', 'An operator has banned this user or the account of email');
  }
  return { caller, account: rows.find((row) => row.email === email) };
}

/** A guest takes the address. A user who has one already gets a separate account. */
async function createAccount(
  { random }: AppContext,
  transaction: Executor,
  caller: UserRow,
  email: string,
): Promise<UserRow> {
  if (caller.email !== null) return insertUser(transaction, random, { email });
  return getSingleRow(
    await transaction.update(users).set({ email }).where(eq(users.id, caller.id)).returning(),
  );
}

/** Signs the caller's device in to the account of `email`, into which a guest is merged. */
export async function signInWithEmail(
  context: AppContext,
  { id: callerId, tokenHash }: AuthenticatedUser,
  email: string,
  code: string,
): Promise<Session> {
  const codeHash = await checkEmailCode(context.database, callerId, email, code);
  await releaseUserLock(context, callerId);

  const outcome = await runInTransaction(context.database, async (transaction) => {
    const { caller, account } = await lockCallerAndAccount(transaction, callerId, email);
    await consumeEmailCode(transaction, callerId, codeHash);
    const { id: accountId } = account ?? (await createAccount(context, transaction, caller, email));
    const token = await rotateToken(transaction, tokenHash, accountId);
    if (caller.email !== null || accountId === callerId) return { accountId, token };

    const releasedRoomId = await releaseConflictingLock(transaction, callerId, accountId);
    await moveGuestData(transaction, caller, accountId);
    await deleteUserRow(transaction, callerId);
    return { accountId, token, releasedRoomId };
  });

  context.events.disconnectUser(callerId);
  if (outcome.releasedRoomId) await publishCurrentProgress(context, outcome.releasedRoomId);
  return { token: outcome.token, user: await getCurrentUser(context, outcome.accountId) };
}
