import { and, eq, ne, sql } from 'drizzle-orm';
import { runInTransaction, type Database, type Executor } from '../db/database.js';
import type { PushSettings, PushToken } from './schemas.js';
import { pushDevices } from './tables.js';

const PUSH_TOKEN_ADVISORY_LOCK_CLASS = 4;

/** Takes the token from any earlier session on the same phone, such as one before a reinstall. */
export function savePushToken(
  database: Database,
  authTokenHash: string,
  pushToken: PushToken,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    // The upsert resolves a conflict on `authTokenHash` only, so writers of one token take turns.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(${PUSH_TOKEN_ADVISORY_LOCK_CLASS}, hashtext(${pushToken.token}))`,
    );
    await transaction
      .delete(pushDevices)
      .where(
        and(eq(pushDevices.token, pushToken.token), ne(pushDevices.authTokenHash, authTokenHash)),
      );
    await transaction
      .insert(pushDevices)
      .values({ authTokenHash, ...pushToken })
      .onConflictDoUpdate({ target: pushDevices.authTokenHash, set: pushToken });
  });
}

export async function getPushSettings(
  executor: Executor,
  authTokenHash: string,
): Promise<PushSettings> {
  const [settings] = await executor
    .select({ notifyOnReveal: pushDevices.notifyOnReveal, notifyOnTurn: pushDevices.notifyOnTurn })
    .from(pushDevices)
    .where(eq(pushDevices.authTokenHash, authTokenHash));
  return settings ?? { notifyOnReveal: false, notifyOnTurn: false };
}

export async function updatePushSettings(
  executor: Executor,
  authTokenHash: string,
  settings: PushSettings,
): Promise<PushSettings> {
  await executor
    .update(pushDevices)
    .set(settings)
    .where(eq(pushDevices.authTokenHash, authTokenHash));
  return getPushSettings(executor, authTokenHash);
}
