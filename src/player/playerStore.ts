import { create } from 'zustand';

import type { Track } from '@/api/types';

export interface QueueSource {
  kind: 'trending' | 'new' | 'favorites' | 'story' | 'autoDj';
  /** Resolves to the tracks that follow `queue`, and to none at the end. */
  loadNextTracks?: (queue: Track[]) => Promise<Track[]>;
}

/** `buffering` intends to play. `failed` is paused, and must load the track again to resume. */
export type PlaybackStatus = 'buffering' | 'playing' | 'paused' | 'failed';

interface PlayerState {
  queue: Track[];
  index: number;
  source: QueueSource;
  isSourceExhausted: boolean;
  status: PlaybackStatus;
}

/** Read it anywhere; change it only through `playback.ts` and `queue.ts`. */
export const usePlayerStore = create<PlayerState>(() => ({
  queue: [],
  index: 0,
  source: { kind: 'story' },
  isSourceExhausted: true,
  status: 'paused',
}));

/** Changes several times a second, so it is a store of its own. Select a coarse value from it. */
export const useProgressStore = create<{ positionSec: number }>(() => ({ positionSec: 0 }));

export function selectCurrentTrack({ queue, index }: PlayerState): Track | undefined {
  return queue[index];
}

export function selectNextTrack({ queue, index }: PlayerState): Track | undefined {
  return queue[index + 1];
}

export function selectHasNext(state: PlayerState): boolean {
  return selectNextTrack(state) !== undefined || !state.isSourceExhausted;
}

export function isActiveStatus(status: PlaybackStatus | null): boolean {
  return status === 'playing' || status === 'buffering';
}

/** The status of `trackId`, or null unless it is the current track. */
export function useTrackStatus(trackId: string): PlaybackStatus | null {
  return usePlayerStore((state) =>
    selectCurrentTrack(state)?.id === trackId ? state.status : null,
  );
}
