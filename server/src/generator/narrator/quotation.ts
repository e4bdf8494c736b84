import { countCodePoints, hasVisibleContent, normalizeText } from '../../text/sentence.js';

const MAX_CODE_POINTS_PER_WORD = 8;
const graphemeSegmenter = new Intl.Segmenter();

function truncateCodePoints(text: string, maxCodePointCount: number): string {
  let truncatedText = '';
  for (const { segment } of graphemeSegmenter.segment(text)) {
    if (countCodePoints(truncatedText + segment) > maxCodePointCount) break;
    truncatedText += segment;
  }
  return truncatedText;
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
  return shortText === fullText ? fullText : `${shortText.replace(/[\s.,;:]+$/, '')}…`;
}
