import { type Canvas, createCanvas } from '@napi-rs/canvas';
import { computeSmoothstep, FULL_TURN, getCenter, type Point } from '../image/drawing/geometry.js';
import { releaseCanvas } from '../image/drawing/raster.js';
import { type Context, drawIsolated } from '../image/drawing/shapes.js';
import { createLazyLoader } from '../language/lazy.js';
import { createClosingCard, createTitlePlate } from './branding.js';
import { type ClipPlan, getShotEndMs } from './clipPlan.js';
import { drawSprite, FRAME_BOX, PIXELS_PER_UNIT, VIDEO_HEIGHT, VIDEO_WIDTH } from './frame.js';
import { createLyricOverlay } from './lyricOverlay.js';
import { createShot, type Shot } from './shot.js';
import type { Timeline } from './timeline.js';

export interface ClipRenderer {
  /** Draws the frame at `timeMs`, on the same canvas each time. */
  renderFrame(timeMs: number): Canvas;
  /** Frees the pixel buffers, which the garbage collector would keep for several more tasks. */
  releasePixels(): void;
}

/** A shot or the closing card. Its layers are rendered when it is first drawn. */
interface Sequence {
  startMs: number;
  getFocus(): Point;
  draw(timeMs: number): void;
  /** Frees the rendered layers until the next draw. */
  releasePixels?(): void;
}

const PULSE_ATTACK_MS = 70;
const IRIS_DURATION_MS = 600;
/** Enough to cover the frame from any focus. */
const MAX_IRIS_RADIUS = 1200;

/** An envelope that peaks at 1 shortly after each sung word starts. */
function computePulse({ lyrics }: Timeline, timeMs: number): number {
  const word = lyrics
    .flatMap(({ wordTimings }) => wordTimings)
    .findLast(({ startMs }) => startMs <= timeMs);
  const age = word ? (timeMs - word.startMs) / PULSE_ATTACK_MS : 0;
  return age * Math.exp(1 - age);
}

function createSequences(
  context: Context,
  { story, scenes, timeline, randomSeed }: ClipPlan,
): Sequence[] {
  const { shotStartsMs, closingStartMs, lyrics } = timeline;
  const drawLyrics = createLyricOverlay(context, lyrics);
  const titlePlate = createTitlePlate(story.title.text);

  const shots = scenes.map((scene, index): Sequence => {
    const startMs = index === 0 ? 0 : shotStartsMs[index]! - IRIS_DURATION_MS;
    const durationSec = (getShotEndMs(timeline, index) - startMs) / 1000;
    const shotPlan = {
      scene,
      randomSeed: randomSeed ^ (index + 1),
      durationSec,
      hasEntrance: index > 0,
    };
    let shot: Shot | undefined;
    const getShot = (): Shot => (shot ??= createShot(shotPlan));
    return {
      startMs,
      getFocus: () => getShot().focus,
      releasePixels() {
        shot?.releasePixels();
        shot = undefined;
      },
      draw(timeMs) {
        getShot().draw(context, (timeMs - startMs) / 1000, computePulse(timeline, timeMs));
        drawSprite(context, titlePlate);
        drawLyrics(timeMs, getShot().palette);
      },
    };
  });
  const getClosingCard = createLazyLoader(() => createClosingCard(story));
  const closing: Sequence = {
    startMs: closingStartMs,
    getFocus: () => getCenter(FRAME_BOX),
    draw: (timeMs) => getClosingCard()(context, (timeMs - closingStartMs) / 1000),
  };
  return [...shots, closing];
}

export function createClipRenderer(plan: ClipPlan): ClipRenderer {
  const canvas = createCanvas(VIDEO_WIDTH, VIDEO_HEIGHT);
  const context = canvas.getContext('2d');
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  const sequences = createSequences(context, plan);

  function renderFrame(timeMs: number): Canvas {
    const index = sequences.findLastIndex(({ startMs }) => startMs <= timeMs);
    const sequence = sequences[index]!;
    const previousSequence = sequences[index - 1];
    const irisProgress = computeSmoothstep(
      sequence.startMs,
      sequence.startMs + IRIS_DURATION_MS,
      timeMs,
    );
    if (irisProgress === 1) previousSequence?.releasePixels?.();
    context.clearRect(0, 0, FRAME_BOX.width, FRAME_BOX.height);
    drawIsolated(context, () => {
      if (previousSequence && irisProgress < 1) {
        previousSequence.draw(timeMs);
        const { x, y } = sequence.getFocus();
        context.beginPath();
        context.arc(x, y, MAX_IRIS_RADIUS * irisProgress, 0, FULL_TURN);
        context.clip();
      }
      sequence.draw(timeMs);
    });
    return canvas;
  }

  function releasePixels(): void {
    for (const sequence of sequences) sequence.releasePixels?.();
    releaseCanvas(canvas);
  }

  return { renderFrame, releasePixels };
}
