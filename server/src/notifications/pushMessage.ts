import { DAY_SEC } from '../http/rateLimiter.js';

export type PushType = 'reveal' | 'turn';

export interface PushMessage {
  title: string;
  body: string;
  data: { type: PushType; roomId: string };
  /** A later message with the same id replaces this one on the device, so a retry shows once. */
  collapseId: string;
  timeToLiveSec: number;
}

/** A failure that a retry may fix is thrown instead. */
export type PushResult = 'sent' | 'invalidToken' | 'notConfigured';

/** The client of one platform's gateway. */
export interface PushSender {
  sendPush(token: string, message: PushMessage): Promise<PushResult>;
}

/** Takes counts only: a notification passes through Apple or Google and shows on a lock screen. */
export function buildPushMessage(
  type: PushType,
  { id, cap, sentenceCount }: { id: string; cap: number; sentenceCount: number },
): PushMessage {
  const envelope = { data: { type, roomId: id }, collapseId: id };
  if (type === 'reveal') {
    return {
      ...envelope,
      title: 'Your story is revealed',
      body: `All ${cap} sentences are in. See what became of yours.`,
      timeToLiveSec: 7 * DAY_SEC,
    };
  }
  return {
    ...envelope,
    title: 'Your turn',
    body: `Sentence ${sentenceCount + 1} of ${cap} is waiting for you.`,
    timeToLiveSec: DAY_SEC,
  };
}
