import { t } from 'i18next';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Track } from '@/api/types';
import { showToast } from '@/components';
import { onForeground } from '@/lib/onForeground';
import { navigationRef } from '@/navigation/navigationRef';
import { useServices } from '@/services/ServicesContext';

import { configureAudioSession, removeFromLockScreen, showOnLockScreen } from './audioOutput';
import { pausePlayback } from './playback';
import { isActiveStatus, selectCurrentTrack, usePlayerStore } from './playerStore';

/** Returns a function that removes the controls and unsubscribes. */
function showTracksOnLockScreen(): () => void {
  let shownTrack: Track | undefined;

  function showCurrentTrack() {
    const track = selectCurrentTrack(usePlayerStore.getState());
    if (track && track !== shownTrack) showOnLockScreen(track);
    shownTrack = track;
  }

  showCurrentTrack();
  const unsubscribe = usePlayerStore.subscribe(showCurrentTrack);
  return () => {
    unsubscribe();
    removeFromLockScreen();
  };
}

function offerBackgroundPlayback(): void {
  showToast({
    message: t('player.pausedInBackground'),
    action: {
      label: t('player.seePro'),
      onPress: () => navigationRef.navigate('Paywall', { feature: 'backgroundPlay' }),
    },
  });
}

/** Returns a function that unsubscribes. `inactive` (iOS Control Center) is still the foreground. */
function pauseInBackground(): () => void {
  let isInBackground = AppState.currentState === 'background';
  let wasInterrupted = false;
  let hasOfferedPro = false;

  function enforcePause() {
    if (!isInBackground || !isActiveStatus(usePlayerStore.getState().status)) return;
    wasInterrupted = true;
    pausePlayback();
  }

  const subscription = AppState.addEventListener('change', (appState) => {
    isInBackground = appState === 'background';
    enforcePause();
  });
  const unsubscribeFromForeground = onForeground(() => {
    // expo-audio has just resumed whatever it paused, on iOS also for unplugged headphones.
    pausePlayback();
    if (!wasInterrupted || hasOfferedPro) return;
    hasOfferedPro = true;
    offerBackgroundPlayback();
  });
  // A slow request or a headset button can start playback after the app has left the foreground.
  const unsubscribe = usePlayerStore.subscribe(enforcePause);
  return () => {
    subscription.remove();
    unsubscribeFromForeground();
    unsubscribe();
  };
}

/**
 * On iOS, expo-video leaves the audio session mixable when a clip stops, and a mixable session has
 * no lock-screen controls. Returns a function that unsubscribes.
 */
function maintainAudioSession(configureSession: () => void): () => void {
  configureSession();
  const unsubscribe = usePlayerStore.subscribe(({ status }, previousState) => {
    if (status === 'playing' && previousState.status !== 'playing') configureSession();
  });
  // A clip that the song interrupts can change the session after the song has started.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'inactive') configureSession();
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}

/** Pro keeps playing in the background, with lock-screen controls. Other users pause. */
export function useBackgroundPlayback(isPro: boolean): void {
  const { crashReporter } = useServices();

  useEffect(
    () =>
      maintainAudioSession(
        () => void configureAudioSession(isPro).catch(crashReporter.reportError),
      ),
    [crashReporter, isPro],
  );
  useEffect(() => (isPro ? showTracksOnLockScreen() : pauseInBackground()), [isPro]);
}
