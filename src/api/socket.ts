import type { Session } from '@/auth/session';
import type { Services } from '@/services/services';

import type { SocketEvent } from './types';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

interface SocketCallbacks {
  onOpen(): void;
  onEvent(event: SocketEvent): void;
  /** Called before each attempt that follows a closed or failed connection. */
  onRetry(): void;
}

/** Exponential backoff with jitter, so that clients do not all return at once after a restart. */
function getRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** Keeps a socket connected until the returned function is called. */
export function connectSocket(
  { apiUrl, network }: Services,
  session: Session,
  callbacks: SocketCallbacks,
): () => void {
  const url = `${apiUrl.replace(/^http/, 'ws')}/ws`;
  let isStopped = false;
  let failureCount = 0;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: (() => void) | undefined;

  function scheduleRetry(): void {
    if (isStopped) return;
    retryTimeout = setTimeout(() => {
      callbacks.onRetry();
      openSocket().catch(scheduleRetry);
    }, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  async function openSocket(): Promise<void> {
    const token = await session.getToken();
    if (isStopped) return;
    closeSocket = network.openSocket(url, ['bearer', token], {
      onOpen() {
        failureCount = 0;
        callbacks.onOpen();
      },
      onMessage: (data) => callbacks.onEvent(JSON.parse(data)),
      onClose: scheduleRetry,
    });
  }

  openSocket().catch(scheduleRetry);

  return () => {
    isStopped = true;
    clearTimeout(retryTimeout);
    closeSocket?.();
  };
}
