// The app imports this module too, so that both sides count words alike. Keep it free of imports.

export const MAX_SENTENCE_WORDS = 30;
export const MAX_SENTENCE_CODE_POINTS = 300;

const WHITESPACE_RUNS = /[\s\u0085]+/gu;
/** Control characters, unpaired surrogates, and bidirectional embeddings, overrides and isolates. */
const REMOVED_CHARACTERS = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
/** Hangul fillers are letters in Unicode but render as blank space. */
const BLANK_LETTERS = /[\u115F\u1160\u3164\uFFA0]/gu;
const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}]/u;

export type SentenceViolation = 'empty' | 'tooManyWords' | 'tooManyCharacters';

export interface ParsedSentence {
  text: string;
  wordCount: number;
  codePointCount: number;
  /** `null` if the sentence is valid. */
  violation: SentenceViolation | null;
}

export function normalizeText(input: string): string {
  return input
    .replace(WHITESPACE_RUNS, ' ')
    .replace(REMOVED_CHARACTERS, '')
    .replace(WHITESPACE_RUNS, ' ')
    .normalize('NFC')
    .trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function hasVisibleContent(text: string): boolean {
  return VISIBLE_CHARACTER.test(text.replace(BLANK_LETTERS, ''));
}

function findViolation(
  text: string,
  wordCount: number,
  codePointCount: number,
): SentenceViolation | null {
  if (!hasVisibleContent(text)) return 'empty';
  if (wordCount > MAX_SENTENCE_WORDS) return 'tooManyWords';
  if (codePointCount > MAX_SENTENCE_CODE_POINTS) return 'tooManyCharacters';
  return null;
}

export function parseSentence(input: string): ParsedSentence {
  const text = normalizeText(input);
  const wordCount = text === '' ? 0 : text.split(' ').length;
  const codePointCount = countCodePoints(text);
  return {
    text,
    wordCount,
    codePointCount,
    violation: findViolation(text, wordCount, codePointCount),
  };
}
