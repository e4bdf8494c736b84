import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './failure';

const STALE_TIME_MS = 10_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Collected queries would leave the persisted cache, which has its own age limit.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // A write fails at once while offline, instead of being queued and sent minutes later.
      mutations: { networkMode: 'always' },
    },
  });
}
