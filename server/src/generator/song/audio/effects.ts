import { createRandomSource } from '../../random.js';
import type { Effect } from '../arrangement/style.js';
import { STEPS_PER_BEAT } from '../composition/score.js';
import { convertStepToSeconds, type Timeline } from '../composition/timeline.js';
import { applyFilter } from './filters.js';
import {
  addSignal,
  applyBlockGains,
  convertDecibelsToGain,
  convertSecondsToSamples,
  interpolateValue,
  SAMPLE_RATE,
  type StereoSignal,
} from './signal.js';

const ECHO_REPEAT_COUNT = 3;
const MODULATION_BLOCK_SIZE = 128;
const CRACKLES_PER_SECOND = 14;

/** Soft clipping with unity gain for small signals. */
function applyDrive(samples: Float32Array, drive: number): void {
  for (let index = 0; index < samples.length; index++) {
    samples[index]! /= 1 + drive * Math.abs(samples[index]!);
  }
}

/** Sample-and-hold rate reduction. */
function applyDecimation(samples: Float32Array, factor: number): void {
  for (let index = 0; index < samples.length; index++) {
    samples[index] = samples[index - (index % factor)]!;
  }
}

/** Adds repeats of `source` that alternate between the channels, each `gain` times the last. */
export function addEchoes(
  output: StereoSignal,
  source: Float32Array,
  delaySec: number,
  gain: number,
): void {
  for (let repeat = 1; repeat <= ECHO_REPEAT_COUNT; repeat++) {
    const offset = convertSecondsToSamples(repeat * delaySec);
    addSignal(output[repeat % 2]!, source, gain * 0.55 ** (repeat - 1), offset);
  }
}

/** Detunes `samples` in place by up to `depthCents` with a sinusoidally modulated delay. */
export function applyWobble(samples: Float32Array, rateHz: number, depthCents: number): void {
  const radiansPerSample = (2 * Math.PI * rateHz) / SAMPLE_RATE;
  const depthSamples = (2 ** (depthCents / 1200) - 1) / radiansPerSample;
  const getDelay = (index: number): number =>
    1 + depthSamples * (1 + Math.sin(index * radiansPerSample));
  // Running backwards reads only samples that are not yet overwritten.
  for (let endIndex = samples.length; endIndex > 0; endIndex -= MODULATION_BLOCK_SIZE) {
    const startIndex = Math.max(0, endIndex - MODULATION_BLOCK_SIZE);
    const startDelay = getDelay(startIndex);
    const slope = (getDelay(endIndex) - startDelay) / (endIndex - startIndex);
    for (let index = endIndex - 1; index >= startIndex; index--) {
      samples[index] = interpolateValue(samples, index - startDelay - slope * (index - startIndex));
    }
  }
}

/** Dips the level on every beat, like compression keyed by a four-on-the-floor kick drum. */
function applyPump(signal: StereoSignal, depth: number, timeline: Timeline): void {
  const firstBeatSec = convertStepToSeconds(timeline, 0);
  const finalBeat = timeline.finalChordStep / STEPS_PER_BEAT - STEPS_PER_BEAT;
  const gains = new Float32Array(Math.ceil(signal[0].length / MODULATION_BLOCK_SIZE)).map(
    (_, index) => {
      const timeSec = (index * MODULATION_BLOCK_SIZE) / SAMPLE_RATE - firstBeatSec;
      const beat = timeSec / (timeline.stepSec * STEPS_PER_BEAT);
      return beat < 0 || beat >= finalBeat ? 1 : 1 - depth * (1 - (beat % 1)) ** 3;
    },
  );
  for (const samples of signal) applyBlockGains(samples, gains, MODULATION_BLOCK_SIZE);
}

/** Vinyl surface noise: sparse, short clicks that peak at `levelDb`. */
function addCrackle(samples: Float32Array, levelDb: number, randomSeed: number): void {
  const random = createRandomSource(randomSeed);
  const click = Float32Array.from({ length: 24 }, (_, index) => Math.sin(index / 2) * 0.8 ** index);
  const clickCount = (CRACKLES_PER_SECOND * samples.length) / SAMPLE_RATE;
  for (let index = 0; index < clickCount; index++) {
    const gain = convertDecibelsToGain(levelDb) * random() ** 3;
    addSignal(samples, click, gain, Math.floor(random() * samples.length));
  }
}

/** Processes `signal` in place. `drive` and `crackle` assume a signal near -20 LUFS. */
export function applyEffect(signal: StereoSignal, effect: Effect, timeline: Timeline): void {
  switch (effect.type) {
    case 'drive':
      return signal.forEach((samples) => applyDrive(samples, effect.amount));
    case 'decimate':
      return signal.forEach((samples) => applyDecimation(samples, effect.factor));
    case 'wobble':
      return signal.forEach((samples) => applyWobble(samples, effect.rateHz, effect.depthCents));
    case 'crackle':
      return signal.forEach((samples, channel) => addCrackle(samples, effect.levelDb, channel));
    case 'echo':
      return addEchoes(signal, signal[0].slice(), effect.steps * timeline.stepSec, effect.gain);
    case 'pump':
      return applyPump(signal, effect.depth, timeline);
    default:
      return signal.forEach((samples) => applyFilter(samples, effect));
  }
}
