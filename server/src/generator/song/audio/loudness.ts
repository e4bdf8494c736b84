import { createBlockFilter, type Filter } from './filters.js';
import { convertDecibelsToGain, measureBlockPowers, SAMPLE_RATE } from './signal.js';

/** Estimates the loudness of a whole song's part or stem closely enough to balance a mix. */
export const ESTIMATION_HOP_STRIDE = 4;

const K_WEIGHTING: Filter[] = [
  { type: 'highShelf', frequencyHz: 1500, gainDb: 4 },
  { type: 'highpass', frequencyHz: 38, q: 0.5 },
];
const HOP_SIZE = SAMPLE_RATE / 10;
const HOPS_PER_WINDOW = 4;
const LOUDNESS_OFFSET_DB = -0.691;
const ABSOLUTE_GATE_POWER = 10 ** ((-70 - LOUDNESS_OFFSET_DB) / 10);
const RELATIVE_GATE_RATIO = 0.1;

function computeMean(values: Float32Array): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the K-weighted power of every `hopStride`-th 100 ms hop, summed over `channels`. */
function measureHopPowers(channels: Float32Array[], hopStride: number): Float32Array {
  const powers = new Float32Array(Math.floor(channels[0]!.length / (hopStride * HOP_SIZE)));
  const hop = new Float32Array(HOP_SIZE);
  for (const samples of channels) {
    const filters = K_WEIGHTING.map(createBlockFilter);
    for (let index = 0; index < powers.length; index++) {
      const startIndex = index * hopStride * HOP_SIZE;
      hop.set(samples.subarray(startIndex, startIndex + HOP_SIZE));
      for (const filterBlock of filters) filterBlock(hop);
      powers[index]! += measureBlockPowers(hop, HOP_SIZE)[0]!;
    }
  }
  return powers;
}

/**
 * Integrated loudness in LUFS by ITU-R BS.1770, or `-Infinity` for silence. A `hopStride` above 1
 * gives a faster estimate from that fraction of the signal.
 */
export function measureLoudness(channels: Float32Array[], hopStride = 1): number {
  const hopPowers = measureHopPowers(channels, hopStride);
  const audiblePowers = hopPowers
    .subarray(HOPS_PER_WINDOW - 1)
    .map((_, index) => computeMean(hopPowers.subarray(index, index + HOPS_PER_WINDOW)))
    .filter((power) => power > ABSOLUTE_GATE_POWER);
  if (audiblePowers.length === 0) return -Infinity;
  const relativeGate = RELATIVE_GATE_RATIO * computeMean(audiblePowers);
  const gatedPowers = audiblePowers.filter((power) => power > relativeGate);
  return LOUDNESS_OFFSET_DB + 10 * Math.log10(computeMean(gatedPowers));
}

/** Returns the gain that brings `channels` to `targetLufs`, or 0 for silence. */
export function computeNormalizationGain(
  channels: Float32Array[],
  targetLufs: number,
  hopStride = 1,
): number {
  const loudness = measureLoudness(channels, hopStride);
  return Number.isFinite(loudness) ? convertDecibelsToGain(targetLufs - loudness) : 0;
}
