/** Terms that a nickname cannot contain. This file lists offensive words to block them. */
import { createWordSet, splitPhrases } from '../generator/language/wordSet.js';
import { AMBIGUOUS_SLURS, HATE_PHRASES, SLURS } from '../generator/moderation/groupTerms.js';

/** A story may mention these, but nobody may go by them. */
const NAME_ONLY_TERMS = createWordSet(`
  hitler himmler goebbels nazi neonazi kkk klansman kuklux whitepower whitepride holocaust auschwitz
  pedo paedo pedophile paedophile molester rapist jailbait lolicon kys killyourself
`);

/** A name gives no context that could make an ambiguous slur harmless. */
export const OFFENSIVE_TERMS = [
  ...SLURS,
  ...AMBIGUOUS_SLURS,
  ...NAME_ONLY_TERMS,
  ...HATE_PHRASES.map((phrase) => phrase.replaceAll(' ', '')),
];

/** A neo-Nazi code, which has no letters to match. */
export const OFFENSIVE_NUMBER = /(?<!\d)14\D?88(?!\d)/;

/** Parts of real names and harmless words that a listed term would match. */
export const ALLOWED_TERMS = splitPhrases(`
  ana l | analis | annal | arsène | bích | cumming | dickinson | dickson | fuku | maine coon | mộng
  negrón | snigger | therapist
`);

/** These pose as the narrator or as staff. Brackets mark an optional letter, and I can pass for l. */
export const RESERVED_TERMS = ['nar[r][r]ator', 'balladry', 'baiiadry', 'moderator', 'admin'];

/** The labels of a deleted author and of the reader, which are ordinary words in a longer name. */
export const RESERVED_LABELS = ['stranger', 'astranger', 'thestranger', 'you'];
