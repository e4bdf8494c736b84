import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { milliseconds } from 'date-fns/milliseconds';

import { getErrorCode } from './failure';

/** Change this when a cached response changes shape: a cache of another version is discarded. */
const CACHE_VERSION = '1';
const MAX_AGE_MS = milliseconds({ days: 30 });

/** Android cannot read back a value above 2 MB, and a UTF-16 unit takes up to 3 bytes. */
const MAX_CACHE_LENGTH = 650_000;
/** Every stored page of a list is refetched at launch, one after another. */
const MAX_PAGE_COUNT = 5;

type StoredQuery = DehydratedState['queries'][number];
export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

/** A query opts out with `meta: { isPersisted: false }`. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
  // A query keeps its data after a 404, and a withdrawn story must not return at the next launch.
  const hasData = state.data !== undefined && getErrorCode(state.error) !== 'NOT_FOUND';
  return meta?.isPersisted !== false && hasData && isRecent;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** A query whose last refetch failed is stored as the success that preceded it. */
function prepareQuery({ state, ...query }: StoredQuery): StoredQuery {
  const data = truncatePages(state.data);
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps the most recently updated queries that fit in `MAX_CACHE_LENGTH`. */
function serializeCache(cache: PersistedClient): string {
  const candidates = cache.clientState.queries
    .map(prepareQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    remainingLength -= JSON.stringify(query).length;
    if (remainingLength < 0) break;
    queries.push(query);
  }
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
