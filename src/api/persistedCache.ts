import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { milliseconds } from 'date-fns/milliseconds';

/** Change this when a cached response changes shape: a cache of another version is discarded. */
const CACHE_VERSION = '1';
const MAX_AGE_MS = milliseconds({ days: 30 });

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

/** A query opts out with `meta: { isPersisted: false }`. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
  return meta?.isPersisted !== false && state.data !== undefined && isRecent;
}

/** A query whose last refetch failed is stored as the success that preceded it. */
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export function createPersistOptions(): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'balladry.queryCache',
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
