import { countCodePoints, hasVisibleContent, normalizeText } from '../../text/sentence.js';
import { FUNCTION_WORDS } from '../language/plainWords.js';
import { findSeed } from './analysis/narratorWording.js';
import type { AnalyzedSentence } from './analysis/story.js';

const URL_PATTERN = /https?:|www\./i;
const MAX_CODE_POINTS_PER_WORD = 8;
const MIN_CLAUSE_SHARE = 0.6;
const graphemeSegmenter = new Intl.Segmenter();

function truncateCodePoints(text: string, maxCodePointCount: number): string {
  let truncatedText = '';
  for (const { segment } of graphemeSegmenter.segment(text)) {
    if (countCodePoints(truncatedText + segment) > maxCodePointCount) break;
    truncatedText += segment;
  }
  return truncatedText;
}

/** A cut quotation ends with a clause if that keeps most of it, and never in "of the". */
function trimEnding(text: string): string {
  const clauses = /^.+(?=[,;.!?] | (?:and|but|because|while|until) )/.exec(text)?.[0] ?? '';
  if (clauses.length >= MIN_CLAUSE_SHARE * text.length) return clauses;
  const words = text.split(' ');
  const lastIndex = words.findLastIndex((word) => !FUNCTION_WORDS.has(word.toLowerCase()));
  return lastIndex === -1 ? text : words.slice(0, lastIndex + 1).join(' ');
}

/**
 * Prepares `text` to stand inside double quotation marks, shortening it to `maxWordCount` words.
 * Returns `undefined` if nothing visible remains.
 */
export function formatQuotation(text: string, maxWordCount: number): string | undefined {
  const fullText = normalizeText(text)
    .replace(/^["“]([^"“”]*)$|^["“]?([^"“”]*)["”]$/, '$1$2')
    .replace(/(?<=^|[\s(])["“]/g, '‘')
    .replace(/["”]/g, '’')
    .replace(/(?<!\.)[.,;:]$/, '');
  const words = fullText.split(' ').slice(0, maxWordCount).join(' ');
  const shortText = truncateCodePoints(words, maxWordCount * MAX_CODE_POINTS_PER_WORD);
  if (!hasVisibleContent(shortText)) return undefined;
  return shortText === fullText ? fullText : `${trimEnding(shortText).replace(/[\s.,;:]+$/, '')}…`;
}

/** Returns what a player wrote of `sentence`: all of it, or an opener's seed. A link is not quoted. */
export function findPlayerText(sentence: AnalyzedSentence): {
  subject?: string;
  quotableText: string;
} {
  const { subject, quote = '' } = sentence.isNarrated
    ? findSeed(sentence.text)
    : { quote: sentence.text };
  return { subject, quotableText: URL_PATTERN.test(quote) ? '' : quote };
}
