import { and, eq, ne } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import type { PushSettings, PushToken } from './schemas.js';
import { pushDevices } from './tables.js';

/** Takes the token from any earlier session on the same phone, such as one before a reinstall. */
export async function savePushToken(
  executor: Executor,
  authTokenHash: string,
  pushToken: PushToken,
): Promise<void> {
  await executor
    .delete(pushDevices)
    .where(
      and(eq(pushDevices.token, pushToken.token), ne(pushDevices.authTokenHash, authTokenHash)),
    );
  await executor
    .insert(pushDevices)
    .values({ authTokenHash, ...pushToken })
    .onConflictDoUpdate({ target: pushDevices.authTokenHash, set: pushToken });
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
