import type { ImageGenerator } from '../generator.js';
import { createTaskRunner, type WorkerPool } from '../workerPool.js';
import type * as imageTasks from './imageTasks.js';
import { analyzeStory } from './scene/extractScene.js';

export function createImageGenerator(pool: WorkerPool): ImageGenerator {
  const runTask = createTaskRunner<typeof imageTasks>(
    pool,
    new URL('./imageTasks.js', import.meta.url),
  );
  return {
    generateCover: async (input) => runTask('renderCover', analyzeStory(input)),
    generateIllustrations: async (input) => runTask('renderIllustrations', analyzeStory(input)),
  };
}
