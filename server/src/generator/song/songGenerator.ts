import type { SongGenerator } from '../generator.js';
import { createTaskRunner, type WorkerPool } from '../workerPool.js';
import { listRemixStyles } from './arrangement/style.js';
import type * as bandTasks from './band/band.js';
import type * as masteringTasks from './mastering.js';
import type * as planningTasks from './songPlan.js';
import type * as vocalTasks from './voice/vocals.js';

/** Each stage is its own worker module, so that a thread loads only what its stage needs. */
export function createSongGenerator(pool: WorkerPool): SongGenerator {
  const resolveModule = (path: string): URL => new URL(path, import.meta.url);
  const runPlanning = createTaskRunner<typeof planningTasks>(pool, resolveModule('songPlan.js'));
  const runBand = createTaskRunner<typeof bandTasks>(pool, resolveModule('band/band.js'));
  const runVocals = createTaskRunner<typeof vocalTasks>(pool, resolveModule('voice/vocals.js'));
  const runMastering = createTaskRunner<typeof masteringTasks>(pool, resolveModule('mastering.js'));

  return {
    listRemixStyles,

    async generateSong(input) {
      const plan = await runPlanning('planSong', input);
      const [band, vocals] = await Promise.all([
        runBand('renderBand', plan),
        runVocals('renderVocals', plan),
      ]);
      const includeVocalStem = input.includeVocalStem ?? false;
      const master = await runMastering('masterSong', { band, vocals, includeVocalStem });
      const durationSec = Number(plan.timeline.durationSec.toFixed(2));
      return { ...master, durationSec, lyrics: plan.lyrics };
    },
  };
}
