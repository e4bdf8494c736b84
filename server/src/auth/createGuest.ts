import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import { DEFAULT_TASTE_VECTOR } from '../radio/taste.js';
import { toUser } from '../users/currentUser.js';
import { insertUser } from '../users/insertUser.js';
import { issueToken } from './authentication.js';
import type { Session } from './schemas.js';

export function createGuest({ database, random }: AppContext): Promise<Session> {
  return runInTransaction(database, async (transaction) => {
    const user = await insertUser(transaction, random);
    return {
      token: await issueToken(transaction, user.id),
      user: toUser(user, DEFAULT_TASTE_VECTOR),
    };
  });
}
