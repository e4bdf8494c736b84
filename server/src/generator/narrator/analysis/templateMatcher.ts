import { createLazyLoader } from '../../language/lazy.js';
import { isFillerName } from '../template.js';
import { FILLERS } from '../templates/fillers.js';

/** The slots through which an opener carries its seed; each appears once in a template. */
const SEED_SLOT_NAMES = new Set(['premise', 'subject', 'question', 'quote']);

function convertPartToPattern(part: string): string {
  const name = part.slice(1, -1);
  if (part.startsWith('[')) return `(?:${name})`;
  if (!part.startsWith('{')) return part.replace(/[.?()]/g, '\\$&');
  if (isFillerName(name)) return `(?:${FILLERS[name].join('|')})`;
  return SEED_SLOT_NAMES.has(name) ? `(?<${name}>.+)` : '.+';
}

/** The matcher finds a rendering of `template` at the start of a text, with seed slots as groups. */
export function createTemplateMatcher(template: string): (text: string) => RegExpExecArray | null {
  const parts = template.split(/(\{\w+\}|\[[^\]]+\])/);
  const literals = parts
    .filter((_, index) => index % 2 === 0)
    .sort((first, second) => second.length - first.length);
  const getPattern = createLazyLoader(
    () => new RegExp(`^${parts.map(convertPartToPattern).join('')}`, 'i'),
  );
  return (text) =>
    literals.every((literal) => text.includes(literal)) ? getPattern().exec(text) : null;
}
