import { useEffect, useEffectEvent } from 'react';

import type { HeldLock } from '@/api/turns';

const CHECK_INTERVAL_MS = 500;

/**
 * Calls `onExpire` once the deadline of `lock` has passed. It compares clock readings, because a
 * single timeout would run late by as long as the app was suspended.
 */
export function useLockExpiry(lock: HeldLock | null, onExpire: (roomId: string) => void): void {
  const handleExpiry = useEffectEvent(onExpire);

  useEffect(() => {
    if (!lock) return;
    const interval = setInterval(() => {
      if (Date.now() < lock.deadlineMs) return;
      clearInterval(interval);
      handleExpiry(lock.roomId);
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [lock]);
}
