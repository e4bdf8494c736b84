import { createRequire } from 'node:module';
import type * as Obscenity from 'obscenity';
import { createLazyLoader } from '../../language/lazy.js';
import { memoizeByWord } from '../../language/memoize.js';
import {
  getCommonNounSenses,
  getHypernyms,
  isDictionaryWord,
  type NounCategory,
  type NounSense,
} from '../../language/wordNet.js';
import { AMBIGUOUS_SLURS, IDENTITY_TERMS, SLURS } from '../../moderation/groupTerms.js';
import { isCountableNoun } from './inflection.js';
import {
  CHARACTER_NOUNS,
  GRAVE_WORDS,
  IGNORED_NOUNS,
  LOCATION_NOUNS,
  OBJECT_NOUNS,
} from './lexicon.js';

export type NounKind = 'character' | 'object' | 'location' | 'concept';

const KINDS_BY_CATEGORY: Partial<Record<NounCategory, NounKind>> = {
  person: 'character',
  animal: 'character',
  artifact: 'object',
  food: 'object',
  plant: 'object',
  object: 'object',
  act: 'concept',
  event: 'concept',
  communication: 'concept',
  possession: 'concept',
  phenomenon: 'concept',
  substance: 'concept',
  group: 'concept',
};
/** WordNet files body parts under "animal" too. */
const CHARACTER_HYPERNYMS = new Set(['organism', 'imaginary being', 'spiritual being']);
const LOCATION_HYPERNYMS = new Set(['building', 'room', 'housing', 'place of business', 'area']);

const getProfanityMatcher = createLazyLoader(() => {
  const obscenity: typeof Obscenity = createRequire(import.meta.url)('obscenity');
  return new obscenity.RegExpMatcher(obscenity.englishDataset.build());
});

/** Returns `true` for a word that the narrator must not put into one of its own jokes. */
export const isSensitiveWord = memoizeByWord(
  (lemma): boolean =>
    [GRAVE_WORDS, IDENTITY_TERMS, SLURS, AMBIGUOUS_SLURS].some((terms) => terms.has(lemma)) ||
    getProfanityMatcher().hasMatch(lemma),
);

export function findLocationPreposition(lemma: string): string | undefined {
  return Object.entries(LOCATION_NOUNS).find(([, nouns]) => nouns.has(lemma))?.[0];
}

function hasHypernym(sense: NounSense, hypernymWords: ReadonlySet<string>): boolean {
  return getHypernyms(sense).some((hypernym) => hypernymWords.has(hypernym.words[0]!));
}

function classifyByDictionary(lemma: string): NounKind | undefined {
  const senses = getCommonNounSenses(lemma);
  // WordNet lists the fur or the hide before some animals, such as the raccoon.
  const isMaterialFirst = senses[0]?.category === 'substance' && senses[1]?.category === 'animal';
  const sense = senses[isMaterialFirst ? 1 : 0];
  if (sense === undefined) return undefined;
  const kind = KINDS_BY_CATEGORY[sense.category];
  if (kind === 'character' && !hasHypernym(sense, CHARACTER_HYPERNYMS)) return undefined;
  return kind === 'object' && hasHypernym(sense, LOCATION_HYPERNYMS) ? 'location' : kind;
}

/** "The empty", "the scraping" and "the clothes" make poor singular nouns. */
function isDoubtfulNoun(lemma: string): boolean {
  if (lemma.length < 3 || /[^siu]s$/.test(lemma)) return true;
  return (lemma.endsWith('ing') || isDictionaryWord(lemma, 'adj')) && !isCountableNoun(lemma);
}

const classifySimpleNoun = memoizeByWord((lemma): NounKind | undefined => {
  if (CHARACTER_NOUNS.has(lemma)) return 'character';
  if (OBJECT_NOUNS.has(lemma)) return 'object';
  if (findLocationPreposition(lemma) !== undefined) return 'location';
  if (IGNORED_NOUNS.has(lemma) || isDoubtfulNoun(lemma)) return undefined;
  return classifyByDictionary(lemma);
});

/**
 * Returns `undefined` for a noun that the narrator does not use. A dictionary compound of
 * `modifier` and `lemma`, such as "news anchor", decides the kind.
 */
export function classifyNoun(lemma: string, modifier?: string): NounKind | undefined {
  if (isSensitiveWord(lemma)) return undefined;
  const compoundKind =
    modifier === undefined ? undefined : classifyByDictionary(`${modifier} ${lemma}`.toLowerCase());
  return compoundKind && compoundKind !== 'concept' ? compoundKind : classifySimpleNoun(lemma);
}
