import { FUNCTION_WORDS, getValence } from '../language/plainWords.js';
import { getCommonNounSenses, type NounCategory } from '../language/wordNet.js';
import { createWordSet } from '../language/wordSet.js';
import {
  AMBIGUOUS_SLURS,
  CAST_PLURALS,
  COLLECTIVE_TERMS,
  COMPOUND_TERMS,
  GENDER_PLURALS,
  GENDER_SINGULARS,
  GROUP_ADJECTIVES,
  IDENTITY_TERMS,
  NATIONALITY_ADJECTIVES,
  NATIONALITY_TERMS,
  PERSON_PLURALS,
  PERSON_SINGULARS,
  SLURS,
} from './groupTerms.js';
import { isListedNoun, isListedPlural, replacePhrases } from './words.js';

/** The classifier sees these in place of group terms, so it treats every group alike. */
export const GROUP_TOKEN = '<group>';
const MEMBER_TOKEN = '<member>';
/** A group term that describes a thing: "Asian markets". */
const ATTRIBUTE_TOKEN = '<attribute>';
export const SLUR_TOKEN = '<slur>';

const SPECIFIC_DETERMINERS = createWordSet(`
  the his her my their its two three four five six seven ten several both some old young little
`);
const GENERIC_DETERMINERS = createWordSet('a any every no another single next one you');
const NOUN_PHRASE_WORD_COUNT = 3;
/** An adjective between these two sets stands for its group: "the Irish are". */
const COLLECTIVE_CONTEXTS = createWordSet('the all .');
const PREDICATE_STARTS = createWordSet('are were have should must will can do need deserve . , ?');
/** "Men are coming" reports some men, and does not generalise. */
const LOCATION_PREDICATES = createWordSet('coming approaching waiting here outside inside at on');
const INSULTS = createWordSet(
  'scum trash filth vermin bastard bastards bitch bitches cunt cunts fucker fuckers savages',
);

const BEING_CATEGORIES = new Set<NounCategory>(['person', 'animal']);

function isNationality(word: string): boolean {
  return isListedNoun(word, NATIONALITY_TERMS) || NATIONALITY_ADJECTIVES.has(word);
}

function isGroupModifier(word: string): boolean {
  return [IDENTITY_TERMS, NATIONALITY_TERMS, NATIONALITY_ADJECTIVES, GROUP_ADJECTIVES].some(
    (terms) => terms.has(word),
  );
}

/** Tells "every stupid woman" and "you are a woman" from "the old woman". */
function isGenericReference(precedingWords: string[]): boolean {
  const determiner = precedingWords.findLast(
    (word) => GENERIC_DETERMINERS.has(word) || SPECIFIC_DETERMINERS.has(word),
  );
  return determiner !== undefined && GENERIC_DETERMINERS.has(determiner);
}

/** Returns `true` for a noun that in no sense is a person, an animal or an insult. */
function isThingNoun(word: string): boolean {
  if (FUNCTION_WORDS.has(word) || getValence(word) < 0) return false;
  const senses = [word.replace(/s$/, ''), word].flatMap(getCommonNounSenses);
  return senses.length > 0 && !senses.some(({ category }) => BEING_CATEGORIES.has(category));
}

function findMentionToken(words: string[], index: number): string | undefined {
  const [previous = '.', word = '', next = '.'] = [
    words[index - 1],
    words[index],
    words[index + 1],
  ];
  if (isListedNoun(word, SLURS) || isListedNoun(word, AMBIGUOUS_SLURS)) return SLUR_TOKEN;
  if (isGroupModifier(word)) {
    if (PERSON_PLURALS.has(next)) return GROUP_TOKEN;
    if (PERSON_SINGULARS.has(next)) return MEMBER_TOKEN;
    if (COLLECTIVE_CONTEXTS.has(previous) && PREDICATE_STARTS.has(next)) return GROUP_TOKEN;
  }
  if (CAST_PLURALS.has(word)) {
    const isSighting = LOCATION_PREDICATES.has(words[index + 2] ?? '');
    const isGeneralization =
      ['all', 'hate'].includes(previous) ||
      (previous === '.' && (next === 'should' || (next === 'are' && !isSighting)));
    return isGeneralization ? GROUP_TOKEN : undefined;
  }
  const isPlural = isListedPlural(word, IDENTITY_TERMS) || isListedPlural(word, NATIONALITY_TERMS);
  if (isPlural || COLLECTIVE_TERMS.has(word)) return GROUP_TOKEN;
  if (IDENTITY_TERMS.has(word)) return isThingNoun(next) ? ATTRIBUTE_TOKEN : MEMBER_TOKEN;

  const precedingWords = words.slice(Math.max(index - NOUN_PHRASE_WORD_COUNT, 0), index);
  if (GENDER_SINGULARS.has(word))
    return isGenericReference(precedingWords) ? MEMBER_TOKEN : undefined;
  const isSpecific = precedingWords.slice(-2).some((word) => SPECIFIC_DETERMINERS.has(word));
  return GENDER_PLURALS.has(word) && (!isSpecific || precedingWords.includes('all'))
    ? GROUP_TOKEN
    : undefined;
}

export function isMentionToken(token: string): boolean {
  return token.startsWith('<');
}

/** Returns `true` if every group that `words` mention is a nation. */
export function mentionsOnlyNations(words: string[]): boolean {
  return !maskGroupMentions(words.filter((word) => !isNationality(word))).some(isMentionToken);
}

/** Replaces each mention of a protected group, a member of one, or a slur with its token. */
export function maskGroupMentions(originalWords: string[]): string[] {
  const words = replacePhrases(originalWords, COMPOUND_TERMS);
  const tokens: string[] = [];
  for (let index = 0; index < words.length; index++) {
    const [word = '', next = '.'] = [words[index], words[index + 1]];
    const token = findMentionToken(words, index);
    if (token !== undefined && tokens.at(-1) === MEMBER_TOKEN) tokens.pop();
    tokens.push(token ?? word);
    const isPersonNoun = PERSON_PLURALS.has(next) || PERSON_SINGULARS.has(next);
    if (token !== undefined && isPersonNoun && !INSULTS.has(next)) index += 1;
  }
  return tokens;
}
