import { lockCreditAccount } from '../credits/ledger.js';
import { getSingleRow, type Executor } from '../db/database.js';
import type { RandomSource } from '../generator/random.js';
import { generateAlias } from './alias.js';
import { users, type UserRow } from './tables.js';

export async function insertUser(
  transaction: Executor,
  random: RandomSource,
  columns: Partial<UserRow> = {},
): Promise<UserRow> {
  const now = new Date();
  const { id } = getSingleRow(
    await transaction
      .insert(users)
      .values({
        displayName: generateAlias(random),
        creditsAnchorAt: now,
        creditsResetAt: now,
        ...columns,
      })
      .returning({ id: users.id }),
  );
  // The first reset is due at once and grants the allowance.
  return lockCreditAccount(transaction, id, now);
}
