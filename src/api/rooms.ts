import {
  skipToken,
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
import { CURSOR_PAGINATION } from './pagination';
import { createQueryKey } from './queryKeys';
import type { Room, RoomSummary, Schemas } from './types';

/** The opener can be ready before the socket is subscribed to the new room. */
const GENERATING_POLL_INTERVAL_MS = 1000;
/** Events reach participants only, so strangers' rooms are polled. */
const OPEN_ROOMS_POLL_INTERVAL_MS = 15_000;

/** The cache is persisted, and a lock holder's context must not outlive the lock. */
function removeHiddenContext(room: Room): Room {
  return room.status === 'revealed' ? room : { ...room, sentences: [] };
}

/** `sentences` is empty until the room is revealed. Without `roomId`, nothing is fetched. */
export function useRoomQuery(roomId: string | undefined): UseQueryResult<Room> {
  const api = useApi();

  async function fetchRoom(id: string): Promise<Room> {
    const room = await unwrapResponse(api.GET('/rooms/{id}', { params: { path: { id } } }));
    return removeHiddenContext(room);
  }

  return useQuery({
    queryKey: createQueryKey('room', roomId ?? null),
    queryFn: roomId ? () => fetchRoom(roomId) : skipToken,
    refetchInterval: ({ state }) =>
      state.data?.status === 'generating' && GENERATING_POLL_INTERVAL_MS,
  });
}

interface OpenRooms {
  rooms: RoomSummary[];
  waitingCount: number;
}

export function useOpenRoomsQuery(isVisible: boolean): UseInfiniteQueryResult<OpenRooms> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: createQueryKey('rooms', 'open'),
    queryFn: ({ pageParam }) =>
      unwrapResponse(api.GET('/rooms', { params: { query: { cursor: pageParam } } })),
    ...CURSOR_PAGINATION,
    select: ({ pages }) => ({
      rooms: pages.flatMap((page) => page.items),
      waitingCount: pages[0]?.waitingCount ?? 0,
    }),
    subscribed: isVisible,
    refetchInterval: OPEN_ROOMS_POLL_INTERVAL_MS,
  });
}

/** Resolves to `null` if there is no prompt of the day. */
export function useDailyRoomQuery(isVisible: boolean): UseQueryResult<Room | null> {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('rooms', 'daily'),
    async queryFn() {
      const { room } = await unwrapResponse(api.GET('/rooms/daily'));
      return room && removeHiddenContext(room);
    },
    subscribed: isVisible,
    refetchInterval: OPEN_ROOMS_POLL_INTERVAL_MS,
  });
}

/** A mutation that answers with a room, which it caches. */
export function useRoomMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Room>,
): UseMutationResult<Room, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(room) {
      queryClient.setQueryData(createQueryKey('room', room.id), removeHiddenContext(room));
      void queryClient.invalidateQueries({ queryKey: createQueryKey('rooms') });
    },
  });
}

interface CreateRoomVariables {
  body: Schemas['CreateRoomRequest'];
  idempotencyKey: string;
}

export function useCreateRoomMutation(): UseMutationResult<Room, Error, CreateRoomVariables> {
  const api = useApi();
  return useRoomMutation(({ body, idempotencyKey }: CreateRoomVariables) =>
    unwrapResponse(api.POST('/rooms', { body, headers: { 'Idempotency-Key': idempotencyKey } })),
  );
}

export function useCreateSoloRoomMutation(): UseMutationResult<Room, Error, void> {
  const api = useApi();
  return useRoomMutation<void>(() => unwrapResponse(api.POST('/rooms/solo')));
}

export function useJoinRoomMutation(): UseMutationResult<Room, Error, string> {
  const api = useApi();
  return useRoomMutation((code: string) =>
    unwrapResponse(api.POST('/rooms/join', { body: { code } })),
  );
}
