import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';
import { CURSOR_PAGINATION } from './pagination';
import { createQueryKey } from './queryKeys';
import type { RoomSummary } from './types';

export type OwnRoomStatus = 'inProgress' | 'revealed';

interface OwnRooms {
  rooms: RoomSummary[];
  unreadCount: number;
}

/** The rooms that the user created, joined or wrote in. */
export function useOwnRoomsQuery(status: OwnRoomStatus): UseInfiniteQueryResult<OwnRooms> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: createQueryKey('rooms', 'own', status),
    queryFn: ({ pageParam }) =>
      unwrapResponse(api.GET('/me/rooms', { params: { query: { status, cursor: pageParam } } })),
    ...CURSOR_PAGINATION,
    select: ({ pages }) => ({
      rooms: pages.flatMap((page) => page.items),
      unreadCount: pages[0]?.unreadCount ?? 0,
    }),
  });
}

/** Also keeps both lists in the cache, so that My Stories works offline without a prior visit. */
export function useUnreadRevealCount(): number {
  useOwnRoomsQuery('inProgress');
  return useOwnRoomsQuery('revealed').data?.unreadCount ?? 0;
}
