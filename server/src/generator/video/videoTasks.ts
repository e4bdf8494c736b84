/** The entry point of clip rendering in the worker pool. */
import { encodeJpeg } from '../image/drawing/raster.js';
import type { ClipPlan } from './clipPlan.js';
import { createClipRenderer } from './clipRenderer.js';

export { muxClip, readDurationMs } from './container.js';
export { encodeSegment, estimateQuantizer } from './encoding.js';

/** Returns a JPEG of the moment at which the first line reaches its last word. */
export function renderPoster(plan: ClipPlan): Uint8Array {
  const { lyrics, shotStartsMs } = plan.timeline;
  const timeMs = Math.min(lyrics[0]?.wordTimings.at(-1)?.startMs ?? 0, shotStartsMs[1]! - 1000);
  const renderer = createClipRenderer(plan);
  const poster = encodeJpeg(renderer.renderFrame(timeMs));
  renderer.releasePixels();
  return poster;
}
