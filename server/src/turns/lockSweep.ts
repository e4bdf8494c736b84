import type { AppContext } from '../context.js';
import { releaseExpiredLocks } from './releaseLocks.js';

const SWEEP_INTERVAL_MS = 2000;

/** Emits `lock.expired` even when no request arrives. Returns a function that stops the sweep. */
export function startLockSweep(context: AppContext): () => void {
  const timer = setInterval(() => {
    releaseExpiredLocks(context).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'Lock sweep failed'),
    );
  }, SWEEP_INTERVAL_MS);
  return () => clearInterval(timer);
}
