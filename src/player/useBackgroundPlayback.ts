import { t } from 'i18next';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Track } from '@/api/types';
import { showToast } from '@/components';
import { navigationRef } from '@/navigation/navigationRef';
import { useServices } from '@/services/ServicesContext';

import { configureAudioSession, setLockScreenTrack } from './audioOutput';
import { pausePlayback } from './playback';
import { isActiveStatus, selectCurrentTrack, usePlayerStore } from './playerStore';

/** Returns a function that removes the controls and unsubscribes. */
function showTracksOnLockScreen(): () => void {
  let shownTrack: Track | undefined;

  function showCurrentTrack() {
    const track = selectCurrentTrack(usePlayerStore.getState());
    if (track !== shownTrack) setLockScreenTrack(track ?? null);
    shownTrack = track;
  }

  showCurrentTrack();
  const unsubscribe = usePlayerStore.subscribe(showCurrentTrack);
  return () => {
    unsubscribe();
    setLockScreenTrack(null);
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
  let wasInterrupted = false;
  let hasOfferedPro = false;

  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      wasInterrupted = isActiveStatus(usePlayerStore.getState().status);
      pausePlayback();
    } else if (appState === 'active' && wasInterrupted) {
      // If expo-audio paused first, it has just resumed by itself.
      pausePlayback();
      if (!hasOfferedPro) offerBackgroundPlayback();
      hasOfferedPro = true;
      wasInterrupted = false;
    }
  });
  return () => subscription.remove();
}

/** Pro keeps playing in the background, with lock-screen controls. Other users pause. */
export function useBackgroundPlayback(isPro: boolean): void {
  const { crashReporter } = useServices();

  useEffect(() => {
    configureAudioSession(isPro).catch(crashReporter.reportError);
    return isPro ? showTracksOnLockScreen() : pauseInBackground();
  }, [crashReporter, isPro]);
}
