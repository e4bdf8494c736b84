import type { Job } from '../jobs/job.js';
import { saveMedia } from '../media/mediaStorage.js';
import { findStory, type StoryRevision } from './story.js';
import type { StoredCover } from './tables.js';
import { setRevealColumns, updateReveal } from './updateReveal.js';

export function getCoverMediaIds(cover: StoredCover): string[] {
  return [cover.imageMediaId, cover.artworkMediaId, cover.thumbnailMediaId];
}

export const drawCoverJob: Job<StoryRevision> = {
  name: 'drawCover',
  queue: 'media',
  maxAttempts: 4,

  async run(context, storyRevision) {
    const story = await findStory(context.database, storyRevision);
    if (!story) return;
    const { image, artwork, thumbnail, placeholderHash, dominantColor } =
      await context.generator.generateCover(story);
    const cover: StoredCover = {
      imageMediaId: await saveMedia(context.mediaStorage, image, 'jpg'),
      artworkMediaId: await saveMedia(context.mediaStorage, artwork, 'jpg'),
      thumbnailMediaId: await saveMedia(context.mediaStorage, thumbnail, 'jpg'),
      placeholderHash,
      dominantColor,
    };
    await updateReveal(context, storyRevision, {
      mediaIds: getCoverMediaIds(cover),
      async apply(transaction, { roomId, coverStatus }) {
        if (coverStatus === 'ready') return false;
        await setRevealColumns(transaction, roomId, { cover, coverStatus: 'ready' });
        return true;
      },
    });
  },

  async handleFailure(context, storyRevision) {
    await updateReveal(context, storyRevision, {
      async apply(transaction, { roomId, coverStatus }) {
        if (coverStatus === 'ready') return false;
        await setRevealColumns(transaction, roomId, { coverStatus: 'failed' });
        return true;
      },
    });
  },
};
