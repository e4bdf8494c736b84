import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/auth/useSession';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';

export function useRequestEmailCodeMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email) => unwrapResponse(api.POST('/auth/email/request', { body: { email } })),
  });
}

interface EmailVerification {
  email: string;
  code: string;
}

export function useSignInMutation(): UseMutationResult<void, Error, EmailVerification> {
  const api = useApi();
  const session = useSession();
  return useMutation({
    async mutationFn(body) {
      const { token } = await unwrapResponse(api.POST('/auth/email/verify', { body }));
      await session.signIn(token);
    },
  });
}

/** Discards the token only after `sendRequest` has made the server revoke it. */
function useEndSessionMutation(
  sendRequest: () => Promise<unknown>,
): UseMutationResult<void, Error, void> {
  const session = useSession();
  return useMutation({
    async mutationFn() {
      await sendRequest();
      await session.signOut();
    },
  });
}

export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useEndSessionMutation(() => unwrapResponse(api.POST('/auth/sign-out')));
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useEndSessionMutation(() => unwrapResponse(api.DELETE('/me')));
}
