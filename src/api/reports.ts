import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';
import type { Schemas } from './types';

type ReportRequest = Schemas['ReportRequest'];
export type ReportReason = ReportRequest['reason'];

export function useCreateReportMutation(): UseMutationResult<unknown, Error, ReportRequest> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => unwrapResponse(api.POST('/reports', { body })) });
}
