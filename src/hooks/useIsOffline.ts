import { selectIsOffline, useConnectionStore } from '@/api/connectionStore';

/** Whether the device has no connection or the server is unreachable. */
export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
