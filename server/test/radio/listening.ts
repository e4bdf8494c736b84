import type { Mood } from '../../src/generator/generator.js';
import type { Track } from '../../src/tracks/schemas.js';
import type { TestUser } from '../support/apiClient.js';
import type { TestServer } from '../support/testServer.js';
import { insertTracks } from './insertTracks.js';

export async function insertTrack(server: TestServer, mood: Mood = 'dark', ageHours = 0) {
  const [trackId] = await insertTracks(server.context.database, { moods: [mood], ageHours });
  return trackId!;
}

export function startTrack(user: TestUser, trackId: string) {
  return user.post(`/tracks/${trackId}/plays`, { event: 'started' }).expect(204);
}

export function endTrack(
  user: TestUser,
  trackId: string,
  event: 'completed' | 'skipped',
  listenedSec: number,
) {
  return user.post(`/tracks/${trackId}/plays`, { event, listenedSec }).expect(204);
}

export function addFavorite(user: TestUser, trackId: string) {
  return user.put(`/tracks/${trackId}/favorite`, { isFavorite: true }).expect(204);
}

export async function listTrackIds(user: TestUser, path: string) {
  const { body } = await user.get(path).expect(200);
  return (body.items as Track[]).map(({ id }) => id);
}

/** Follows `nextCursor` to the end. `path` already has a query string. */
export async function listAllTrackIds(
  user: TestUser,
  path: string,
  cursor?: string,
): Promise<string[]> {
  const { body } = await user.get(cursor ? `${path}&cursor=${cursor}` : path).expect(200);
  const laterIds = body.nextCursor ? await listAllTrackIds(user, path, body.nextCursor) : [];
  return [...(body.items as Track[]).map(({ id }) => id), ...laterIds];
}
