import type { PhotoAnalyzer } from '../generator.js';
import { createTaskRunner, type WorkerPool } from '../workerPool.js';
import type * as photoTasks from './photoTasks.js';

export function createPhotoAnalyzer(pool: WorkerPool): PhotoAnalyzer {
  const runTask = createTaskRunner<typeof photoTasks>(
    pool,
    new URL('./photoTasks.js', import.meta.url),
  );
  return {
    preparePhoto: (input) => runTask('preparePhoto', input),
    describePhoto: (input) => runTask('describePhoto', input),
  };
}
