import { createWordSet } from '../language/wordSet.js';
import { containsPhrase, isListedNoun } from './words.js';

/** A listed noun also matches with a plural "s". */
export interface MinorRuleTerms {
  minorTerms: ReadonlySet<string>;
  sexualTerms: ReadonlySet<string>;
  /** Swear words, which count as sexual only when they take an object. */
  expletiveVerbs: ReadonlySet<string>;
  sexualPhrases: readonly string[];
  /** Two-word phrases in which a sexual term has no sexual sense. */
  harmlessPhrases: readonly string[];
}

const MINOR_AGE =
  '(?<!(?:twen|thir|for|fif|six|seven|eigh|nine)ty )(?:1[0-7]|[1-9]|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|' +
  'thirteen|fourteen|fifteen|sixteen|seventeen)';
const AGE_PATTERN = new RegExp(
  `\\b(?:${MINOR_AGE} ?(?:(?:years?|yrs?|months?) (?:olds?|of age)|yo|y o)|` +
    `(?:aged?|(?:he|she|i) (?:is|was|am)(?: only| just)?) ${MINOR_AGE}(?= [.,]| and| but|$)|` +
    `aged? ${MINOR_AGE}|under (?:18|eighteen|age)|(?:middle|high|primary|elementary) school)\\b`,
);
const OBJECT_MARKERS = createWordSet('a an the his her him them my your their our by little young');
const EXCLAMATION_CONTEXTS = createWordSet('the holy oh');
/** After one of these, a swear word before a noun is an adjective: "those damned kids". */
const ADJECTIVE_CONTEXTS = createWordSet(
  'a the these those that this my your his her their our . ,',
);

function isSexualWord(words: string[], index: number, terms: MinorRuleTerms): boolean {
  const [previous = '.', word = '', next = '.'] = [
    words[index - 1],
    words[index],
    words[index + 1],
  ];
  if (terms.expletiveVerbs.has(word)) {
    const hasObject = OBJECT_MARKERS.has(next) || isListedNoun(next, terms.minorTerms);
    const isExpletive =
      EXCLAMATION_CONTEXTS.has(previous) ||
      (word.endsWith('ing') && !OBJECT_MARKERS.has(next) && ADJECTIVE_CONTEXTS.has(previous));
    return hasObject && !isExpletive;
  }
  return (
    isListedNoun(word, terms.sexualTerms) &&
    !terms.harmlessPhrases.includes(`${previous} ${word}`) &&
    !terms.harmlessPhrases.includes(`${word} ${next}`)
  );
}

/** Returns `true` if `words` hold both a sexual term and a minor term or an age under 18. */
export function violatesMinorRule(words: string[], terms: MinorRuleTerms): boolean {
  const hasSexualTerm =
    words.some((_, index) => isSexualWord(words, index, terms)) ||
    containsPhrase(words, terms.sexualPhrases);
  return (
    hasSexualTerm &&
    (words.some((word) => isListedNoun(word, terms.minorTerms)) ||
      AGE_PATTERN.test(words.join(' ')))
  );
}
