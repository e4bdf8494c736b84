import type { ImageGenerator } from '../generator.js';
import { createTaskRunner, type WorkerPool } from '../workerPool.js';
import type * as imageTasks from './imageTasks.js';

export function createImageGenerator(pool: WorkerPool): ImageGenerator {
  const runTask = createTaskRunner<typeof imageTasks>(
    pool,
    new URL('./imageTasks.js', import.meta.url),
  );
  return {
    generateCover: (input) => runTask('renderCover', input),
    generateIllustrations: (input) => runTask('renderIllustrations', input),
  };
}
