import { applyFilter } from './filters.js';
import {
  applyBlockGains,
  convertDecibelsToGain,
  measureBlockPowers,
  SAMPLE_RATE,
  type StereoSignal,
} from './signal.js';

/** Gains are computed once per block of 2 ms. */
const BLOCK_SIZE = 64;
const BLOCK_SEC = BLOCK_SIZE / SAMPLE_RATE;
const LIMITER_ATTACK_SEC = 0.004;
const LIMITER_RELEASE_SEC = 0.08;

export interface Compressor {
  /** An RMS level in dBFS. */
  thresholdDb: number;
  ratio: number;
  attackSec: number;
  releaseSec: number;
  maxReductionDb?: number;
}

function getSmoothingFactor(timeConstantSec: number): number {
  return 1 - Math.exp(-BLOCK_SEC / timeConstantSec);
}

function computeCompressorGains(sidechain: Float32Array, compressor: Compressor): Float32Array {
  const { thresholdDb, ratio, attackSec, releaseSec, maxReductionDb = Infinity } = compressor;
  const [attack, release] = [getSmoothingFactor(attackSec), getSmoothingFactor(releaseSec)];
  let envelope = 0;
  return measureBlockPowers(sidechain, BLOCK_SIZE).map((power) => {
    envelope += (power > envelope ? attack : release) * (power - envelope);
    const excessDb = Math.max(0, 10 * Math.log10(envelope) - thresholdDb);
    return convertDecibelsToGain(-Math.min(excessDb * (1 - 1 / ratio), maxReductionDb));
  });
}

/** Feed-forward RMS compression of `channels`, driven by `sidechain`. */
export function applyCompressor(
  channels: Float32Array[],
  sidechain: Float32Array,
  compressor: Compressor,
): void {
  const gains = computeCompressorGains(sidechain, compressor);
  for (const samples of channels) applyBlockGains(samples, gains, BLOCK_SIZE);
}

/** Turns `samples` down while the band above `frequencyHz` exceeds `thresholdDb`. */
export function applyDeEsser(
  samples: Float32Array,
  frequencyHz: number,
  thresholdDb: number,
): void {
  const sibilance = samples.slice();
  applyFilter(sibilance, { type: 'highpass', frequencyHz });
  applyCompressor([samples], sibilance, {
    thresholdDb,
    ratio: 3,
    attackSec: 0.002,
    releaseSec: 0.01,
  });
}

/** Raises each of `peaks` to its block's peak, with cubic estimates of inter-sample peaks. */
function accumulatePeaks(samples: Float32Array, peaks: Float32Array): void {
  for (let index = 1; index < samples.length - 2; index++) {
    const midpoint =
      0.5625 * (samples[index]! + samples[index + 1]!) -
      0.0625 * (samples[index - 1]! + samples[index + 2]!);
    const peak = Math.max(Math.abs(samples[index]!), Math.abs(midpoint));
    const blockIndex = Math.floor(index / BLOCK_SIZE);
    if (peak > peaks[blockIndex]!) peaks[blockIndex] = peak;
  }
}

/** Applies `inputGain`, then look-ahead peak limiting at `ceilingDb`. */
export function applyLimiter(signal: StereoSignal, inputGain: number, ceilingDb: number): void {
  const ceiling = convertDecibelsToGain(ceilingDb);
  const peaks = new Float32Array(Math.ceil(signal[0].length / BLOCK_SIZE));
  for (const samples of signal) accumulatePeaks(samples, peaks);
  // A block's gain ramps from its own entry to the next, so both entries must suit its peak.
  const gains = peaks.map((peak, index) =>
    Math.min(inputGain, ceiling / Math.max(peak, peaks[index - 1] ?? 0)),
  );
  const limitRecovery = (index: number, neighborIndex: number, factor: number): void => {
    const neighborGain = gains[neighborIndex]!;
    gains[index] = Math.min(gains[index]!, neighborGain + factor * (inputGain - neighborGain));
  };
  const attack = getSmoothingFactor(LIMITER_ATTACK_SEC);
  const release = getSmoothingFactor(LIMITER_RELEASE_SEC);
  for (let index = gains.length - 2; index >= 0; index--) limitRecovery(index, index + 1, attack);
  for (let index = 1; index < gains.length; index++) limitRecovery(index, index - 1, release);
  for (const samples of signal) applyBlockGains(samples, gains, BLOCK_SIZE);
}
