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

export function useMarkRevealReadMutation(roomId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/rooms/{id}/reveal/read', { params: { path: { id: roomId } } })),
    onSuccess() {
      queryClient.setQueryData<Room>(
        createQueryKey('room', roomId),
        (room) => room && { ...room, hasUnreadReveal: false },
      );
      void queryClient.invalidateQueries({ queryKey: createQueryKey('rooms', 'own') });
    },
  });
}

export function useRequestSongMutation(roomId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/rooms/{id}/reveal/song', { params: { path: { id: roomId } } })),
    onSettled: () => queryClient.invalidateQueries({ queryKey: createRevealKey(roomId) }),
  });
}

export function useSetPublishedMutation(
  roomId: string,
): UseMutationResult<unknown, Error, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn(isPublished) {
      const request = { params: { path: { id: roomId } } };
      return unwrapResponse(
        isPublished
          ? api.PUT('/rooms/{id}/publication', request)
          : api.DELETE('/rooms/{id}/publication', request),
      );
    },
    onSuccess(_response, isPublished) {
      queryClient.setQueryData<Room>(
        createQueryKey('room', roomId),
        (room) => room && { ...room, isPublished },
      );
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
    mutationFn({ sentenceId, isLiked }) {
      const request = { params: { path: { id: sentenceId } } };
      return unwrapResponse(
        isLiked
          ? api.PUT('/sentences/{id}/like', request)
          : api.DELETE('/sentences/{id}/like', request),
      );
    },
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
