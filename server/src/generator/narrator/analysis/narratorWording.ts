/** Recognises the narrator's lines, since a story is passed in as text with no authors. */
import { createLazyLoader } from '../../language/lazy.js';

import { capitalizeText } from '../template.js';
import * as continuations from '../templates/continuations.js';
import { FILLERS } from '../templates/fillers.js';
import { GENERIC_NEWS_OPENERS, NEWS_OPENERS, NEWS_REALMS } from '../templates/newsOpeners.js';
import { CAPTIONED_PHOTO_OPENERS, PHOTO_OPENERS } from '../templates/photoOpeners.js';
import * as promptOpeners from '../templates/promptOpeners.js';
import { GENERIC_TWISTS, TWISTS } from '../templates/twists.js';
import { createTemplateMatcher } from './templateMatcher.js';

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

const getMatchers = createLazyLoader(() =>
  SENTENCE_TEMPLATES.map((template) => ({ template, match: createTemplateMatcher(template) })),
);

function findTemplates(sentence: string): string[] {
  return getMatchers()
    .filter(({ match }) => match(sentence) !== null)
    .map(({ template }) => template);
}

/** Returns the templates that `sentences` already use. */
export function findUsedTemplates(sentences: readonly string[]): Set<string> {
  return new Set(sentences.flatMap(findTemplates));
}

/** Returns the lower-case words that the narrator supplied, or `undefined` for a player's line. */
export function findNarratorWording(sentence: string): Set<string> | undefined {
  const wording = findTemplates(sentence).join(' ');
  if (wording === '') return undefined;
  const fillers = Object.entries(FILLERS)
    .flatMap(([name, values]) => (wording.includes(`{${name}}`) ? values : []))
    .filter((value) => sentence.toLowerCase().includes(value.toLowerCase()));
  const text = [wording.replace(/\{\w+\}/g, ''), ...fillers].join(' ');
  return new Set(text.toLowerCase().match(/[\p{L}-]+/gu));
}

/** Returns the part of an opener that came from the room's seed: a noun phrase or a quotation. */
export function findSeed(opener: string): { subject?: string; quote?: string } {
  const listMatches = (text: string): RegExpExecArray[] =>
    getMatchers().flatMap(({ match }) => {
      const result = match(text);
      return result === null ? [] : [result];
    });
  const lead = listMatches(opener).find(([text]) => text.endsWith(','))?.[0] ?? '';
  const matches = [opener.slice(lead.length).trimStart(), opener].flatMap(listMatches);
  const groups = matches.find((result) => result.groups !== undefined)?.groups;
  const premise = groups?.premise && capitalizeText(groups.premise);
  return { subject: groups?.subject, quote: premise ?? groups?.question ?? groups?.quote };
}
