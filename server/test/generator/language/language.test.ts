import { describe, expect, it } from 'vitest';
import { memoizeByWord } from '../../../src/generator/language/memoize.js';
import { tokenizeText } from '../../../src/generator/language/tokens.js';
import {
  getHypernyms,
  getNounSenses,
  isDictionaryWord,
} from '../../../src/generator/language/wordNet.js';
import { computeCosineSimilarity } from '../../../src/generator/language/vectorMath.js';
import { getWordVector, sumWordVectors } from '../../../src/generator/language/wordVectors.js';

describe('tokenizeText', () => {
  it('gives the lemma and part of speech of each word', () => {
    const [, noun, verb] = tokenizeText('The penguins stole a car.');

    expect(noun).toMatchObject({ lemma: 'penguin', partOfSpeech: 'NOUN' });
    expect(verb).toMatchObject({ lemma: 'steal', partOfSpeech: 'VERB' });
  });
});

describe('word vectors', () => {
  it('places related words closer than unrelated ones', () => {
    const measureSimilarity = (word: string) =>
      computeCosineSimilarity(sumWordVectors(['cat']), sumWordVectors([word]));

    expect(measureSimilarity('dog')).toBeGreaterThan(measureSimilarity('treaty') + 0.3);
  });

  it('has no vector for an unknown word', () => {
    expect(getWordVector('qzxwvk')).toBeUndefined();
  });

  it('gives a similarity of 0 when no word is known', () => {
    expect(computeCosineSimilarity(sumWordVectors(['qzxwvk']), sumWordVectors(['cat']))).toBe(0);
  });
});

describe('WordNet', () => {
  it('gives the category of a noun', () => {
    expect(getNounSenses('penguin')[0]?.category).toBe('animal');
  });

  it('marks a named individual as an instance', () => {
    expect(getNounSenses('Einstein')[0]).toMatchObject({ isInstance: true, category: 'person' });
  });

  it('lists the hypernyms of a phrase, nearest first', () => {
    const hypernyms = getHypernyms(getNounSenses('ice cream')[0]!).map(({ words }) => words[0]);

    expect(hypernyms.slice(0, 2)).toEqual(['frozen dessert', 'dessert']);
  });

  it.each(["'hood", 'zyrian'])('finds %s at the edge of the index', (lemma) => {
    expect(isDictionaryWord(lemma, 'noun')).toBe(true);
  });

  it.each(['', ' ', '!', 'привет', 'pengui'])('finds no sense for "%s"', (lemma) => {
    expect(getNounSenses(lemma)).toEqual([]);
  });
});

describe('memoizeByWord', () => {
  it('caches vocabulary words only', () => {
    const computedWords: string[] = [];
    const compute = memoizeByWord((word) => computedWords.push(word));

    ['cat', 'cat', 'qzxwvk', 'qzxwvk'].forEach((word) => compute(word));

    expect(computedWords).toEqual(['cat', 'qzxwvk', 'qzxwvk']);
  });
});
