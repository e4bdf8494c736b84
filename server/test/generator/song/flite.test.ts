import { describe, expect, it } from 'vitest';
import { synthesizeSpeech } from '../../../src/generator/song/voice/flite.js';

const THE_GOOSE = [
  ['dh', 'ax0'],
  ['g', 'uw1', 's'],
];
const EYE = [['ay1']];

describe('synthesizeSpeech', () => {
  it('returns the phonemes of each utterance, including a last one of one word', () => {
    const speeches = synthesizeSpeech('rms', [THE_GOOSE, EYE]);

    expect(speeches.map(({ segments }) => segments.map(({ phoneme }) => phoneme))).toEqual([
      ['dh', 'ax', 'g', 'uw', 's'],
      ['ay'],
    ]);
  });

  it('gives an utterance the same timing alone and after another', () => {
    const [alone] = synthesizeSpeech('slt', [EYE]);

    const [, second] = synthesizeSpeech('slt', [THE_GOOSE, EYE]);

    expect(second!.segments).toEqual(alone!.segments);
    expect(second!.samples).toHaveLength(alone!.samples.length);
  });
});
