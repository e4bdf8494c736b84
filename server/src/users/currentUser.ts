import type { AppContext } from '../context.js';
import { lockCreditAccount } from '../credits/ledger.js';
import { runInTransaction } from '../db/database.js';
import type { TasteVector } from '../radio/schemas.js';
import { getTasteVector } from '../radio/taste.js';
import type { User } from './schemas.js';
import type { UserRow } from './tables.js';

export function toUser(row: UserRow, tasteVector: TasteVector): User {
  return {
    id: row.id,
    isGuest: row.email === null,
    displayName: row.displayName,
    email: row.email,
    pro: row.pro,
    credits: row.credits,
    creditsResetAt: row.creditsResetAt.toISOString(),
    tasteVector,
    hasAcceptedRules: row.rulesAcceptedAt !== null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getCurrentUser({ database }: AppContext, userId: string): Promise<User> {
  return toUser(
    await runInTransaction(database, (transaction) => lockCreditAccount(transaction, userId)),
    await getTasteVector(database, userId),
  );
}
