import { dictionary } from 'cmu-pronouncing-dictionary';
import { describe, expect, it } from 'vitest';
import { findDictionaryEntry } from '../../../src/generator/song/lyrics/dictionary.js';

describe('findDictionaryEntry', () => {
  it.each(['a', 'a.', "don't", 'goose', 'zywicki'])('returns the entry of "%s"', (word) => {
    expect(findDictionaryEntry(word)).toBe(dictionary[word]);
  });

  it.each(['goos2', 'oose', 'qqq', ''])('returns undefined for "%s"', (word) => {
    expect(findDictionaryEntry(word)).toBeUndefined();
  });
});
