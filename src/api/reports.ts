import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';
import { createQueryKey } from './queryKeys';
import type { Schemas } from './types';

type ReportRequest = Schemas['ReportRequest'];
export type ReportReason = ReportRequest['reason'];

export function useCreateReportMutation(): UseMutationResult<unknown, Error, ReportRequest> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => unwrapResponse(api.POST('/reports', { body })) });
}

/** Takes the id of a sentence by the writer, since the API discloses no user ids. */
export function useBlockWriterMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sentenceId) => unwrapResponse(api.POST('/me/blocks', { body: { sentenceId } })),
    onSuccess() {
      for (const resource of ['room', 'rooms', 'blocks'] as const) {
        void queryClient.invalidateQueries({ queryKey: createQueryKey(resource) });
      }
    },
  });
}
