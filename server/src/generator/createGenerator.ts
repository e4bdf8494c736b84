import type { Generator } from './generator.js';
import { createImageGenerator } from './image/imageGenerator.js';
import { createModerator } from './moderation/moderator.js';
import { createNarrator } from './narrator/narrator.js';
import { createPhotoAnalyzer } from './photo/photoAnalyzer.js';
import { createSongGenerator } from './song/songGenerator.js';
import { createVideoGenerator } from './video/videoGenerator.js';
import { createWorkerPool } from './workerPool.js';

/** Text operations run on the calling thread. Photos, art, songs and video run in a pool. */
export function createGenerator(threadCount?: number): Generator {
  const pool = createWorkerPool(threadCount);
  return {
    ...createNarrator(),
    ...createModerator(),
    ...createPhotoAnalyzer(pool),
    ...createSongGenerator(pool),
    ...createImageGenerator(pool),
    ...createVideoGenerator(pool),
    close: () => pool.destroy(),
  };
}
