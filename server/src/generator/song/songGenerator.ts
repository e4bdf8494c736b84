import type { SongGenerator } from '../generator.js';
import { createTaskRunner, type WorkerPool } from '../workerPool.js';
import { listRemixStyles } from './arrangement/style.js';
import { listBuffers } from './audio/signal.js';
import type * as songTasks from './songTasks.js';

export function createSongGenerator(pool: WorkerPool): SongGenerator {
  const runTask = createTaskRunner<typeof songTasks>(
    pool,
    new URL('songTasks.js', import.meta.url),
  );

  return {
    listRemixStyles,

    async generateSong(input) {
      const plan = await runTask('runPlanning', input);
      const [band, vocals] = await Promise.all([
        runTask('runBand', plan),
        runTask('runVocals', plan),
      ]);
      const master = await runTask(
        'runMastering',
        { band, vocals, includeVocalStem: input.includeVocalStem ?? false },
        listBuffers([...band, ...vocals.mix, vocals.lead]),
      );
      const durationSec = Number(plan.timeline.durationSec.toFixed(2));
      return { ...master, durationSec, lyrics: plan.lyrics };
    },
  };
}
