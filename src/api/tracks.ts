import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Backend } from './backend';
import { useApi } from './BackendContext';
import { unwrapResponse, type ApiClient } from './client';
import { createQueryKey } from './queryKeys';
import { FAVORITES_KEY, invalidateTaste } from './radio';
import type { Schemas } from './types';

export type LyricLine = Schemas['LyricLine'];
export type PlayRequest = Schemas['PlayRequest'];
type TrackDetail = Schemas['TrackDetail'];

/** An endless mix would otherwise keep the lyrics of every track in memory. */
const TRACK_GC_TIME_MS = 10 * 60_000;

function createTrackOptions(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: createQueryKey('track', id),
    queryFn: () => unwrapResponse(api.GET('/tracks/{id}', { params: { path: { id } } })),
    gcTime: TRACK_GC_TIME_MS,
    meta: { isPersisted: false },
  });
}

export function useTrackQuery(trackId: string): UseQueryResult<TrackDetail> {
  return useQuery(createTrackOptions(useApi(), trackId));
}

export function prefetchTrack({ api, queryClient }: Backend, trackId: string): void {
  void queryClient.prefetchQuery(createTrackOptions(api, trackId));
}

export async function reportPlay(
  { api, queryClient }: Backend,
  id: string,
  body: PlayRequest,
): Promise<void> {
  await unwrapResponse(api.POST('/tracks/{id}/plays', { params: { path: { id } }, body }));
  if (body.event !== 'started') await invalidateTaste(queryClient);
}

interface FavoriteChange {
  trackId: string;
  isFavorite: boolean;
}

function updateCachedFavorite(queryClient: QueryClient, { trackId, isFavorite }: FavoriteChange) {
  queryClient.setQueryData<TrackDetail>(
    createQueryKey('track', trackId),
    (track) => track && { ...track, isFavorite },
  );
}

/** Shows the change at once, and reverts it if the request fails. */
export function useSetFavoriteMutation(): UseMutationResult<unknown, Error, FavoriteChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Sends quick taps in order, so that the last one wins.
    scope: { id: 'favorites' },
    mutationFn: ({ trackId, isFavorite }) =>
      unwrapResponse(
        api.PUT('/tracks/{id}/favorite', {
          params: { path: { id: trackId } },
          body: { isFavorite },
        }),
      ),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: createQueryKey('track', change.trackId) });
      updateCachedFavorite(queryClient, change);
    },
    onError: (_error, { trackId, isFavorite }) =>
      updateCachedFavorite(queryClient, { trackId, isFavorite: !isFavorite }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: FAVORITES_KEY }),
  });
}
