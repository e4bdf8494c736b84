import FFT from 'fft.js';
import { createRandomSource } from '../../random.js';
import { clampValue, interpolateValue, SAMPLE_RATE } from '../audio/signal.js';
import type { SpeechFrame } from './speechAnalysis.js';

export const HOP_SIZE = 192;
const NOISE_WINDOW_SIZE = 2 * HOP_SIZE;
const FFT_SIZE = 512;
const NOISE_BIN_WIDTH_HZ = SAMPLE_RATE / FFT_SIZE;
/** Flite's speech holds nothing above this frequency. */
const SPEECH_BANDWIDTH_HZ = 6800;
/** Noise above the speech bandwidth mirrors the band below it, and fades out by this frequency. */
const NOISE_BANDWIDTH_HZ = 12_500;
/** The share of noise in the power of a voiced frame rises linearly between these frequencies. */
const SONORANT_NOISE_RAMP_HZ = [3000, 14_000] as const;
const OBSTRUENT_NOISE_RAMP_HZ = [1000, 4000] as const;
const MIN_NOISE_SHARE = 0.001;
const PHASE_TABLE_SIZE = 8191;

/** What to sing during one hop. */
export interface VocoderFrame {
  speech: SpeechFrame;
  frequencyHz: number;
  gain: number;
}

const fft = new FFT(FFT_SIZE);
const spectrum = new Float64Array(2 * FFT_SIZE);
const waveform = new Float64Array(2 * FFT_SIZE);
const sineWindow = Float64Array.from({ length: NOISE_WINDOW_SIZE }, (_, index) =>
  Math.sin((Math.PI * (index + 0.5)) / NOISE_WINDOW_SIZE),
);
const random = createRandomSource(0);
const noisePhases = Float64Array.from({ length: PHASE_TABLE_SIZE }, () => 2 * Math.PI * random());
const noiseCosines = noisePhases.map(Math.cos);
const noiseSines = noisePhases.map(Math.sin);

function getNoiseShare({ voicing, isSonorant }: SpeechFrame, frequencyHz: number): number {
  const ramp = isSonorant ? SONORANT_NOISE_RAMP_HZ : OBSTRUENT_NOISE_RAMP_HZ;
  const voicedShare = clampValue((frequencyHz - ramp[0]) / (ramp[1] - ramp[0]), MIN_NOISE_SHARE, 1);
  return 1 - voicing * (1 - voicedShare);
}

/** Writes one pitch period of the frame's harmonics, and its first sample again, to `wavetable`. */
function fillWavetable(wavetable: Float32Array, { speech, frequencyHz, gain }: VocoderFrame): void {
  spectrum.fill(0);
  const scale = gain * Math.sqrt(frequencyHz);
  for (let harmonic = 1; harmonic * frequencyHz < SPEECH_BANDWIDTH_HZ; harmonic++) {
    const harmonicHz = harmonic * frequencyHz;
    const magnitude = interpolateValue(speech.magnitudes, harmonicHz / speech.binWidthHz);
    const phase = interpolateValue(speech.phases, harmonicHz / speech.binWidthHz);
    const amplitude = scale * magnitude * Math.sqrt(1 - getNoiseShare(speech, harmonicHz));
    spectrum[2 * harmonic] = amplitude * Math.cos(phase);
    spectrum[2 * harmonic + 1] = amplitude * Math.sin(phase);
  }
  fft.inverseTransform(waveform, spectrum);
  for (let index = 0; index <= FFT_SIZE; index++) {
    wavetable[index] = waveform[2 * (index % FFT_SIZE)]!;
  }
}

/** Wavetable synthesis: one phase accumulator reads a crossfade of consecutive frames' periods. */
function addHarmonics(output: Float32Array, frames: VocoderFrame[]): void {
  let wavetable = new Float32Array(FFT_SIZE + 1);
  let nextWavetable = new Float32Array(FFT_SIZE + 1);
  let position = 0;
  for (let frameIndex = 0; frameIndex < frames.length; frameIndex++) {
    const frame = frames[frameIndex]!;
    fillWavetable(nextWavetable, frame);
    const increment = (frame.frequencyHz * FFT_SIZE) / SAMPLE_RATE;
    for (let offset = 0; offset < HOP_SIZE; offset++) {
      const sample = interpolateValue(wavetable, position);
      const nextSample = interpolateValue(nextWavetable, position);
      output[frameIndex * HOP_SIZE + offset]! +=
        sample + (offset / HOP_SIZE) * (nextSample - sample);
      position += increment;
      if (position >= FFT_SIZE) position -= FFT_SIZE;
    }
    [wavetable, nextWavetable] = [nextWavetable, wavetable];
  }
}

function getNoiseMagnitude(speech: SpeechFrame, frequencyHz: number): number {
  const excessHz = Math.max(0, frequencyHz - SPEECH_BANDWIDTH_HZ);
  const sourceHz = frequencyHz - 1.4 * excessHz;
  const rolloff = 1 - excessHz / (NOISE_BANDWIDTH_HZ - SPEECH_BANDWIDTH_HZ);
  const magnitude = interpolateValue(speech.magnitudes, sourceHz / speech.binWidthHz);
  return rolloff * magnitude * Math.sqrt(getNoiseShare(speech, frequencyHz));
}

/** Overlap-adds random-phase noise with each frame's envelope. */
function addNoise(output: Float32Array, frames: VocoderFrame[]): void {
  let phaseIndex = 0;
  for (let frameIndex = 0; frameIndex < frames.length; frameIndex++) {
    const { speech, gain } = frames[frameIndex]!;
    const scale = gain * Math.sqrt(NOISE_BIN_WIDTH_HZ);
    spectrum.fill(0);
    for (let bin = 2; bin * NOISE_BIN_WIDTH_HZ < NOISE_BANDWIDTH_HZ; bin++) {
      const amplitude = scale * getNoiseMagnitude(speech, bin * NOISE_BIN_WIDTH_HZ);
      phaseIndex = (phaseIndex + 1) % PHASE_TABLE_SIZE;
      spectrum[2 * bin] = amplitude * noiseCosines[phaseIndex]!;
      spectrum[2 * bin + 1] = amplitude * noiseSines[phaseIndex]!;
    }
    fft.inverseTransform(waveform, spectrum);
    for (let offset = 0; offset < NOISE_WINDOW_SIZE; offset++) {
      output[frameIndex * HOP_SIZE + offset]! += sineWindow[offset]! * waveform[2 * offset]!;
    }
  }
}

/** Harmonic-plus-noise synthesis. Frame `n` is centred on sample `(n + 1) * HOP_SIZE`. */
export function synthesizeVoice(frames: VocoderFrame[]): Float32Array {
  const output = new Float32Array((frames.length + 1) * HOP_SIZE);
  addHarmonics(output, frames);
  addNoise(output, frames);
  return output;
}
