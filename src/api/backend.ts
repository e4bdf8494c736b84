import type { QueryClient } from '@tanstack/react-query';

import { createSession, type Session } from '@/auth/session';
import { createEmitter, type Emitter } from '@/lib/createEmitter';
import type { Services } from '@/services/services';

import { createApiClient, unwrapResponse, type ApiClient } from './client';
import { createPersistOptions, type PersistOptions } from './persistedCache';
import { createQueryClient } from './queryClient';
import type { SocketEvent } from './types';

/** The app's side of the server: the client, the account and the cache of responses. */
export interface Backend {
  api: ApiClient;
  anonymousApi: ApiClient;
  persistOptions: PersistOptions;
  queryClient: QueryClient;
  session: Session;
  socketEvents: Emitter<SocketEvent>;
}

export function createBackend(services: Services): Backend {
  const anonymousApi = createApiClient(services);
  const session = createSession(services.tokenStorage, async () => {
    const { token } = await unwrapResponse(anonymousApi.POST('/auth/guest'));
    return token;
  });

  return {
    api: createApiClient(services, session),
    anonymousApi,
    persistOptions: createPersistOptions(),
    queryClient: createQueryClient(),
    session,
    socketEvents: createEmitter(),
  };
}
