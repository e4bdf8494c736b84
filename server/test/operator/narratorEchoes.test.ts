import { describe, expect, it } from 'vitest';
import { findEchoes } from '../../src/operator/narratorEchoes.js';

describe('findEchoes', () => {
  it.each([
    ['a name', 'JANE KOWALSKI smells.', 'It was Kowalski’s idea.'],
    ['an irregular plural', 'The children left.', 'A child objected.'],
    ['an irregular verb', 'He ate it.', 'Eating was forbidden.'],
    ['a number', 'Call 5550123.', 'Nobody dialled 5550123.'],
  ])('finds %s', (_name, sourceText, text) => {
    expect(findEchoes(sourceText, [{ text }])).toEqual([{ text }]);
  });

  it('ignores shared function words', () => {
    expect(findEchoes('It was in the bank.', [{ text: 'It was all in the mind.' }])).toEqual([]);
  });
});
