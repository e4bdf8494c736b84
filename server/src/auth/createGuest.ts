import type { AppContext } from '../context.js';
import { lockCreditAccount } from '../credits/ledger.js';
import { getSingleRow, runInTransaction } from '../db/database.js';
import { generateAlias } from '../users/alias.js';
import { toUser } from '../users/currentUser.js';
import { users } from '../users/tables.js';
import { issueToken } from './authentication.js';
import type { Session } from './schemas.js';

export function createGuest({ database, random }: AppContext): Promise<Session> {
  return runInTransaction(database, async (transaction) => {
    const now = new Date();
    const { id } = getSingleRow(
      await transaction
        .insert(users)
        .values({ displayName: generateAlias(random), creditsAnchorAt: now, creditsResetAt: now })
        .returning({ id: users.id }),
    );
    // The first reset is due at once and grants the free allowance.
    const user = await lockCreditAccount(transaction, id, now);
    return { token: await issueToken(transaction, id), user: toUser(user) };
  });
}
