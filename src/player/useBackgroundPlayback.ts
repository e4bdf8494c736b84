import { t } from 'i18next';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Track } from '@/api/types';
import { showToast } from '@/components';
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
    if (appState !== 'active' || !wasInterrupted) return;
    // If expo-audio paused first, it has just resumed by itself.
    pausePlayback();
    if (!hasOfferedPro) offerBackgroundPlayback();
    hasOfferedPro = true;
    wasInterrupted = false;
  });
  // A slow request or a headset button can start playback after the app has left the foreground.
  const unsubscribe = usePlayerStore.subscribe(enforcePause);
  return () => {
    subscription.remove();
    unsubscribe();
  };
}

/** Pro keeps playing in the background, with lock-screen controls. Other users pause. */
export function useBackgroundPlayback(isPro: boolean): void {
  const { crashReporter } = useServices();

  useEffect(() => {
    configureAudioSession(isPro).catch(crashReporter.reportError);
    return isPro ? showTracksOnLockScreen() : pauseInBackground();
  }, [crashReporter, isPro]);
}
