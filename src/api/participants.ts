import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';
import { createQueryKey } from './queryKeys';
import { useRoomMutation } from './rooms';
import type { Room, Schemas } from './types';

export type Participant = Schemas['Participant'];

export function useParticipantsQuery(id: string): UseQueryResult<Participant[]> {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('room', id, 'participants'),
    queryFn: () =>
      unwrapResponse(api.GET('/rooms/{id}/participants', { params: { path: { id } } })),
    select: (page) => page.items,
  });
}

/** The variable is the participant's id. */
export function useRemoveParticipantMutation(id: string): UseMutationResult<Room, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useRoomMutation(async (participantId: string) => {
    const room = await unwrapResponse(
      api.DELETE('/rooms/{id}/participants/{participantId}', {
        params: { path: { id, participantId } },
      }),
    );
    await queryClient.invalidateQueries({ queryKey: createQueryKey('room', id, 'participants') });
    return room;
  });
}
