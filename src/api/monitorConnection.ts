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

  /** iOS reports no connectivity change to a suspended app, so either flag can be out of date. */
  function recheckConnection(): void {
    if (!selectIsOffline(useConnectionStore.getState())) return;
    anonymousApi.GET('/health').then(
      () => useConnectionStore.setState({ isDeviceOffline: false }),
      () => {},
    );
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
  const unsubscribeFromForeground = onForeground(recheckConnection);
  const probeInterval = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
    appStateSubscription.remove();
    clearInterval(probeInterval);
  };
}
