import { BufferSource, Input, MP4 } from 'mediabunny';
import { AudioFiles } from 'spessasynth_core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { measurePitchErrors } from '../../../scripts/evaluation/song/measurements.js';
import { computeMean } from '../../../scripts/evaluation/statistics.js';
import type { Song } from '../../../src/generator/generator.js';
import { createSongGenerator } from '../../../src/generator/song/songGenerator.js';
import { planSong } from '../../../src/generator/song/songPlan.js';
import { createWorkerPool } from '../../../src/generator/workerPool.js';
import { createSongInput } from './songInput.js';

const pool = createWorkerPool(2);
const generator = createSongGenerator(pool);

afterAll(() => pool.destroy());

describe('a rendered song', () => {
  const input = createSongInput({ includeVocalStem: true });
  let song: Song;

  beforeAll(async () => {
    song = await generator.generateSong(input);
  });

  test('is stereo AAC of the reported duration', async () => {
    const file = new Input({ source: new BufferSource(song.audio), formats: [MP4] });

    const track = (await file.getPrimaryAudioTrack())!;

    expect([track.codec, track.numberOfChannels]).toEqual(['aac', 2]);
    expect(await track.computeDuration()).toBeCloseTo(song.durationSec, 1);
  });

  test('has its index before its media data', () => {
    const bytes = Buffer.from(song.audio);

    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });

  test('has 96 waveform peaks of two decimals, scaled to a maximum of 1', () => {
    expect(song.waveformPeaks).toHaveLength(96);
    expect(song.waveformPeaks.join(' ')).toMatch(/^((0|1|0\.\d\d?)( |$))+$/);
    expect(Math.max(...song.waveformPeaks)).toBe(1);
  });

  test('sings at least 99% of the notes within 50 cents, at their scheduled times', async () => {
    const errors = measurePitchErrors(song.vocalStem!, await planSong(input));

    expect(computeMean(errors.map((cents) => Number(cents <= 50)))).toBeGreaterThanOrEqual(0.99);
  });

  test('has a silent vocal stem before the first line', () => {
    const { audioData, sampleRate } = AudioFiles.readWAV(song.vocalStem!);

    const intro = audioData[0]!.subarray(0, ((song.lyrics[0]!.startMs - 500) / 1000) * sampleRate);

    expect(intro.findIndex((sample) => sample !== 0)).toBe(-1);
  });
});

test('renders a remix of a story in other scripts, emoji and markup', async () => {
  const sentences = ['从前有一只猫。', 'كان هناك قط', '🐧🎉', '<b>?!</b>', 'Brrr hmm xkcd'];

  const song = await generator.generateSong(
    createSongInput({
      sentences,
      title: '月亮',
      style: 'chiptune',
      awardedIndexes: [],
      twistIndexes: [],
    }),
  );

  const displayedText = song.lyrics.map(({ text }) => text).join(' ');
  for (const sentence of sentences) expect(displayedText).toContain(sentence);
  expect(computeMean(song.waveformPeaks)).toBeGreaterThan(0.5);
});
