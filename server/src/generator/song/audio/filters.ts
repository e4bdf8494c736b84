import { SAMPLE_RATE } from './signal.js';

/** Keeps the filter state out of the subnormal range, where arithmetic is many times slower. */
const ANTI_DENORMAL_OFFSET = 1e-15;

export const FILTER_TYPES = ['lowpass', 'highpass', 'peak', 'highShelf'] as const;

export interface Filter {
  type: (typeof FILTER_TYPES)[number];
  frequencyHz: number;
  /** Applies to `peak` and `highShelf`. */
  gainDb?: number;
  q?: number;
}

type Coefficients = [b0: number, b1: number, b2: number, a0: number, a1: number, a2: number];

/** The formulas of Bristow-Johnson's Audio EQ Cookbook. */
function designBiquad({ type, frequencyHz, gainDb = 0, q = Math.SQRT1_2 }: Filter): Coefficients {
  const omega = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
  const cosine = Math.cos(omega);
  const alpha = Math.sin(omega) / (2 * q);
  const amplitude = 10 ** (gainDb / 40);
  switch (type) {
    case 'lowpass':
      return [(1 - cosine) / 2, 1 - cosine, (1 - cosine) / 2, 1 + alpha, -2 * cosine, 1 - alpha];
    case 'highpass':
      return [(1 + cosine) / 2, -1 - cosine, (1 + cosine) / 2, 1 + alpha, -2 * cosine, 1 - alpha];
    case 'peak': {
      const [zero, pole] = [alpha * amplitude, alpha / amplitude];
      return [1 + zero, -2 * cosine, 1 - zero, 1 + pole, -2 * cosine, 1 - pole];
    }
    case 'highShelf': {
      const [sum, difference] = [amplitude + 1, amplitude - 1];
      const slope = 2 * Math.sqrt(amplitude) * alpha;
      return [
        amplitude * (sum + difference * cosine + slope),
        -2 * amplitude * (difference + sum * cosine),
        amplitude * (sum + difference * cosine - slope),
        sum - difference * cosine + slope,
        2 * (difference - sum * cosine),
        sum - difference * cosine - slope,
      ];
    }
  }
}

/** Returns a biquad (direct form I) that filters consecutive blocks of one signal in place. */
export function createBlockFilter(filter: Filter): (samples: Float32Array) => void {
  const coefficients = designBiquad(filter);
  const normalized = Float64Array.from(coefficients, (value) => value / coefficients[3]);
  const state = new Float64Array(4);
  return (samples) => runBiquad(samples, normalized, state);
}

function runBiquad(samples: Float32Array, coefficients: Float64Array, state: Float64Array): void {
  const b0 = coefficients[0]!;
  const b1 = coefficients[1]!;
  const b2 = coefficients[2]!;
  const a1 = coefficients[4]!;
  const a2 = coefficients[5]!;
  let x1 = state[0]!;
  let x2 = state[1]!;
  let y1 = state[2]!;
  let y2 = state[3]!;
  for (let index = 0; index < samples.length; index++) {
    const x0 = samples[index]!;
    const y0 = ANTI_DENORMAL_OFFSET + b0 * x0 + b1 * x1 + b2 * x2 - a2 * y2 - a1 * y1;
    samples[index] = y0;
    x2 = x1;
    x1 = x0;
    y2 = y1;
    y1 = y0;
  }
  state.set([x1, x2, y1, y2]);
}

/** Filters `samples` in place. */
export function applyFilter(samples: Float32Array, filter: Filter): void {
  createBlockFilter(filter)(samples);
}
