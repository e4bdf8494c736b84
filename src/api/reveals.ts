import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';
import { createQueryKey } from './queryKeys';
import { invalidateRoom } from './synchronizeCache';
import type { Room, Schemas } from './types';

export type Reveal = Schemas['Reveal'];

/** Events reach participants only, and any reader may be waiting for media. */
const COMPOSING_POLL_INTERVAL_MS = 4000;

function createRevealKey(roomId: string) {
  return createQueryKey('room', roomId, 'reveal');
}

function isComposing({ status, assets }: Reveal): boolean {
  return (
    status === 'pending' || assets.some((asset) => asset.isRequester && asset.status === 'pending')
  );
}

export function useRevealQuery(roomId: string): UseQueryResult<Reveal> {
  const api = useApi();
  return useQuery({
    queryKey: createRevealKey(roomId),
    queryFn: () =>
      unwrapResponse(api.GET('/rooms/{id}/reveal', { params: { path: { id: roomId } } })),
    refetchInterval: ({ state }) =>
      state.data !== undefined && isComposing(state.data) && COMPOSING_POLL_INTERVAL_MS,
  });
}

export function useMarkRevealReadMutation(roomId: string): UseMutationResult<Room, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.PATCH('/rooms/{id}/membership', {
          params: { path: { id: roomId } },
          body: { hasSeenReveal: true },
        }),
      ),
    onSuccess(room) {
      queryClient.setQueryData(createQueryKey('room', roomId), room);
      void queryClient.invalidateQueries({ queryKey: createQueryKey('rooms', 'own') });
    },
  });
}

/** Requests a failed song or cover again. */
export function useRetryRevealMediaMutation(
  roomId: string,
): UseMutationResult<Reveal, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/rooms/{id}/reveal/retry', { params: { path: { id: roomId } } })),
    onSuccess: (reveal) => queryClient.setQueryData(createRevealKey(roomId), reveal),
  });
}

export function useSetPublishedMutation(roomId: string): UseMutationResult<Room, Error, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isPublished) =>
      unwrapResponse(
        api.PUT('/rooms/{id}/publication', {
          params: { path: { id: roomId } },
          body: { isPublished },
        }),
      ),
    onSuccess(room) {
      queryClient.setQueryData(createQueryKey('room', roomId), room);
      invalidateRoom(queryClient, roomId);
      void queryClient.invalidateQueries({ queryKey: createQueryKey('radio') });
    },
  });
}

interface LikeChange {
  sentenceId: string;
  isLiked: boolean;
}

function applyLikeChange(
  likes: Reveal['likes'],
  { sentenceId, isLiked }: LikeChange,
): Reveal['likes'] {
  const hasEntry = likes.some((like) => like.sentenceId === sentenceId);
  const entries = hasEntry ? likes : [...likes, { sentenceId, likeCount: 0, isLiked: false }];
  return entries
    .map((like) =>
      like.sentenceId === sentenceId && like.isLiked !== isLiked
        ? { sentenceId, isLiked, likeCount: like.likeCount + (isLiked ? 1 : -1) }
        : like,
    )
    .filter((like) => like.likeCount > 0)
    .sort((first, second) => second.likeCount - first.likeCount);
}

/** Shows the change at once, and reverts it if the request fails. */
export function useSetLikeMutation(roomId: string): UseMutationResult<unknown, Error, LikeChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = createRevealKey(roomId);

  function updateCachedLikes(change: LikeChange) {
    queryClient.setQueryData<Reveal>(
      queryKey,
      (reveal) => reveal && { ...reveal, likes: applyLikeChange(reveal.likes, change) },
    );
  }

  return useMutation({
    mutationKey: queryKey,
    // Sends quick taps in order, so that the last one wins.
    scope: { id: `likes:${roomId}` },
    mutationFn: ({ sentenceId, isLiked }) =>
      unwrapResponse(
        api.PUT('/sentences/{id}/like', {
          params: { path: { id: sentenceId } },
          body: { isLiked },
        }),
      ),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey });
      updateCachedLikes(change);
    },
    onError: (_error, { sentenceId, isLiked }) =>
      updateCachedLikes({ sentenceId, isLiked: !isLiked }),
    onSettled() {
      // An earlier refetch would overwrite the changes that are still queued.
      const isLastChange = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastChange) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
