import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { ApiError } from './failure';
import { createPersistOptions } from './persistedCache';

const ANDROID_CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

async function saveAndRestore(savedClient: QueryClient): Promise<QueryClient> {
  const queryClient = new QueryClient();
  await persistQueryClientSave({ ...createPersistOptions(), queryClient: savedClient });
  await persistQueryClientRestore({ ...createPersistOptions(), queryClient });
  return queryClient;
}

/** Holds 3 MB of text. A higher index is more recent. */
function createOversizeClient(): QueryClient {
  const queryClient = new QueryClient();
  for (let index = 0; index < 100; index += 1) {
    const updatedAt = Date.now() - 100 + index;
    queryClient.setQueryData(['room', index], '語'.repeat(10_000), { updatedAt });
  }
  return queryClient;
}

it('stores no more than Android can read back', async () => {
  await saveAndRestore(createOversizeClient());

  const storedValue = await AsyncStorage.getItem('balladry.queryCache');
  expect(Buffer.byteLength(storedValue ?? '')).toBeLessThan(ANDROID_CURSOR_WINDOW_BYTES);
});

it('evicts the least recently updated queries', async () => {
  const restoredClient = await saveAndRestore(createOversizeClient());

  expect(restoredClient.getQueryData(['room', 99])).toBeDefined();
  expect(restoredClient.getQueryData(['room', 0])).toBeUndefined();
});

it('stores the first five pages of a list', async () => {
  const queryClient = new QueryClient();
  const pages = [1, 2, 3, 4, 5, 6, 7];
  queryClient.setQueryData(['rooms'], { pages, pageParams: pages });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData<InfiniteData<number>>(['rooms'])?.pages).toEqual([
    1, 2, 3, 4, 5,
  ]);
});

it('does not store a story that the server no longer shows', async () => {
  const queryClient = new QueryClient();
  const error = new ApiError({ kind: 'problem', status: 404, code: 'NOT_FOUND' });
  queryClient.setQueryData(['room'], { status: 'revealed' });
  await queryClient.prefetchQuery({ queryKey: ['room'], queryFn: () => Promise.reject(error) });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['room'])).toBeUndefined();
});
