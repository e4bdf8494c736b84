import { createWordSet } from '../names/wordSet.js';
import {
  AMBIGUOUS_SLURS,
  COLLECTIVE_TERMS,
  GENDER_PLURALS,
  GENDER_SINGULARS,
  GROUP_ADJECTIVES,
  IDENTITY_TERMS,
  NATIONALITY_TERMS,
  PERSON_PLURALS,
  PERSON_SINGULARS,
  SLURS,
} from './groupTerms.js';
import { isListedNoun, isListedPlural } from './words.js';

/** The classifier sees these in place of group terms, so it treats every group alike. */
const GROUP_TOKEN = '<group>';
const MEMBER_TOKEN = '<member>';
const SLUR_TOKEN = '<slur>';

const SPECIFIC_DETERMINERS = createWordSet(`
  the his her my their its two three four five six seven ten several both some old young little
`);
const GENERIC_DETERMINERS = createWordSet('a any every no another single next one you fucking');
const PREDICATE_STARTS = createWordSet('are were have should must will can do need deserve . , ?');
const INSULTS = createWordSet(
  'scum trash filth vermin bastard bastards bitch bitches cunt cunts fucker fuckers savages',
);

function isGroupModifier(word: string): boolean {
  return IDENTITY_TERMS.has(word) || NATIONALITY_TERMS.has(word) || GROUP_ADJECTIVES.has(word);
}

function findMentionToken(previous: string, word: string, next: string): string | undefined {
  if (isListedNoun(word, SLURS) || isListedNoun(word, AMBIGUOUS_SLURS)) return SLUR_TOKEN;
  if (isGroupModifier(word) && PERSON_PLURALS.has(next)) return GROUP_TOKEN;
  if (isGroupModifier(word) && PERSON_SINGULARS.has(next)) return MEMBER_TOKEN;
  const isPlural = isListedPlural(word, IDENTITY_TERMS) || isListedPlural(word, NATIONALITY_TERMS);
  if (isPlural || COLLECTIVE_TERMS.has(word)) return GROUP_TOKEN;
  if (GENDER_PLURALS.has(word) && !SPECIFIC_DETERMINERS.has(previous)) return GROUP_TOKEN;
  if (previous === 'the' && isGroupModifier(word) && PREDICATE_STARTS.has(next)) return GROUP_TOKEN;
  if (GENDER_SINGULARS.has(word) && GENERIC_DETERMINERS.has(previous)) return MEMBER_TOKEN;
  return IDENTITY_TERMS.has(word) ? MEMBER_TOKEN : undefined;
}

export function isMentionToken(token: string): boolean {
  return token.startsWith('<');
}

/** Replaces each mention of a protected group, a member of one, or a slur with its token. */
export function maskGroupMentions(words: string[]): string[] {
  const tokens: string[] = [];
  for (let index = 0; index < words.length; index++) {
    const [word = '', next = '.'] = [words[index], words[index + 1]];
    const token = findMentionToken(words[index - 1] ?? '.', word, next);
    if (token !== undefined && tokens.at(-1) === MEMBER_TOKEN) tokens.pop();
    tokens.push(token ?? word);
    const isPersonNoun = PERSON_PLURALS.has(next) || PERSON_SINGULARS.has(next);
    if (token !== undefined && isPersonNoun && !INSULTS.has(next)) index += 1;
  }
  return tokens;
}
