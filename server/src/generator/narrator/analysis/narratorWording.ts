/** Recognises the narrator's lines, since a story is passed in as text with no authors. */
import { createLazyLoader } from '../../language/lazy.js';
import { getLiteralParts } from '../template.js';
import * as continuations from '../templates/continuations.js';
import { FILLERS } from '../templates/fillers.js';
import { GENERIC_NEWS_OPENERS, NEWS_OPENERS, NEWS_REALMS } from '../templates/newsOpeners.js';
import { CAPTIONED_PHOTO_OPENERS, PHOTO_OPENERS } from '../templates/photoOpeners.js';
import * as promptOpeners from '../templates/promptOpeners.js';
import { GENERIC_TWISTS, TWISTS } from '../templates/twists.js';

/** A shorter literal could appear in a player's sentence by chance. */
const MIN_SIGNATURE_LENGTH = 16;

const SENTENCE_TEMPLATES = [
  TWISTS,
  GENERIC_TWISTS,
  ...Object.values(continuations),
  ...Object.values(promptOpeners),
  PHOTO_OPENERS,
  CAPTIONED_PHOTO_OPENERS,
  NEWS_OPENERS,
  GENERIC_NEWS_OPENERS,
  NEWS_REALMS,
].flat();

const getLiteralsByTemplate = createLazyLoader(
  () =>
    new Map(
      SENTENCE_TEMPLATES.map((template) => [
        template,
        getLiteralParts(template).sort((first, second) => second.length - first.length),
      ]),
    ),
);

function findTemplates(sentence: string): string[] {
  const templates: string[] = [];
  for (const [template, literals] of getLiteralsByTemplate()) {
    if (literals.every((literal) => sentence.includes(literal))) templates.push(template);
  }
  return templates;
}

/** Returns the templates that `sentences` already use. */
export function findUsedTemplates(sentences: readonly string[]): Set<string> {
  return new Set(sentences.flatMap(findTemplates));
}

/** Returns the lower-case words that the narrator supplied, or `undefined` for a player's line. */
export function findNarratorWording(sentence: string): Set<string> | undefined {
  const wording = findTemplates(sentence).join(' ');
  if (getLiteralParts(wording).join('').length < MIN_SIGNATURE_LENGTH) return undefined;
  const fillers = Object.entries(FILLERS)
    .flatMap(([name, values]) => (wording.includes(`{${name}}`) ? values : []))
    .filter((value) => sentence.toLowerCase().includes(value.toLowerCase()));
  const text = [wording.replace(/\{\w+\}/g, ''), ...fillers].join(' ');
  return new Set(text.toLowerCase().match(/[\p{L}-]+/gu));
}
