import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useApi } from './BackendContext';
import { unwrapResponse, type ApiClient } from './client';
import { CURSOR_PAGINATION } from './pagination';
import { createQueryKey } from './queryKeys';
import type { Schemas, Track } from './types';

export type Mood = Schemas['Mood'];
export type TasteVector = Schemas['TasteVector'];
type TrackPage = Schemas['TrackPage'];

/** Names a paged list of tracks. A `mood` of null is every mood. */
export type TrackListId = { kind: 'trending' | 'new'; mood: Mood | null } | { kind: 'favorites' };

export interface TrackList {
  tracks: Track[];
  nextCursor: string | null;
}

export const MOODS: Mood[] = ['happy', 'dark', 'absurd', 'tender', 'epic', 'chill'];

export const FAVORITES_KEY = createQueryKey('radio', 'favorites');

export function fetchTrackPage(
  api: ApiClient,
  listId: TrackListId,
  cursor: string | undefined,
): Promise<TrackPage> {
  if (listId.kind === 'favorites') {
    return unwrapResponse(api.GET('/me/favorites', { params: { query: { cursor } } }));
  }
  const query = { sort: listId.kind, mood: listId.mood ?? undefined, cursor };
  return unwrapResponse(api.GET('/radio', { params: { query } }));
}

export async function fetchAutoDjTracks(api: ApiClient): Promise<Track[]> {
  return (await unwrapResponse(api.GET('/radio/auto-dj'))).items;
}

/** A track whose score fell between two requests is on both pages. */
function mergePages({ pages }: InfiniteData<TrackPage>): TrackList {
  const tracksById = new Map(pages.flatMap((page) => page.items).map((track) => [track.id, track]));
  return { tracks: [...tracksById.values()], nextCursor: pages.at(-1)?.nextCursor ?? null };
}

/** A stale list is refetched when `isVisible` turns true. */
export function useTrackListQuery(
  listId: TrackListId,
  isVisible: boolean,
): UseInfiniteQueryResult<TrackList> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey:
      listId.kind === 'favorites'
        ? FAVORITES_KEY
        : createQueryKey('radio', listId.kind, listId.mood),
    queryFn: ({ pageParam }) => fetchTrackPage(api, listId, pageParam),
    ...CURSOR_PAGINATION,
    select: mergePages,
    subscribed: isVisible,
    // No track can start offline, so stored lists would only take space from My Stories.
    meta: { isPersisted: false },
  });
}

/** The taste is a field of the current user. */
export function invalidateTaste(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: createQueryKey('me'), exact: true });
}

export function useResetTasteMutation(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/me/taste')),
    onSuccess: () => invalidateTaste(queryClient),
  });
}
