import { expect, test } from 'vitest';
import { arrangeBand } from '../../../src/generator/song/arrangement/arranger.js';
import { applyDeEsser, applyLimiter } from '../../../src/generator/song/audio/dynamics.js';
import { measureLoudness } from '../../../src/generator/song/audio/loudness.js';
import { createStereoSignal, SAMPLE_RATE } from '../../../src/generator/song/audio/signal.js';
import { playSamples } from '../../../src/generator/song/band/sampler.js';
import { planSong } from '../../../src/generator/song/songPlan.js';
import { createSongInput } from './songInput.js';

function createSine(frequencyHz: number, amplitude: number) {
  return Float32Array.from(
    { length: SAMPLE_RATE },
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
}

function measurePeak(samples: Float32Array) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

test('measures a full-scale 997 Hz sine in one channel as -3.01 LUFS, as BS.1770 specifies', () => {
  expect(measureLoudness([createSine(997, 1)])).toBeCloseTo(-3.01, 0.8);
});

test('limits a sudden peak to the ceiling', () => {
  const samples = createSine(200, 0.1).fill(3, 20_000, 20_010);

  applyLimiter([samples, samples.slice()], 2, -6.03);

  expect(measurePeak(samples)).toBeLessThanOrEqual(0.5);
});

test('de-esses a loud high tone and leaves a low one', () => {
  const [highTone, lowTone] = [createSine(8000, 0.5), createSine(300, 0.5)];

  applyDeEsser(highTone, 5000, -30);
  applyDeEsser(lowTone, 5000, -30);

  expect(measurePeak(highTone.subarray(-1000))).toBeLessThan(0.2);
  expect(measurePeak(lowTone.subarray(-1000))).toBeCloseTo(0.5);
});

test('renders a track identically whatever the synthesiser played before', async () => {
  const tracks = arrangeBand(await planSong(createSongInput()));
  const renderOpening = (trackIndex: number, program: number) => {
    const track = tracks[trackIndex]!;
    const output = createStereoSignal(4 * SAMPLE_RATE);
    playSamples(
      output,
      { ...track, events: track.events.filter(({ endSec }) => endSec < 3.9) },
      program,
    );
    return Buffer.from(output[0].buffer);
  };

  const first = renderOpening(2, 25);
  renderOpening(3, 49);
  const second = renderOpening(2, 25);

  expect(second.equals(first)).toBe(true);
});
