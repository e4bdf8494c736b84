import { createLazyLoader } from '../../language/lazy.js';
import { splitWords } from '../../language/plainWords.js';
import { getWordRank } from '../../language/wordVectors.js';
import { isFillerName } from '../template.js';
import { FILLERS } from '../templates/fillers.js';

export interface TemplateMatcher {
  template: string;
  /** A space-delimited word that every rendering has; empty if there is none. */
  keyword: string;
  /** Finds a rendering at the start of `text`, with seed slots as groups. */
  match: (text: string) => RegExpExecArray | null;
}

/** The slots through which an opener carries its seed; each appears once in a template. */
const SEED_SLOT_NAMES = new Set(['premise', 'subject', 'question', 'quote']);

function convertPartToPattern(part: string): string {
  const name = part.slice(1, -1);
  if (part.startsWith('[')) return `(?:${name})`;
  if (!part.startsWith('{')) return part.replace(/[.?()]/g, '\\$&');
  if (isFillerName(name)) return `(?:${FILLERS[name].join('|')})`;
  return SEED_SLOT_NAMES.has(name) ? `(?<${name}>.+)` : '.+';
}

/** Returns the rarest word of `template` that is outside its slots and tense alternatives. */
function findKeyword(template: string): string {
  const getRank = (word: string): number => getWordRank(splitWords(word)[0] ?? '') ?? 0;
  const words = template
    .replace(/\S*(?:\{\w+\}|\[[^\]]+\])\S*/g, '')
    .split(' ')
    .sort((first, second) => getRank(second) - getRank(first));
  return words[0]!;
}

export function createTemplateMatcher(template: string): TemplateMatcher {
  const parts = template.split(/(\{\w+\}|\[[^\]]+\])/);
  const literals = parts.filter((_, index) => index % 2 === 0);
  const getPattern = createLazyLoader(
    () => new RegExp(`^${parts.map(convertPartToPattern).join('')}`, 'i'),
  );
  return {
    template,
    keyword: findKeyword(template),
    match: (text) =>
      literals.every((literal) => text.includes(literal)) ? getPattern().exec(text) : null,
  };
}
