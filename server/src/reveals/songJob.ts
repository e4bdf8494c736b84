import { eq } from 'drizzle-orm';
import { enqueuePendingAssetJobs } from '../assets/jobs.js';
import { listPendingAssets, refundAsset } from '../assets/pendingAssets.js';
import type { AppContext } from '../context.js';
import { getSingleRow, type Executor } from '../db/database.js';
import { ORIGINAL_STYLE } from '../generator/generator.js';
import { enqueueJob, type Job } from '../jobs/job.js';
import { rooms } from '../rooms/tables.js';
import { renderTrack } from '../tracks/renderTrack.js';
import { tracks } from '../tracks/tables.js';
import { findStory, type StoryRevision } from './story.js';
import { setRevealColumns, updateReveal } from './updateReveal.js';

const SONG_RETRY_COUNT = 3;

async function composeOriginalSong(
  context: AppContext,
  storyRevision: StoryRevision,
): Promise<void> {
  const story = await findStory(context.database, storyRevision);
  if (!story) return;
  const track = await renderTrack(context, story, ORIGINAL_STYLE, story.randomSeed);
  await updateReveal(context, storyRevision, {
    mediaIds: [track.audioMediaId],
    async apply(transaction, { roomId, songStatus }) {
      if (songStatus === 'ready') return false;
      await transaction.insert(tracks).values({ ...track, roomId });
      await setRevealColumns(transaction, roomId, { songStatus: 'ready' });
      await enqueuePendingAssetJobs(transaction, storyRevision, ['video']);
      return true;
    },
  });
}

function recordSongFailure(
  context: AppContext,
  storyRevision: StoryRevision,
  songStatus: 'retrying' | 'failed',
): Promise<boolean> {
  return updateReveal(context, storyRevision, {
    async apply(transaction, reveal) {
      if (reveal.songStatus === 'ready') return false;
      await setRevealColumns(transaction, reveal.roomId, { songStatus });
      return true;
    },
  });
}

export const composeSongJob: Job<StoryRevision> = {
  name: 'composeSong',
  queue: 'song',
  maxAttempts: 1 + SONG_RETRY_COUNT,

  async run(context, storyRevision) {
    try {
      await composeOriginalSong(context, storyRevision);
    } catch (error) {
      await recordSongFailure(context, storyRevision, 'retrying');
      throw error;
    }
  },

  async handleFailure(context, storyRevision) {
    if (!(await recordSongFailure(context, storyRevision, 'failed'))) return;
    // Clips that await regeneration cannot be made without the song.
    const clips = await listPendingAssets(context.database, storyRevision.roomId, ['video']);
    for (const clip of clips) await refundAsset(context, storyRevision, clip);
  },
};

export async function enqueueSongJob(
  transaction: Executor,
  { roomId, revision }: StoryRevision,
): Promise<void> {
  const { userId } = getSingleRow(
    await transaction.select({ userId: rooms.creatorId }).from(rooms).where(eq(rooms.id, roomId)),
  );
  await enqueueJob(transaction, composeSongJob, { roomId, revision }, { userId });
}
