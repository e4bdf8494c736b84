import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';
import { CURSOR_PAGINATION } from './pagination';
import { createQueryKey } from './queryKeys';
import type { Schemas } from './types';

export type LedgerEntry = Schemas['LedgerEntry'];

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
    ...CURSOR_PAGINATION,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
