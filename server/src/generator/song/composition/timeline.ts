import { clampValue } from '../audio/signal.js';
import { type Note, type Score, STEPS_PER_BAR, STEPS_PER_BEAT } from './score.js';

const MIN_DURATION_SEC = 61;
const MAX_DURATION_SEC = 119;
/** Silence before the first downbeat, which leaves room for early humanised notes. */
const LEAD_IN_SEC = 0.15;
const RING_OUT_SEC = 1.5;
/** The bar before the final chord slows down, and lasts this many steps longer. */
const RITARDANDO_STEPS = 1.5;

export interface Swing {
  /** 2 swings eighth notes, and 1 swings sixteenth notes. */
  noteSteps: number;
  /** The first note's share of each pair: 0.5 is straight, and 0.67 is triplet swing. */
  ratio: number;
}

/** Maps the score's steps to seconds for one version of a song. */
export interface Timeline {
  stepSec: number;
  swing: Swing;
  finalChordStep: number;
  durationSec: number;
}

export interface TimeSpan {
  startSec: number;
  endSec: number;
}

/** Uses the tempo nearest to `tempoBpm` that keeps the song between 60 and 120 seconds. */
export function createTimeline(score: Score, tempoBpm: number, swing: Swing): Timeline {
  const stepCount = score.finalChordStep + STEPS_PER_BAR + RITARDANDO_STEPS;
  const paddingSec = LEAD_IN_SEC + RING_OUT_SEC;
  const requestedSec = (stepCount * 60) / (tempoBpm * STEPS_PER_BEAT) + paddingSec;
  const durationSec = clampValue(requestedSec, MIN_DURATION_SEC, MAX_DURATION_SEC);
  const stepSec = (durationSec - paddingSec) / stepCount;
  return { stepSec, swing, finalChordStep: score.finalChordStep, durationSec };
}

function applySwing(step: number, { noteSteps, ratio }: Swing): number {
  const pairPosition = step % (2 * noteSteps);
  const distanceToPairEdge = Math.min(pairPosition, 2 * noteSteps - pairPosition);
  return step + distanceToPairEdge * (2 * ratio - 1);
}

export function convertStepToSeconds(timeline: Timeline, step: number): number {
  const ritardandoProgress = clampValue((step - timeline.finalChordStep) / STEPS_PER_BAR + 1, 0, 1);
  const delaySteps = RITARDANDO_STEPS * ritardandoProgress ** 2;
  return LEAD_IN_SEC + (applySwing(step, timeline.swing) + delaySteps) * timeline.stepSec;
}

export function getNoteSpan(timeline: Timeline, note: Omit<Note, 'pitch'>): TimeSpan {
  return {
    startSec: convertStepToSeconds(timeline, note.step),
    endSec: convertStepToSeconds(timeline, note.step + note.durationSteps),
  };
}
