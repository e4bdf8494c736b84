import { runInTransaction, type Database } from '../db/database.js';
import { getVisibleTrack } from '../tracks/trackAccess.js';
import { appendToHistory, lockHistory, saveHistory } from './history.js';
import type { PlayRequest } from './schemas.js';
import { adjustTasteWeight } from './taste.js';
import { countPlay } from './trends.js';

const TASTE_STEP = 0.1;
const EARLY_SKIP_LIMIT_SEC = 20;
/** Seeking to the end of a track is not a full play. */
const MIN_FULL_PLAY_FRACTION = 0.8;

export async function recordPlay(
  database: Database,
  userId: string,
  trackId: string,
  request: PlayRequest,
): Promise<void> {
  const track = await getVisibleTrack(database, trackId, userId);
  switch (request.event) {
    case 'started':
      return runInTransaction(database, async (transaction) => {
        // First, so that the user's row is locked before their history, as a deletion locks them.
        await countPlay(transaction, userId, track.id);
        // A pick entered the history when it was queued, in the order in which it plays.
        if (!request.isAutoDjPick) {
          const history = await lockHistory(transaction, userId);
          await saveHistory(transaction, userId, appendToHistory(history, track.id));
        }
      });
    case 'completed':
      if (request.listenedSec < track.durationSec * MIN_FULL_PLAY_FRACTION) return;
      return adjustTasteWeight(database, userId, track.mood, TASTE_STEP);
    case 'skipped':
      if (request.listenedSec > EARLY_SKIP_LIMIT_SEC) return;
      return adjustTasteWeight(database, userId, track.mood, -TASTE_STEP);
  }
}
