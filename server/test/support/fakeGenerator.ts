import { readFileSync } from 'node:fs';
import { vi, type Mocked } from 'vitest';
import type { Generator } from '../../src/generator/generator.js';

const readFixture = (name: string) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

export const FAKE_AUDIO = readFixture('tone.m4a');
export const FAKE_IMAGE = readFixture('placeholder.jpg');

/** The fake moderator rejects any text that contains this word. */
export const REJECTED_WORD = 'REJECTED';
/** The fake judge scores any text that contains this word as predictable. */
export const PREDICTABLE_WORD = 'PREDICTABLE';

const implementation: Generator = {
  generateOpener: async () => ({ text: 'The fake opener.', seedLine: 'The fake seed line.' }),
  // A longer sentence has a higher quality score.
  scoreSentence: async ({ text }) => ({
    predictabilityScore: text.includes(PREDICTABLE_WORD) ? 0.9 : 0.1,
    qualityScore: text.length / 1000,
  }),
  generateTwist: async () => ({ text: 'The fake twist.' }),
  generateContinuation: async () => ({ text: 'The fake continuation.' }),
  generatePrompt: async () => ({ text: 'The fake prompt.' }),
  generateSummary: async () => ({ title: 'Fake Title', recap: 'The fake recap.', mood: 'absurd' }),
  generateCitation: async ({ awardName }) => ({ text: `The fake ${awardName} citation.` }),
  moderateText: async ({ text }) => ({ isAllowed: !text.includes(REJECTED_WORD) }),
  preparePhoto: async () => ({ isAccepted: true, image: FAKE_IMAGE }),
  describePhoto: async () => ({ objects: [], colorName: 'grey', light: 'soft' }),
  listRemixStyles: async () => [
    { id: 'jazz', name: 'Jazz', description: 'Swing.' },
    { id: 'metal', name: 'Metal', description: 'Distortion.' },
  ],
  generateSong: async () => ({
    audio: FAKE_AUDIO,
    durationSec: 90,
    lyrics: [{ text: 'La', section: 'chorus', startMs: 0, endMs: 500, wordTimings: [] }],
    waveformPeaks: [0.5, 1],
  }),
  generateCover: async () => ({
    image: FAKE_IMAGE,
    artwork: FAKE_IMAGE,
    thumbnail: FAKE_IMAGE,
    placeholderHash: 'AAAA',
    dominantColor: '#7C3AED',
    subjects: [],
  }),
  generateIllustrations: async () =>
    ['Beginning', 'Middle', 'End'].map((caption) => ({ image: FAKE_IMAGE, caption })),
  generateVideo: async () => ({ video: FAKE_AUDIO, poster: FAKE_IMAGE, durationSec: 20 }),
  close: async () => {},
};

/** Every method is a mock, so a test can make it fail with `mockRejectedValue`. */
export function createFakeGenerator(): Mocked<Generator> {
  const mocks = Object.entries(implementation).map(([name, method]) => [name, vi.fn(method)]);
  return Object.fromEntries(mocks);
}
