import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';
import { createQueryKey } from './queryKeys';
import type { Schemas } from './types';

export type LedgerEntry = Schemas['LedgerEntry'];
export type Block = Schemas['Block'];

/** Fetches only while `isVisible`, and again on each return once the figures are stale. */
export function useStatisticsQuery(isVisible: boolean): UseQueryResult<Schemas['Statistics']> {
  const api = useApi();
  return useQuery({
    // Under `rooms`, since every change to a room can change the figures.
    queryKey: createQueryKey('rooms', 'statistics'),
    queryFn: () => unwrapResponse(api.GET('/me/statistics')),
    subscribed: isVisible,
  });
}

export function useLedgerQuery(): UseInfiniteQueryResult<LedgerEntry[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: createQueryKey('me', 'ledger'),
    queryFn: ({ pageParam }) =>
      unwrapResponse(api.GET('/me/ledger', { params: { query: { cursor: pageParam } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useBlocksQuery(): UseInfiniteQueryResult<Block[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: createQueryKey('blocks'),
    queryFn: ({ pageParam }) =>
      unwrapResponse(api.GET('/me/blocks', { params: { query: { cursor: pageParam } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useUnblockWriterMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => unwrapResponse(api.DELETE('/me/blocks/{id}', { params: { path: { id } } })),
    onSuccess() {
      for (const resource of ['room', 'rooms', 'blocks'] as const) {
        void queryClient.invalidateQueries({ queryKey: createQueryKey(resource) });
      }
    },
  });
}
