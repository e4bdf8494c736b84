import type { VideoGenerator } from '../generator.js';
import { createTaskRunner, type WorkerPool } from '../workerPool.js';
import { type ClipPlan, planClip } from './clipPlan.js';
import { FRAMES_PER_SECOND, planTimeline } from './timeline.js';
import type * as videoTasks from './videoTasks.js';

const MAX_CLIP_BYTE_COUNT = 5_000_000;
const QUANTIZER_RETRY_INCREMENT = 3;
const MAX_QUANTIZER = 51;

export function createVideoGenerator(pool: WorkerPool): VideoGenerator {
  const runTask = createTaskRunner<typeof videoTasks>(
    pool,
    new URL('./videoTasks.js', import.meta.url),
  );

  /** Encodes the two halves in parallel; more parts would take threads from songs and covers. */
  async function encodeClip(
    plan: ClipPlan,
    audio: Uint8Array,
    quantizer: number,
  ): Promise<Uint8Array> {
    const { timeline } = plan;
    const middleFrame = Math.floor(timeline.frameCount / 2);
    const segments = await Promise.all([
      runTask('encodeSegment', { ...plan, quantizer, startFrame: 0, endFrame: middleFrame }),
      runTask('encodeSegment', {
        ...plan,
        quantizer,
        startFrame: middleFrame,
        endFrame: timeline.frameCount,
      }),
    ]);
    const video = await runTask('muxClip', { segments, audio, timeline });
    if (video.length < MAX_CLIP_BYTE_COUNT || quantizer === MAX_QUANTIZER) return video;
    return encodeClip(plan, audio, Math.min(MAX_QUANTIZER, quantizer + QUANTIZER_RETRY_INCREMENT));
  }

  return {
    async generateVideo({ song: { audio, lyrics }, ...story }) {
      const songDurationMs = await runTask('readDurationMs', audio);
      const plan = planClip(story, planTimeline(lyrics, songDurationMs));
      const durationSec = plan.timeline.frameCount / FRAMES_PER_SECOND;
      const audioByteCount = audio.length * Math.min(1, (1000 * durationSec) / songDurationMs);
      const [quantizer, poster] = await Promise.all([
        runTask('estimateQuantizer', {
          ...plan,
          maxByteCount: MAX_CLIP_BYTE_COUNT - audioByteCount,
        }),
        runTask('renderPoster', plan),
      ]);
      return { video: await encodeClip(plan, audio, quantizer), poster, durationSec };
    },
  };
}
