import { useIsFocused } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApi } from '@/api/BackendContext';
import type { ApiClient } from '@/api/client';
import { fetchTrackPage, useTrackListQuery, type TrackList, type TrackListId } from '@/api/radio';
import type { Track } from '@/api/types';
import { playQueue, selectTrack } from '@/player/playback';
import type { QueueSource } from '@/player/playerStore';

export interface PlayableTrackList {
  query: UseInfiniteQueryResult<TrackList>;
  /** `undefined` until the first page is available. */
  tracks: Track[] | undefined;
  /** Plays `track` and queues the rest of the list. Pauses or resumes the current track. */
  pressTrack(track: Track): void;
  playFromStart(): void;
}

/** Pages on from `firstCursor` by itself, so that the queue outlives the screen and its filter. */
function createListSource(
  api: ApiClient,
  listId: TrackListId,
  firstCursor: string | null,
): QueueSource {
  let cursor = firstCursor;

  async function loadNextTracks(queue: Track[]): Promise<Track[]> {
    if (cursor === null) return [];
    const page = await fetchTrackPage(api, listId, cursor);
    cursor = page.nextCursor;
    const newTracks = page.items.filter((track) => !queue.some(({ id }) => id === track.id));
    return newTracks.length > 0 ? newTracks : loadNextTracks(queue);
  }

  return { kind: listId.kind, loadNextTracks };
}

export function useTrackList(listId: TrackListId): PlayableTrackList {
  const api = useApi();
  const query = useTrackListQuery(listId, useIsFocused());
  const { tracks, nextCursor = null } = query.data ?? {};
  const createSource = () => createListSource(api, listId, nextCursor);

  return {
    query,
    tracks,
    pressTrack: (track) => selectTrack(track, tracks ?? [], createSource()),
    playFromStart: () => playQueue(tracks ?? [], 0, createSource()),
  };
}
