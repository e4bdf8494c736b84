import { setImmediate } from 'node:timers/promises';
import h264Encoder from 'h264-mp4-encoder';
import { type ClipPlan, createClipRenderer } from './clipRenderer.js';
import { VIDEO_HEIGHT, VIDEO_WIDTH } from './frame.js';
import { FRAMES_PER_SECOND } from './timeline.js';

/** With the song's audio, 30 s at this rate is about 4.4 MB. */
const VIDEO_KILOBITS_PER_SECOND = 1000;
/** From 0 (smallest output) to 10 (fastest). */
const ENCODER_SPEED = 5;
const KEY_FRAME_INTERVAL = 4 * FRAMES_PER_SECOND;

export interface SegmentInput extends ClipPlan {
  startFrame: number;
  /** Exclusive. */
  endFrame: number;
}

/** Renders a range of frames into a silent H.264 MP4 that starts with a key frame. */
export async function encodeSegment({
  startFrame,
  endFrame,
  ...plan
}: SegmentInput): Promise<Uint8Array> {
  const renderFrame = createClipRenderer(plan);
  const encoder = await h264Encoder.createH264MP4Encoder();
  try {
    encoder.width = VIDEO_WIDTH;
    encoder.height = VIDEO_HEIGHT;
    encoder.frameRate = FRAMES_PER_SECOND;
    encoder.kbps = VIDEO_KILOBITS_PER_SECOND;
    encoder.speed = ENCODER_SPEED;
    encoder.groupOfPictures = KEY_FRAME_INTERVAL;
    encoder.initialize();
    for (let frame = startFrame; frame < endFrame; frame++) {
      encoder.addFrameRgba(renderFrame((frame * 1000) / FRAMES_PER_SECOND).data());
      // The canvas frees its pixel buffers in finalizers, which run only between tasks.
      await setImmediate();
    }
    encoder.finalize();
    const segment = encoder.FS.readFile(encoder.outputFilename);
    encoder.FS.unlink(encoder.outputFilename);
    return segment;
  } finally {
    encoder.delete();
  }
}
