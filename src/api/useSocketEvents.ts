import { useEffect, useEffectEvent } from 'react';

import { useBackend } from './BackendContext';
import type { SocketEvent } from './types';

/** Calls `listener` for each socket event while mounted. Queries refresh without it. */
export function useSocketEvents(listener: (event: SocketEvent) => void): void {
  const { socketEvents } = useBackend();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socketEvents.subscribe((event) => handleEvent(event)), [socketEvents]);
}
