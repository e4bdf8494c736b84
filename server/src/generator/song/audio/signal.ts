/** Keeps content up to 16 kHz, in 73% of the rendering time and memory of 44.1 kHz. */
export const SAMPLE_RATE = 32000;

/** Left and right channels of equal length. */
export type StereoSignal = [Float32Array, Float32Array];

export function convertSecondsToSamples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function convertPitchToFrequency(midiPitch: number): number {
  return 440 * 2 ** ((midiPitch - 69) / 12);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Reads `values` at a fractional `position` by linear interpolation, clamped to the ends. */
export function interpolateValue(values: Float32Array, position: number): number {
  const clampedPosition = clampValue(position, 0, values.length - 1);
  const index = Math.floor(clampedPosition);
  const nextValue = values[Math.min(index + 1, values.length - 1)]!;
  return values[index]! + (clampedPosition - index) * (nextValue - values[index]!);
}

export function createStereoSignal(sampleCount: number): StereoSignal {
  return [new Float32Array(sampleCount), new Float32Array(sampleCount)];
}

export function listBuffers(signals: Float32Array[]): ArrayBuffer[] {
  return signals.map(({ buffer }) => buffer as ArrayBuffer);
}

export function applyGain(samples: Float32Array, gain: number): void {
  for (let index = 0; index < samples.length; index++) samples[index]! *= gain;
}

/** Adds `source` to `target` from `offset` on, dropping whatever falls outside `target`. */
export function addSignal(target: Float32Array, source: Float32Array, gain = 1, offset = 0): void {
  const endIndex = Math.min(source.length, target.length - offset);
  for (let index = Math.max(0, -offset); index < endIndex; index++) {
    target[index + offset]! += gain * source[index]!;
  }
}

/** Constant-power gains for `pan` from -1 (left) to 1 (right); both are 1 at the centre. */
export function getPanGains(pan: number): [number, number] {
  return [Math.sqrt(1 - pan), Math.sqrt(1 + pan)];
}

/** Returns the mean square of each block of `blockSize` samples. */
export function measureBlockPowers(samples: Float32Array, blockSize: number): Float32Array {
  const powers = new Float32Array(Math.ceil(samples.length / blockSize));
  for (let blockIndex = 0; blockIndex < powers.length; blockIndex++) {
    const endIndex = Math.min((blockIndex + 1) * blockSize, samples.length);
    let sum = 0;
    for (let index = blockIndex * blockSize; index < endIndex; index++) {
      sum += samples[index]! * samples[index]!;
    }
    powers[blockIndex] = sum / blockSize;
  }
  return powers;
}

/** Multiplies `samples` by a ramp from each block's gain to the next block's. */
export function applyBlockGains(
  samples: Float32Array,
  gains: Float32Array,
  blockSize: number,
): void {
  for (let blockIndex = 0; blockIndex < gains.length; blockIndex++) {
    const endIndex = Math.min((blockIndex + 1) * blockSize, samples.length);
    let gain = gains[blockIndex]!;
    const increment = (gains[Math.min(blockIndex + 1, gains.length - 1)]! - gain) / blockSize;
    for (let index = blockIndex * blockSize; index < endIndex; index++) {
      samples[index]! *= gain;
      gain += increment;
    }
  }
}
