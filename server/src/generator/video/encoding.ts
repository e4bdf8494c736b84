import { setImmediate } from 'node:timers/promises';
import h264Encoder from 'h264-mp4-encoder';
import type { ClipPlan } from './clipPlan.js';
import { type ClipRenderer, createClipRenderer } from './clipRenderer.js';
import { readDeltaFrameSizes } from './container.js';
import { VIDEO_HEIGHT, VIDEO_WIDTH } from './frame.js';
import { FRAMES_PER_SECOND } from './timeline.js';

/** From 9 the encoder skips sub-pixel motion search, which takes 40% of its time. */
const ENCODER_SPEED = 9;
const KEY_FRAME_INTERVAL = 3 * FRAMES_PER_SECOND;
const PROBE_QUANTIZER = 27;
const PROBE_FRAMES_PER_SHOT = 6;
/** Sampled this long after a cut, when the shot's entrance is over. */
const PROBE_DELAY_MS = 2000;
/** Covers key frames and transitions, which the probe leaves out. */
const SIZE_MARGIN = 1.3;
/** In H.264, raising the quantizer by this much halves the bit rate. */
const QUANTIZER_STEPS_PER_HALVING = 6;
const MIN_QUANTIZER = 23;

interface SegmentInput extends ClipPlan {
  startFrame: number;
  /** Exclusive. */
  endFrame: number;
  quantizer: number;
}

async function encodeFrames(
  { renderFrame }: ClipRenderer,
  startFrame: number,
  endFrame: number,
  quantizer: number,
): Promise<Uint8Array> {
  const encoder = await h264Encoder.createH264MP4Encoder();
  try {
    encoder.width = VIDEO_WIDTH;
    encoder.height = VIDEO_HEIGHT;
    encoder.frameRate = FRAMES_PER_SECOND;
    encoder.quantizationParameter = quantizer;
    encoder.speed = ENCODER_SPEED;
    encoder.groupOfPictures = KEY_FRAME_INTERVAL;
    encoder.initialize();
    for (let frame = startFrame; frame < endFrame; frame++) {
      encoder.addFrameRgba(renderFrame((frame * 1000) / FRAMES_PER_SECOND).data());
      // The canvas frees its pixel buffers in finalizers, which run only between tasks.
      await setImmediate();
    }
    encoder.finalize();
    const file = encoder.FS.readFile(encoder.outputFilename);
    encoder.FS.unlink(encoder.outputFilename);
    return file;
  } finally {
    encoder.delete();
  }
}

/** Renders a range of frames into a silent H.264 MP4 that starts with a key frame. */
export async function encodeSegment({
  startFrame,
  endFrame,
  quantizer,
  ...plan
}: SegmentInput): Promise<Uint8Array> {
  const renderer = createClipRenderer(plan);
  const segment = await encodeFrames(renderer, startFrame, endFrame, quantizer);
  renderer.releasePixels();
  return segment;
}

/**
 * Returns the constant quantizer at which the video should fit `maxByteCount`, judging by a few
 * frames of each shot. The encoder's own rate control is about 4 dB worse at the same size.
 */
export async function estimateQuantizer({
  maxByteCount,
  ...plan
}: ClipPlan & { maxByteCount: number }): Promise<number> {
  const renderer = createClipRenderer(plan);
  const frameSizes: number[] = [];
  for (const startMs of plan.timeline.shotStartsMs) {
    const startFrame = Math.round(((startMs + PROBE_DELAY_MS) * FRAMES_PER_SECOND) / 1000);
    const probe = await encodeFrames(
      renderer,
      startFrame,
      startFrame + PROBE_FRAMES_PER_SHOT,
      PROBE_QUANTIZER,
    );
    frameSizes.push(...(await readDeltaFrameSizes(probe)));
  }
  renderer.releasePixels();
  const meanFrameSize = frameSizes.reduce((sum, size) => sum + size, 0) / frameSizes.length;
  const sizeRatio = (SIZE_MARGIN * meanFrameSize * plan.timeline.frameCount) / maxByteCount;
  return Math.max(
    MIN_QUANTIZER,
    Math.ceil(PROBE_QUANTIZER + QUANTIZER_STEPS_PER_HALVING * Math.log2(sizeRatio)),
  );
}
