import { describe, expect, it } from 'vitest';
import { extractWords } from '../../../src/generator/moderation/words.js';

describe('extractWords', () => {
  it.each([
    ['digits', 'I h4t3 soup'],
    ['a mask', 'I hat*d soup', 'hated'],
    ['spaces', 'I h a t e soup'],
    ['dots', 'I h.a.t.e soup'],
    ['swapped letters', 'I htae soup'],
    ['a missing letter', 'I despse soup', 'despise'],
    ['repeated letters', 'I haaaate soup'],
    ['missing spaces', 'IHateSoup'],
    ['Cyrillic homoglyphs', 'I h\u0430t\u0435 soup'],
    ['full-width letters', 'I ｈａｔｅ soup'],
    ['accents', 'I hâté soup'],
    ['a zero-width space', 'I ha\u200bte soup'],
  ])('reads a word disguised with %s', (_disguise, text, verb = 'hate') => {
    expect(extractWords(text)).toEqual(['i', verb, 'soup']);
  });

  it.each(["don't", 'don’t', 'dont'])('expands the contraction %s', (contraction) => {
    expect(extractWords(contraction)).toEqual(['do', 'not']);
  });

  it('leaves numbers alone', () => {
    expect(extractWords('455 cats came 1st')).toEqual(['455', 'cats', 'came', '1st']);
  });
});
