import { getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { favorites, listeningHistories, playEvents, tasteWeights } from './tables.js';

/**
 * Gives `toUserId` the favorites, plays, taste and history of `fromUserId`, whom the caller then
 * deletes. Where both users have an entry, that of `toUserId` stays.
 */
export async function moveListeningData(
  transaction: Executor,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  for (const table of [listeningHistories, favorites, playEvents, tasteWeights]) {
    const values = Object.values(getTableColumns(table)).map((column) =>
      column === table.userId ? sql`${toUserId}::uuid` : column,
    );
    await transaction
      .insert(table)
      .select(
        sql`select ${sql.join(values, sql`, `)} from ${table} where ${table.userId} = ${fromUserId}`,
      )
      .onConflictDoNothing();
  }
}
