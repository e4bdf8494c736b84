import type { NoteEvent } from '../arrangement/arranger.js';
import type { Instrument } from '../arrangement/style.js';
import {
  convertPitchToFrequency,
  convertSecondsToSamples,
  interpolateValue,
  SAMPLE_RATE,
  type StereoSignal,
} from '../audio/signal.js';

const WAVETABLE_SIZE = 2048;
const BANDWIDTH_HZ = 12_000;
const ATTACK_SAMPLE_COUNT = convertSecondsToSamples(0.003);
const RELEASE_SAMPLE_COUNT = convertSecondsToSamples(0.015);
const DECAY_PER_SAMPLE = Math.exp(-1 / convertSecondsToSamples(0.15));
const SUSTAIN_LEVEL = 0.55;
const OUTPUT_GAIN = 0.1;

type Waveform = Exclude<Instrument, number>;

/** The Fourier sine coefficient of each waveform's harmonics. `pulse` has a 25% duty cycle. */
const HARMONIC_AMPLITUDES: Record<Waveform, (harmonic: number) => number> = {
  saw: (harmonic) => 1 / harmonic,
  square: (harmonic) => (harmonic % 2) / harmonic,
  pulse: (harmonic) => Math.sin((Math.PI * harmonic) / 4) / harmonic,
  triangle: (harmonic) => Math.sin((Math.PI * harmonic) / 2) / harmonic ** 2,
};

/** Returns one band-limited period, followed by its first sample. */
function createWavetable(waveform: Waveform, frequencyHz: number): Float32Array {
  const wavetable = new Float32Array(WAVETABLE_SIZE + 1);
  for (let harmonic = 1; harmonic * frequencyHz < BANDWIDTH_HZ; harmonic++) {
    const amplitude = HARMONIC_AMPLITUDES[waveform](harmonic);
    for (let index = 0; index <= WAVETABLE_SIZE; index++) {
      wavetable[index]! += amplitude * Math.sin((2 * Math.PI * harmonic * index) / WAVETABLE_SIZE);
    }
  }
  return wavetable;
}

function addNote(output: Float32Array, event: NoteEvent, wavetable: Float32Array): void {
  const startIndex = convertSecondsToSamples(event.startSec);
  const sampleCount = convertSecondsToSamples(event.endSec) - startIndex + RELEASE_SAMPLE_COUNT;
  const increment = (convertPitchToFrequency(event.pitch) * WAVETABLE_SIZE) / SAMPLE_RATE;
  const gain = OUTPUT_GAIN * (event.velocity / 127) ** 2;
  let position = 0;
  let decayLevel = 1 - SUSTAIN_LEVEL;
  for (let index = 0; index < sampleCount; index++) {
    const ramp = Math.min(
      1,
      index / ATTACK_SAMPLE_COUNT,
      (sampleCount - index) / RELEASE_SAMPLE_COUNT,
    );
    const envelope = ramp * (SUSTAIN_LEVEL + decayLevel);
    output[startIndex + index]! += gain * envelope * interpolateValue(wavetable, position);
    decayLevel *= DECAY_PER_SAMPLE;
    position += increment;
    if (position >= WAVETABLE_SIZE) position -= WAVETABLE_SIZE;
  }
}

/** Writes `events`, played by a wavetable oscillator, to the silent `output`. */
export function playOscillator(
  output: StereoSignal,
  events: NoteEvent[],
  waveform: Waveform,
): void {
  const wavetables = new Map(
    Array.from(new Set(events.map(({ pitch }) => pitch)), (pitch) => [
      pitch,
      createWavetable(waveform, convertPitchToFrequency(pitch)),
    ]),
  );
  for (const event of events) addNote(output[0], event, wavetables.get(event.pitch)!);
  output[1].set(output[0]);
}
