import { isVowel, removeStress } from './phonemes.js';
import { createLexicon, getRhymePhonemes } from './pronunciation.js';
import { convertToSpokenWords } from './spokenText.js';
import { UNSTRESSED_WORDS } from './wordLists.js';

/** A longer token, such as a URL, is displayed whole and sung in part. */
const MAX_WORD_SYLLABLE_COUNT = 10;
/** Matches tokens that need splitting: scripts without spaces, and words joined by a dash or dots. */
const COMPOUND_TOKEN =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]|\p{L}(?:—|--|…|\.{3})\p{L}/u;
const VOCABLES = 'La la la';

export interface Word {
  /** The writer's own spelling, with adjacent punctuation. */
  text: string;
  hasLeadingSpace: boolean;
  /** Lowercase ASCII, such as "forty two" for "42". */
  spokenText: string;
  /** The phonemes of each spoken word. */
  pronunciations: string[][];
  isFunctionWord: boolean;
}

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

function splitToken(token: string): string[] {
  if (!COMPOUND_TOKEN.test(token)) return [token];
  return Array.from(wordSegmenter.segment(token), ({ segment }) => segment);
}

function limitSyllables(fullPronunciations: string[][]): string[][] {
  const pronunciations: string[][] = [];
  let remainingSyllableCount = MAX_WORD_SYLLABLE_COUNT;
  for (const phonemes of fullPronunciations) {
    if (remainingSyllableCount <= 0) break;
    const vowelIndexes = phonemes.flatMap((phoneme, index) => (isVowel(phoneme) ? index : []));
    pronunciations.push(phonemes.slice(0, vowelIndexes[remainingSyllableCount]));
    remainingSyllableCount -= vowelIndexes.length;
  }
  return pronunciations;
}

export function joinWords(words: Pick<Word, 'text' | 'hasLeadingSpace'>[]): string {
  return words
    .map(({ text, hasLeadingSpace }, index) => (hasLeadingSpace && index > 0 ? ` ${text}` : text))
    .join('');
}

/**
 * Splits `text` into at least one singable word. A silent token is displayed with its neighbour,
 * and a text with nothing pronounceable is sung as "la la la".
 */
export function parseWords(text: string): Word[] {
  const tokens = text
    .trim()
    .split(/\s+/)
    .flatMap((token) =>
      splitToken(token).map((part, index) => ({
        text: part,
        hasLeadingSpace: index === 0,
        spokenWords: convertToSpokenWords(part),
      })),
    );
  if (tokens.every(({ spokenWords }) => spokenWords.length === 0)) {
    tokens[0]!.spokenWords = VOCABLES.split(' ');
  }
  const lexicon = createLexicon(tokens.flatMap(({ spokenWords }) => spokenWords));
  const sungIndexes = tokens.flatMap(({ spokenWords }, index) =>
    spokenWords.length > 0 ? index : [],
  );
  return sungIndexes.map((tokenIndex, index) => {
    const { spokenWords, hasLeadingSpace } = tokens[tokenIndex]!;
    const spokenText = spokenWords.join(' ').toLowerCase();
    return {
      text:
        joinWords(tokens.slice(index === 0 ? 0 : tokenIndex, sungIndexes[index + 1])) || VOCABLES,
      hasLeadingSpace: index === 0 || hasLeadingSpace,
      spokenText,
      pronunciations: limitSyllables(spokenWords.map((word) => lexicon.get(word)!)),
      isFunctionWord: UNSTRESSED_WORDS.has(spokenText),
    };
  });
}

export function countSyllables(words: Word[]): number {
  return words.flatMap((word) => word.pronunciations.flat()).filter(isVowel).length;
}

/** Returns 1 for a perfect rhyme, 0.5 for assonance and 0 otherwise, or for the same word. */
export function scoreRhyme(first: Word, second: Word): number {
  if (first.spokenText === second.spokenText) return 0;
  const getEnding = (word: Word): string[] =>
    getRhymePhonemes(word.pronunciations.at(-1)!).map(removeStress);
  const [firstEnding, secondEnding] = [getEnding(first), getEnding(second)];
  if (firstEnding.join() === secondEnding.join()) return 1;
  return firstEnding[0] === secondEnding[0] ? 0.5 : 0;
}
