import { createRequire } from 'node:module';
import type compromise from 'compromise';
import addIndefiniteArticle from 'indefinite';
import { createLazyLoader } from '../../language/lazy.js';
import { memoizeByWord } from '../../language/memoize.js';
import { getWordRank } from '../../language/wordVectors.js';

interface VerbForms {
  PastTense: string;
  Gerund: string;
}

/** A noun is taken as countable if its plural is at most this many times lower in rank. */
const MAX_PLURAL_RANK_RATIO = 6;

const getCompromise = createLazyLoader((): typeof compromise =>
  createRequire(import.meta.url)('compromise'),
);

/** compromise misses some doubled consonants ("siped"), so the vocabulary checks its result. */
function selectAttestedForm(form: string | undefined, lemma: string, suffix: string): string {
  const candidates = [form ?? lemma + suffix, lemma + lemma.slice(-1) + suffix, lemma + suffix];
  return candidates.find((word) => getWordRank(word) !== undefined) ?? candidates[0]!;
}

export const conjugateVerb = memoizeByWord((lemma): VerbForms => {
  const document = getCompromise()(lemma);
  document.tag('Infinitive');
  const [conjugation] = document.verbs().conjugate() as Partial<VerbForms>[];
  return {
    PastTense: selectAttestedForm(conjugation?.PastTense, lemma, 'ed'),
    Gerund: selectAttestedForm(conjugation?.Gerund, lemma, 'ing'),
  };
});

export function isCountableNoun(lemma: string): boolean {
  const plurals = [`${lemma}s`, `${lemma}es`, lemma.replace(/y$/, 'ies').replace(/man$/, 'men')];
  const maxRank = MAX_PLURAL_RANK_RATIO * (getWordRank(lemma) ?? 0);
  return plurals.some((plural) => plural !== lemma && (getWordRank(plural) ?? Infinity) < maxRank);
}

export function addArticle(nounPhrase: string): string {
  return addIndefiniteArticle(nounPhrase);
}
