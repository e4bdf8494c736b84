import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { handleAccountChange } from '@/auth/handleAccountChange';
import { onForeground } from '@/lib/onForeground';
import type { Services } from '@/services/services';

import type { Backend } from './backend';
import { selectIsOffline, useConnectionStore } from './connectionStore';
import { createQueryKey } from './queryKeys';
import { connectSocket } from './socket';
import type { User } from './types';

/**
 * Invalidation restarts a refetch but joins a first fetch, whose response may predate the change.
 * Such queries are invalidated again once that response has arrived.
 */
async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({
    predicate: (query) => loadingQueries.includes(query) && query.state.status === 'success',
  });
}

/** Refetches the room and every list of rooms. */
export function invalidateRoom(queryClient: QueryClient, roomId: string): void {
  void refreshQueries(queryClient, createQueryKey('room', roomId));
  void refreshQueries(queryClient, createQueryKey('rooms'));
}

/** Keeps cached responses current, and those of one account only, until the result is called. */
export function synchronizeCache(services: Services, backend: Backend): () => void {
  const { persistOptions, queryClient, session, socketEvents } = backend;

  function openSocket(): () => void {
    return connectSocket(services, session, {
      // Events sent while the socket was closed are lost.
      onOpen: () => void refreshQueries(queryClient, []),
      onEvent(event) {
        invalidateRoom(queryClient, event.roomId);
        if (event.type === 'credits.refunded') {
          void refreshQueries(queryClient, createQueryKey('me'));
        }
        socketEvents.emit(event);
      },
      // A socket does not expose why it failed. A request reveals a rejected token or an outage.
      onRetry: () => void backend.api.GET('/me').catch(() => {}),
    });
  }

  let closeSocket = openSocket();
  function reopenSocket(): void {
    closeSocket();
    closeSocket = openSocket();
  }

  const unsubscribeFromSession = session.onAccountChange((change) => {
    handleAccountChange(change, queryClient.getQueryData<User>(createQueryKey('me')));
    void persistOptions.persister.removeClient();
    void queryClient.resetQueries();
    reopenSocket();
  });
  const unsubscribeFromConnection = useConnectionStore.subscribe((state, previousState) => {
    if (selectIsOffline(previousState) && !selectIsOffline(state)) reopenSocket();
  });
  // The system can drop the socket of a suspended app without a close event.
  const unsubscribeFromForeground = onForeground(reopenSocket);

  return () => {
    unsubscribeFromForeground();
    unsubscribeFromSession();
    unsubscribeFromConnection();
    closeSocket();
  };
}
