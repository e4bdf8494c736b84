import { FUNCTION_WORDS, splitWords, stemWord } from './plainWords.js';
import { isCommonLemma } from './wordNet.js';

/** Borrowed words alone, such as "piano taco sushi", are still English. */
const MIN_NON_ENGLISH_SHARE = 0.3;
/** Above this score the text is in some language, even if eld cannot tell which of two. */
const MIN_LANGUAGE_SCORE = 0.7;

function isEnglishWord(word: string): boolean {
  return (
    FUNCTION_WORDS.has(word) ||
    [word, stemWord(word), word.replace(/[sd]$/, '')].some(isCommonLemma)
  );
}

/** Returns `true` for text in a language other than English; `false` for English and gibberish. */
export async function isForeignText(text: string): Promise<boolean> {
  const words = splitWords(text);
  const nonEnglishCount = words.filter((word) => !isEnglishWord(word)).length;
  if (nonEnglishCount === 0 || nonEnglishCount < MIN_NON_ENGLISH_SHARE * words.length) return false;
  const { eld } = await import('eld/extrasmall');
  const result = eld.detect(text);
  const score = result.getScores()[result.language] ?? 0;
  return result.language !== 'en' && (result.isReliable() || score >= MIN_LANGUAGE_SCORE);
}
