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
import type { User } from './types';

export function useCurrentUserQuery(): UseQueryResult<User> {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('me'),
    queryFn: () => unwrapResponse(api.GET('/me')),
  });
}

type UserChanges = Partial<Pick<User, 'displayName'> & { hasAcceptedRules: true }>;

export function useUpdateCurrentUserMutation(): UseMutationResult<User, Error, UserChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.PATCH('/me', { body })),
    onSuccess: (user) => queryClient.setQueryData(createQueryKey('me'), user),
  });
}
