import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';
import { createQueryKey } from './queryKeys';
import type { Schemas } from './types';

export type Asset = Schemas['Asset'];
export type AssetKind = Schemas['AssetKind'];

export function useCreditCatalogQuery(): UseQueryResult<Schemas['CreditCatalog']> {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('billing', 'creditCatalog'),
    queryFn: () => unwrapResponse(api.GET('/credits/catalog')),
  });
}

interface SpendRequest {
  roomId: string;
  kind: AssetKind;
  style?: string;
}

/** Repeating a request whose response was lost debits only once. */
export function useSpendCreditsMutation(): UseMutationResult<unknown, Error, SpendRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { getKey, resetKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/credits/spend', { body, headers: { 'Idempotency-Key': getKey(body) } }),
      ),
    onSuccess: resetKey,
    // A refusal too means that the cached balance or Pro status is out of date.
    onSettled(_response, _error, { roomId }) {
      void queryClient.invalidateQueries({ queryKey: createQueryKey('me') });
      void queryClient.invalidateQueries({ queryKey: createQueryKey('room', roomId) });
    },
  });
}
