import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { prepareStatement, type Database } from '../db/database.js';
import type { SocketEvent } from './schemas.js';

export const EVENT_CHANNEL = 'balladry_events';
/** Keeps a message under PostgreSQL's NOTIFY payload limit of 8,000 bytes. */
const MAX_RECIPIENTS_PER_MESSAGE = 150;

export interface ChannelMessage {
  /** PostgreSQL drops a payload that repeats within a transaction, so each one is numbered. */
  sequenceNumber: number;
  userIds: string[];
  event: SocketEvent | 'disconnect';
}

/** Call these after the commit. Delivery is best effort: clients refetch when they reconnect. */
export interface EventPublisher {
  publishEvent(userIds: string[], event: SocketEvent): void;
  /** Closes the user's sockets on every instance. */
  disconnectUser(userId: string): void;
  flush(): Promise<void>;
}

const notifyChannel = prepareStatement<{ payloads: string[] }, never>(
  'notify_channel',
  sql`select pg_notify(${EVENT_CHANNEL}, payload)
      from unnest(${sql.placeholder('payloads')}::text[]) as payload`,
);

/** NOTIFY serialises commits, so one statement at a time sends all that has accumulated. */
export function createEventPublisher(database: Database, logger: Logger): EventPublisher {
  const pendingPayloads: string[] = [];
  let sequenceNumber = 0;
  let activeFlush: Promise<void> | undefined;

  async function sendPendingPayloads(): Promise<void> {
    while (pendingPayloads.length > 0) {
      await notifyChannel(database, { payloads: pendingPayloads.splice(0) }).catch(
        (error: unknown) => logger.warn({ err: error }, 'Event publication failed'),
      );
    }
    activeFlush = undefined;
  }

  function enqueueMessage(userIds: string[], event: ChannelMessage['event']): void {
    const uniqueIds = [...new Set(userIds)];
    while (uniqueIds.length > 0) {
      const message: ChannelMessage = {
        sequenceNumber: sequenceNumber++,
        userIds: uniqueIds.splice(0, MAX_RECIPIENTS_PER_MESSAGE),
        event,
      };
      pendingPayloads.push(JSON.stringify(message));
      activeFlush ??= sendPendingPayloads();
    }
  }

  return {
    publishEvent: enqueueMessage,
    disconnectUser: (userId) => enqueueMessage([userId], 'disconnect'),
    flush: async () => activeFlush,
  };
}
