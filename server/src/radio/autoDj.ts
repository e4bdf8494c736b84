import { and, inArray, sql } from 'drizzle-orm';
import type { AuthenticatedUser } from '../auth/authentication.js';
import type { AppContext } from '../context.js';
import { prepareStatement, runInTransaction } from '../db/database.js';
import { pickInteger, type RandomSource } from '../generator/random.js';
import { ApiError } from '../http/problem.js';
import type { Track } from '../tracks/schemas.js';
import { isRadioTrack, tracks } from '../tracks/tables.js';
import { buildTrack, selectTrackRows } from '../tracks/trackView.js';
import { appendToHistory, lockHistory, NO_REPEAT_WINDOW_SIZE, saveHistory } from './history.js';
import { pickTrack, type Candidate } from './pickTrack.js';
import { getTasteVector } from './taste.js';

/** Small, so that the mix follows a change of taste within a few tracks. */
const BATCH_SIZE = 5;
/** Exceeds the no-repeat window, so that the history cannot exclude a whole sample. */
const sampleSize = sql.raw(String(NO_REPEAT_WINDOW_SIZE + BATCH_SIZE));

/**
 * For each mood, the ids that follow `pivotId`, wrapping around at the end. Ids are random, so
 * this index range scan is a random sample whose cost does not depend on the track count.
 */
const sampleCandidates = prepareStatement<{ pivotId: string }, Candidate>(
  'sample_radio_tracks',
  sql`select sample.id, moods.mood
      from unnest(enum_range(null::mood)) as moods(mood)
      cross join lateral (
        (select id from tracks
          where ${isRadioTrack} and mood = moods.mood and id >= ${sql.placeholder('pivotId')}
          order by id limit ${sampleSize})
        union all
        (select id from tracks
          where ${isRadioTrack} and mood = moods.mood and id < ${sql.placeholder('pivotId')}
          order by id limit ${sampleSize})
        limit ${sampleSize}
      ) sample`,
);

function createPivotId(random: RandomSource): string {
  const prefix = pickInteger(random, 0, 0xffffffff).toString(16).padStart(8, '0');
  return `${prefix}-0000-0000-0000-000000000000`;
}

async function pickTrackIds({ database, random }: AppContext, userId: string): Promise<string[]> {
  const [candidates, tasteVector] = await Promise.all([
    sampleCandidates(database, { pivotId: createPivotId(random) }),
    getTasteVector(database, userId),
  ]);
  return runInTransaction(database, async (transaction) => {
    let history = await lockHistory(transaction, userId);
    const trackIds: string[] = [];
    while (trackIds.length < Math.min(BATCH_SIZE, candidates.length)) {
      const { id } = pickTrack(random, candidates, tasteVector, history);
      trackIds.push(id);
      history = appendToHistory(history, id);
    }
    await saveHistory(transaction, userId, history);
    return trackIds;
  });
}

/** Returns the next tracks of the listener's mix. Only an empty radio gives none. */
export async function pickAutoDjTracks(
  context: AppContext,
  user: AuthenticatedUser,
): Promise<Track[]> {
  if (!user.pro) throw new ApiError('PRO_REQUIRED', 'Auto-DJ requires a Pro subscription');
  const trackIds = await pickTrackIds(context, user.id);
  const rows = await selectTrackRows(context.database, {
    where: and(isRadioTrack, inArray(tracks.id, trackIds)),
  });
  return rows
    .sort((first, second) => trackIds.indexOf(first.id) - trackIds.indexOf(second.id))
    .map(buildTrack);
}
