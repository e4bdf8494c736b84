import pg from 'pg';
import type { AppContext } from '../context.js';
import { EVENT_CHANNEL, type ChannelMessage } from './eventPublisher.js';

const RECONNECT_DELAY_MS = 1000;

interface SubscriptionHandlers {
  handleMessage(message: ChannelMessage): void;
  /** Runs after a reconnection, since messages sent in the meantime are lost. */
  handleGap(): void;
}

/** Returns a function that ends the subscription. */
export async function subscribeToEvents(
  { config, logger }: AppContext,
  { handleMessage, handleGap }: SubscriptionHandlers,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function logFailure(error: unknown): void {
    logger.warn({ err: error }, 'Event subscription lost');
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(
      () => void connectClient().then(handleGap, logFailure),
      RECONNECT_DELAY_MS,
    );
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client({ connectionString: config.DATABASE_URL, keepAlive: true });
    client.on('error', logFailure);
    // pg emits `end` after a failed connection attempt too.
    client.once('end', scheduleReconnect);
    client.on('notification', ({ payload }) => {
      if (payload) handleMessage(JSON.parse(payload) as ChannelMessage);
    });
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
  }

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
