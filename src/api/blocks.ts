import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';
import { CURSOR_PAGINATION } from './pagination';
import { createQueryKey } from './queryKeys';
import type { Schemas } from './types';

export type Block = Schemas['Block'];
type BlockMutation = UseMutationResult<unknown, Error, string>;

export function useBlocksQuery(): UseInfiniteQueryResult<Block[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: createQueryKey('blocks'),
    queryFn: ({ pageParam }) =>
      unwrapResponse(api.GET('/me/blocks', { params: { query: { cursor: pageParam } } })),
    ...CURSOR_PAGINATION,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** A block changes which rooms are listed and which sentences are collapsed. */
function useBlockMutation(mutationFn: (id: string) => Promise<unknown>): BlockMutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      for (const resource of ['room', 'rooms', 'blocks'] as const) {
        void queryClient.invalidateQueries({ queryKey: createQueryKey(resource) });
      }
    },
  });
}

/** Takes the id of a sentence by the writer, since the API discloses no user ids. */
export function useBlockWriterMutation(): BlockMutation {
  const api = useApi();
  return useBlockMutation((sentenceId) =>
    unwrapResponse(api.POST('/me/blocks', { body: { sentenceId } })),
  );
}

/** Takes the id of the block. */
export function useUnblockWriterMutation(): BlockMutation {
  const api = useApi();
  return useBlockMutation((id) =>
    unwrapResponse(api.DELETE('/me/blocks/{id}', { params: { path: { id } } })),
  );
}
