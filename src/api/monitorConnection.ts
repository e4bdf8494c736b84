import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { onForeground } from '@/lib/onForeground';
import type { Services } from '@/services/services';

import type { Backend } from './backend';
import { selectIsOffline, useConnectionStore } from './connectionStore';

const PROBE_INTERVAL_MS = 3000;

/**
 * Tracks connectivity and the foreground state, so that queries pause while offline and resume
 * unaided. Returns a function that stops tracking.
 */
export function monitorConnection({ network }: Services, { anonymousApi }: Backend): () => void {
  function probeServer(): void {
    const { isDeviceOffline, isServerUnreachable } = useConnectionStore.getState();
    if (isDeviceOffline || !isServerUnreachable) return;
    // The transport records the outcome, so a rejection needs no further handling.
    anonymousApi.GET('/health').catch(() => {});
  }

  // Replaces the default listener, which follows the browser's online events.
  onlineManager.setEventListener((setOnline) => {
    setOnline(!selectIsOffline(useConnectionStore.getState()));
    return useConnectionStore.subscribe((state) => setOnline(!selectIsOffline(state)));
  });
  const unsubscribeFromNetwork = network.onConnectivityChange((isConnected) => {
    useConnectionStore.setState({ isDeviceOffline: isConnected === false });
    probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  // A request that was in flight at suspension fails, although the server is reachable.
  const unsubscribeFromForeground = onForeground(probeServer);
  const probeInterval = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
    appStateSubscription.remove();
    clearInterval(probeInterval);
  };
}
