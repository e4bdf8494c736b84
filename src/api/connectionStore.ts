import { create } from 'zustand';

interface ConnectionState {
  isDeviceOffline: boolean;
  isServerUnreachable: boolean;
}

/** Both flags are `false` until there is evidence, so that unknown reachability is not offline. */
export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceOffline: false,
  isServerUnreachable: false,
}));

export function selectIsOffline(state: ConnectionState): boolean {
  return state.isDeviceOffline || state.isServerUnreachable;
}
