import FFT from 'fft.js';
import { isSonorant } from '../lyrics/phonemes.js';
import { clampValue } from '../audio/signal.js';
import { type Speech, SPEECH_PITCH_HZ, SPEECH_SAMPLE_RATE } from './flite.js';

export const ANALYSIS_FRAME_SEC = 0.005;
const HOP_SIZE = ANALYSIS_FRAME_SEC * SPEECH_SAMPLE_RATE;
const FFT_SIZE = 512;
const BIN_COUNT = FFT_SIZE / 2 + 1;
const BIN_WIDTH_HZ = SPEECH_SAMPLE_RATE / FFT_SIZE;
const PITCH_PERIOD = SPEECH_SAMPLE_RATE / SPEECH_PITCH_HZ;
const WINDOW_SIZE = 3 * PITCH_PERIOD;
const POWER_FLOOR = 1e-12;
/** CheapTrick's spectral recovery coefficient. */
const RECOVERY_COEFFICIENT = -0.15;

export interface SpeechFrame {
  /** The spectral envelope's magnitude and minimum phase in each bin. */
  magnitudes: Float32Array;
  phases: Float32Array;
  binWidthHz: number;
  /** The sum of the squared magnitudes. */
  power: number;
  /** From 0 (noise) to 1 (periodic). */
  voicing: number;
  isSonorant: boolean;
}

export type SpeechAnalyzer = (timeSec: number) => SpeechFrame;

const fft = new FFT(FFT_SIZE);
const realBuffer = new Float64Array(FFT_SIZE);
const spectrum = new Float64Array(2 * FFT_SIZE);
const powerBuffer = new Float64Array(BIN_COUNT);
const hannWindow = Float64Array.from(
  { length: WINDOW_SIZE },
  (_, index) => Math.sin((Math.PI * (index + 0.5)) / WINDOW_SIZE) ** 2,
);

/** Removes the harmonic ripple, restores formant contrast and folds the cepstrum to be causal. */
const lifter = Float64Array.from({ length: FFT_SIZE }, (_, quefrency) => {
  if (quefrency === 0) return 1;
  if (quefrency >= 0.7 * PITCH_PERIOD) return 0;
  const angle = (Math.PI * quefrency) / PITCH_PERIOD;
  const recovery = 1 - 2 * RECOVERY_COEFFICIENT * (1 - Math.cos(2 * angle));
  return (2 * recovery * Math.sin(angle)) / angle;
});

function computePowerSpectrum(samples: Float32Array, centerIndex: number): Float64Array {
  realBuffer.fill(0);
  const startIndex = centerIndex - WINDOW_SIZE / 2;
  const endOffset = Math.min(WINDOW_SIZE, samples.length - startIndex);
  for (let offset = Math.max(0, -startIndex); offset < endOffset; offset++) {
    realBuffer[offset] = hannWindow[offset]! * samples[startIndex + offset]!;
  }
  fft.realTransform(spectrum, realBuffer);
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    powerBuffer[bin] = spectrum[2 * bin]! ** 2 + spectrum[2 * bin + 1]! ** 2;
  }
  // There is no harmonic below the fundamental, so the envelope is extended flat.
  const fundamentalBin = Math.round(SPEECH_PITCH_HZ / BIN_WIDTH_HZ);
  return powerBuffer.fill(powerBuffer[fundamentalBin]!, 0, fundamentalBin);
}

/** Morise's CheapTrick at a fixed pitch, with the minimum phase taken from the same cepstrum. */
function estimateEnvelope(
  powers: Float64Array,
): Pick<SpeechFrame, 'magnitudes' | 'phases' | 'power'> {
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const neighborPower = powers[Math.abs(bin - 1)]! + powers[Math.min(bin + 1, BIN_COUNT - 1)]!;
    const logMagnitude = 0.5 * Math.log((powers[bin]! + neighborPower) / 3 + POWER_FLOOR);
    realBuffer[bin] = logMagnitude;
    realBuffer[(FFT_SIZE - bin) % FFT_SIZE] = logMagnitude;
  }
  fft.realTransform(spectrum, realBuffer);
  realBuffer.fill(0);
  for (let quefrency = 0; quefrency < BIN_COUNT; quefrency++) {
    realBuffer[quefrency] = (lifter[quefrency]! * spectrum[2 * quefrency]!) / FFT_SIZE;
  }
  fft.realTransform(spectrum, realBuffer);

  const magnitudes = new Float32Array(BIN_COUNT);
  const phases = new Float32Array(BIN_COUNT);
  let power = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    magnitudes[bin] = Math.exp(spectrum[2 * bin]!);
    phases[bin] = spectrum[2 * bin + 1]!;
    power += magnitudes[bin]! ** 2;
  }
  return { magnitudes, phases, power };
}

/** Maps the peak normalised cross-correlation near the speaking pitch to a voicing weight. */
function measureVoicing(samples: Float32Array, centerIndex: number): number {
  const startIndex = clampValue(centerIndex - PITCH_PERIOD, 0, samples.length - WINDOW_SIZE);
  let peakCorrelation = 0;
  for (let lag = 0.7 * PITCH_PERIOD; lag <= 1.4 * PITCH_PERIOD; lag += 2) {
    let product = 0;
    let energy = POWER_FLOOR;
    for (let index = startIndex; index < startIndex + PITCH_PERIOD; index += 2) {
      product += 2 * samples[index]! * samples[index + lag]!;
      energy += samples[index]! ** 2 + samples[index + lag]! ** 2;
    }
    peakCorrelation = Math.max(peakCorrelation, product / energy);
  }
  return clampValue((peakCorrelation - 0.45) / 0.2, 0, 1);
}

/**
 * Returns a function that gives the frame nearest to a time in `speech`, with its formants scaled.
 * Frames are analysed on first use, because singing skips the pauses and many others.
 */
export function createSpeechAnalyzer(
  { samples, segments }: Speech,
  formantScale: number,
): SpeechAnalyzer {
  const frameCount = Math.floor(samples.length / HOP_SIZE);
  const frames = new Map<number, SpeechFrame>();

  function analyzeFrame(frameIndex: number): SpeechFrame {
    const timeSec = frameIndex * ANALYSIS_FRAME_SEC;
    const segment = segments.find(({ endSec }) => timeSec < endSec) ?? segments.at(-1)!;
    const isSonorantFrame = isSonorant(segment.phoneme);
    const { magnitudes, phases, power } = estimateEnvelope(
      computePowerSpectrum(samples, frameIndex * HOP_SIZE),
    );
    return {
      magnitudes,
      phases,
      power,
      binWidthHz: formantScale * BIN_WIDTH_HZ,
      voicing: isSonorantFrame ? 1 : measureVoicing(samples, frameIndex * HOP_SIZE),
      isSonorant: isSonorantFrame,
    };
  }

  return (timeSec) => {
    const frameIndex = clampValue(Math.round(timeSec / ANALYSIS_FRAME_SEC), 0, frameCount - 1);
    if (!frames.has(frameIndex)) frames.set(frameIndex, analyzeFrame(frameIndex));
    return frames.get(frameIndex)!;
  };
}
