import { createRequire } from 'node:module';
import type * as Obscenity from 'obscenity';
import { createLazyLoader } from '../../language/lazy.js';
import {
  getHypernyms,
  getNounSenses,
  type NounCategory,
  type NounSense,
} from '../../language/wordNet.js';
import { AMBIGUOUS_SLURS, IDENTITY_TERMS, SLURS } from '../../moderation/groupTerms.js';
import { CHARACTER_NOUNS, IGNORED_NOUNS, LOCATION_NOUNS, OBJECT_NOUNS } from './lexicon.js';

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
const LOCATION_HYPERNYMS = new Set(['building', 'room', 'housing', 'place of business']);

const getProfanityMatcher = createLazyLoader(() => {
  const obscenity: typeof Obscenity = createRequire(import.meta.url)('obscenity');
  return new obscenity.RegExpMatcher(obscenity.englishDataset.build());
});

/** Returns `true` for a word that the narrator must not put into one of its own jokes. */
export function isSensitiveWord(lemma: string): boolean {
  return (
    [IDENTITY_TERMS, SLURS, AMBIGUOUS_SLURS].some((terms) => terms.has(lemma)) ||
    getProfanityMatcher().hasMatch(lemma)
  );
}

export function findLocationPreposition(lemma: string): string | undefined {
  return Object.entries(LOCATION_NOUNS).find(([, nouns]) => nouns.has(lemma))?.[0];
}

function classifySense(sense: NounSense): NounKind | undefined {
  const isLocation =
    sense.category === 'artifact' &&
    getHypernyms(sense).some((hypernym) => LOCATION_HYPERNYMS.has(hypernym.words[0]!));
  return isLocation ? 'location' : KINDS_BY_CATEGORY[sense.category];
}

/** Returns `undefined` for a noun that the narrator does not use. */
export function classifyNoun(lemma: string): NounKind | undefined {
  if (CHARACTER_NOUNS.has(lemma)) return 'character';
  if (OBJECT_NOUNS.has(lemma)) return 'object';
  if (findLocationPreposition(lemma) !== undefined) return 'location';
  if (lemma.length < 3 || IGNORED_NOUNS.has(lemma) || isSensitiveWord(lemma)) return undefined;
  const commonSense = getNounSenses(lemma).find((sense) => sense.words.includes(lemma));
  return commonSense && classifySense(commonSense);
}
