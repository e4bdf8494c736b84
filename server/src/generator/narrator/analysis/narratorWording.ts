/** Recognises the narrator's lines, since a story is passed in as text with no authors. */
import { createLazyLoader } from '../../language/lazy.js';

import { capitalizeText } from '../template.js';
import * as continuations from '../templates/continuations.js';
import { FILLERS } from '../templates/fillers.js';
import { GENERIC_NEWS_OPENERS, NEWS_OPENERS, NEWS_REALMS } from '../templates/newsOpeners.js';
import { EVENT_LEADS, LEADS } from '../templates/openerLeads.js';
import { CAPTIONED_PHOTO_OPENERS, PHOTO_OPENERS } from '../templates/photoOpeners.js';
import * as promptOpeners from '../templates/promptOpeners.js';
import { GENERIC_TWISTS, TWISTS } from '../templates/twists.js';
import { createTemplateMatcher, type TemplateMatcher } from './templateMatcher.js';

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

/** Indexed by keyword, so that a sentence is compared with a few templates instead of all. */
const getMatchersByKeyword = createLazyLoader(() => {
  const matchersByKeyword = new Map<string, TemplateMatcher[]>();
  for (const matcher of SENTENCE_TEMPLATES.map(createTemplateMatcher)) {
    const matchers = matchersByKeyword.get(matcher.keyword) ?? [];
    matchersByKeyword.set(matcher.keyword, [...matchers, matcher]);
  }
  return matchersByKeyword;
});

/** A player may begin a sentence with the same words, so a lead alone identifies nothing. */
const getLeadMatchers = createLazyLoader(() =>
  [...LEADS, ...EVENT_LEADS].map(createTemplateMatcher),
);

function findLead(opener: string): { template: string; length: number } | undefined {
  for (const { template, match } of getLeadMatchers()) {
    const result = match(opener);
    if (result !== null) return { template, length: result[0].length };
  }
  return undefined;
}

function listMatches(text: string): { template: string; result: RegExpExecArray }[] {
  const matches = [];
  for (const keyword of new Set(['', ...text.split(' ')])) {
    for (const { template, match } of getMatchersByKeyword().get(keyword) ?? []) {
      const result = match(text);
      if (result !== null) matches.push({ template, result });
    }
  }
  return matches;
}

function findTemplates(sentence: string): string[] {
  return listMatches(sentence).map(({ template }) => template);
}

/** Returns the templates that `sentences` already use. */
export function findUsedTemplates(sentences: readonly string[]): Set<string> {
  return new Set(sentences.flatMap(findTemplates));
}

/** Returns the lower-case words that the narrator supplied, or `undefined` for a player's line. */
export function findNarratorWording(sentence: string): Set<string> | undefined {
  const templates = findTemplates(sentence);
  if (templates.length === 0) return undefined;
  const wording = [findLead(sentence)?.template ?? '', ...templates].join(' ');
  const fillers = Object.entries(FILLERS)
    .flatMap(([name, values]) => (wording.includes(`{${name}}`) ? values : []))
    .filter((value) => sentence.toLowerCase().includes(value.toLowerCase()));
  const text = [wording.replace(/\{\w+\}/g, ''), ...fillers].join(' ');
  return new Set(text.toLowerCase().match(/[\p{L}-]+/gu));
}

/** Returns the part of an opener that came from the room's seed: a noun phrase or a quotation. */
export function findSeed(opener: string): { subject?: string; quote?: string } {
  // Of two templates that match, the longer one leaves less of its wording in the seed.
  const groups = [opener.slice(findLead(opener)?.length).trimStart(), opener]
    .flatMap((text) =>
      listMatches(text).sort((first, second) => second.template.length - first.template.length),
    )
    .find(({ result }) => result.groups !== undefined)?.result.groups;
  const premise = groups?.premise && capitalizeText(groups.premise);
  return { subject: groups?.subject, quote: premise ?? groups?.question ?? groups?.quote };
}
