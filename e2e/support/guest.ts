import { expect } from '@playwright/test';
import createClient from 'openapi-fetch';

import type { paths } from '@/api/schema';
import type { Room, Schemas } from '@/api/types';

/** For an opener, a reveal or a song, on a machine under load. */
export const GENERATION_TIMEOUT_MS = 150_000;

/** A user who acts through the API, to arrange what a test then sees in the app. */
export interface Guest {
  token: string;
  api: ReturnType<typeof createClient<paths>>;
}

export function createApiClient(token?: string): Guest['api'] {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient<paths>({ baseUrl: process.env.E2E_API_URL, headers });
}

export async function getBody<Body>(
  pending: Promise<{ data?: Body; error?: unknown; response: Response }>,
): Promise<Body> {
  const { data, error, response } = await pending;
  if (data === undefined) throw new Error(`${response.url} failed: ${JSON.stringify(error)}`);
  return data;
}

export async function createGuest(): Promise<Guest> {
  const { token } = await getBody(createApiClient().POST('/auth/guest'));
  const api = createApiClient(token);
  await getBody(api.PATCH('/me', { body: { hasAcceptedRules: true } }));
  return { token, api };
}

export function fetchRoom({ api }: Guest, id: string): Promise<Room> {
  return getBody(api.GET('/rooms/{id}', { params: { path: { id } } }));
}

export async function writeSentence({ api }: Guest, id: string, text: string): Promise<void> {
  const params = { path: { id } };
  await getBody(api.POST('/rooms/{id}/lock', { params }));
  await getBody(api.POST('/rooms/{id}/sentences', { params, body: { text } }));
}

type RoomSettings = Partial<Schemas['CreateRoomRequest']> & { seedText: string };

/** Creates an open room without twists. After its opener, a new guest writes each of `sentences`. */
export async function createRoom(settings: RoomSettings, sentences: string[] = []): Promise<Room> {
  const creator = await createGuest();
  const defaults = { seedType: 'prompt', cap: 20, visibleCount: 2, narratorOn: false } as const;
  const { id } = await getBody(creator.api.POST('/rooms', { body: { ...defaults, ...settings } }));
  await expect
    .poll(async () => (await fetchRoom(creator, id)).status, { timeout: GENERATION_TIMEOUT_MS })
    .toBe('open');
  for (const text of sentences) await writeSentence(await createGuest(), id, text);
  return fetchRoom(creator, id);
}
