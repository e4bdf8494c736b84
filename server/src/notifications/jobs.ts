import { and, eq } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { enqueueJob, type Job } from '../jobs/job.js';
import { buildPushMessage, type PushType } from './pushMessage.js';
import { listRecipients } from './recipients.js';
import { pushDevices } from './tables.js';

interface PushPayload {
  type: PushType;
  roomId: string;
  deviceId: string;
  /** The room's count when the job was enqueued. A later sentence makes the job obsolete. */
  sentenceCount: number;
}

/** One job per device, so that retrying one delivery never repeats another. */
const sendPushJob: Job<PushPayload> = {
  name: 'sendPush',
  queue: 'background',
  maxAttempts: 10,
  async run({ database, pushGateway }, { type, roomId, deviceId, sentenceCount }) {
    const [recipient] = await listRecipients(database, type, roomId, deviceId);
    if (recipient?.room.sentenceCount !== sentenceCount) return;

    const { platform, token } = recipient.device;
    const message = buildPushMessage(type, recipient.room);
    if ((await pushGateway.sendPush({ platform, token }, message)) === 'invalidToken') {
      await database
        .delete(pushDevices)
        .where(and(eq(pushDevices.id, deviceId), eq(pushDevices.token, token)));
    }
  },
};

export const notificationJobs: Job[] = [sendPushJob];

async function enqueuePushes(transaction: Executor, type: PushType, roomId: string): Promise<void> {
  for (const { device, room } of await listRecipients(transaction, type, roomId)) {
    const payload = { type, roomId, deviceId: device.id, sentenceCount: room.sentenceCount };
    await enqueueJob(transaction, sendPushJob, payload);
  }
}

/** Runs in the transaction that reveals the room. */
export function enqueueRevealNotifications(transaction: Executor, roomId: string): Promise<void> {
  return enqueuePushes(transaction, 'reveal', roomId);
}

/** Runs in the transaction that appends a sentence, if a participant has `notifyOnTurn`. */
export function enqueueTurnNotifications(transaction: Executor, roomId: string): Promise<void> {
  return enqueuePushes(transaction, 'turn', roomId);
}
