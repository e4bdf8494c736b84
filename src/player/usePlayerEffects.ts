import { useEffect } from 'react';

import type { Backend } from '@/api/backend';
import { useBackend } from '@/api/BackendContext';
import { prefetchTrack, reportPlay } from '@/api/tracks';
import { useCurrentUserQuery } from '@/api/users';

import { onHeadphonesDisconnected } from '../../modules/audio-route';
import { audioStatuses, preloadTrack } from './audioOutput';
import { handleAudioStatus, pausePlayback, stopPlayback } from './playback';
import { selectCurrentTrack, selectNextTrack, usePlayerStore } from './playerStore';
import { playReports } from './playReporter';
import { clearUpcomingTracks } from './queue';
import { useBackgroundPlayback } from './useBackgroundPlayback';

/** Loads the lyrics of the current track, and buffers the next one once this one plays. */
function subscribeToPreloading(backend: Backend): () => void {
  return usePlayerStore.subscribe((state, previousState) => {
    const track = selectCurrentTrack(state);
    if (track && track !== selectCurrentTrack(previousState)) prefetchTrack(backend, track.id);
    if (state.status === 'playing') preloadTrack(selectNextTrack(state), track);
  });
}

/**
 * Connects the player to the audio output, the server and the account. It subscribes to the stores
 * directly, so that the queue advances in the background without a render.
 */
export function usePlayerEffects(): void {
  const backend = useBackend();
  const isPro = useCurrentUserQuery().data?.pro ?? false;

  useEffect(() => {
    const unsubscribeCallbacks = [
      audioStatuses.subscribe(handleAudioStatus),
      onHeadphonesDisconnected(pausePlayback),
      backend.session.onAccountChange(stopPlayback),
      subscribeToPreloading(backend),
      // A lost report costs one play or one step of taste, which is not worth an interruption.
      playReports.subscribe(
        ({ trackId, request }) => void Promise.allSettled([reportPlay(backend, trackId, request)]),
      ),
    ];
    return () => {
      unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
      stopPlayback();
    };
  }, [backend]);

  useEffect(() => {
    if (!isPro && usePlayerStore.getState().source.kind === 'autoDj') clearUpcomingTracks();
  }, [isPro]);

  useBackgroundPlayback(isPro);
}
