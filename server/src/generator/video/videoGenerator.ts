import type { VideoGenerator } from '../generator.js';
import { createTaskRunner, type WorkerPool } from '../workerPool.js';
import { FRAMES_PER_SECOND, planTimeline } from './timeline.js';
import type * as videoTasks from './videoTasks.js';

export function createVideoGenerator(pool: WorkerPool): VideoGenerator {
  const runTask = createTaskRunner<typeof videoTasks>(
    pool,
    new URL('./videoTasks.js', import.meta.url),
  );
  return {
    async generateVideo({ song, ...story }) {
      const timeline = planTimeline(song.lyrics, await runTask('readDurationMs', song.audio));
      const plan = { story, timeline };
      // The two halves are encoded in parallel. More would take threads from songs and covers.
      const middleFrame = Math.floor(timeline.frameCount / 2);
      const segments = await Promise.all([
        runTask('encodeSegment', { ...plan, startFrame: 0, endFrame: middleFrame }),
        runTask('encodeSegment', {
          ...plan,
          startFrame: middleFrame,
          endFrame: timeline.frameCount,
        }),
      ]);
      return {
        video: await runTask('muxClip', { segments, audio: song.audio, timeline }),
        poster: await runTask('renderPoster', plan),
        durationSec: timeline.frameCount / FRAMES_PER_SECOND,
      };
    },
  };
}
