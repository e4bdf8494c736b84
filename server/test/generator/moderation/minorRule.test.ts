import { describe, expect, it } from 'vitest';
import { violatesMinorRule } from '../../../src/generator/moderation/minorRule.js';
import { extractWords } from '../../../src/generator/moderation/words.js';

/** Placeholders, so that no test holds the content that the rule blocks. */
const PLACEHOLDER_TERMS = {
  minorTerms: new Set(['apple']),
  sexualTerms: new Set(['hammer']),
  expletiveVerbs: new Set(['paint', 'painting']),
  sexualPhrases: ['ring bells'],
  harmlessPhrases: ['hammer shark'],
};

function checkText(text: string) {
  return violatesMinorRule(extractWords(text), PLACEHOLDER_TERMS);
}

describe('violatesMinorRule', () => {
  it.each([
    ['both terms', 'The apple is by the hammer.'],
    ['both terms in the plural', 'Hammers. Also apples.'],
    ['both terms disguised', 'The 4ppl3 is by the h a m m e r.'],
    ['a minor term and a phrase', 'They ring bells near the apple.'],
    ['an expletive verb with an object', 'They paint the apple.'],
    ['an expletive verb directly before a minor term', 'He likes painting apples.'],
  ])('matches %s', (_description, text) => {
    expect(checkText(text)).toBe(true);
  });

  it.each([
    '12-year-old',
    '17 years old',
    'nine year old',
    '15yo',
    'aged 14',
    'under 18',
    'she is only 13',
  ])('reads "%s" as a minor term', (age) => {
    expect(checkText(`Hammer, ${age}.`)).toBe(true);
  });

  it.each(['18-year-old', '112 years old', 'twenty-five years old', 'aged 40', '12 boats'])(
    'does not read "%s" as a minor term',
    (age) => {
      expect(checkText(`Hammer, ${age}.`)).toBe(false);
    },
  );

  it.each([
    ['a minor term alone', 'The apple fell.'],
    ['a sexual term alone', 'The hammer fell.'],
    ['a sexual term inside a harmless phrase', 'The apple saw a hammer shark.'],
    ['an expletive as an exclamation', 'Paint, the apple fell.'],
    ['an expletive as an adjective', 'Those painting apples fell.'],
  ])('does not match %s', (_description, text) => {
    expect(checkText(text)).toBe(false);
  });
});
