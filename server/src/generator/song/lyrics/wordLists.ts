import { createWordSet } from '../../language/wordSet.js';

/** Words that belong to the phrase after them, so a line should not end on one. */
export const PROCLITICS = createWordSet(`
  a an the my your his its our their every and but or nor if as than of to in on at by for from
  with into onto i i'm i've i'd i'll we they he she is was were are am be been had has have very
  whose which who because mister missus doctor will would could should can not no
`);

/** Words that open a clause, so a line starts well on one. */
export const CLAUSE_OPENERS = createWordSet(`
  and but or so because when while until although though if that which who where before after as
  since unless then like what how why than
`);

export const PREPOSITIONS = createWordSet(`
  in on at by for from with into onto to under over behind through without about across inside
  around against between toward towards
`);

/** Monosyllables that are unstressed in connected speech. */
export const UNSTRESSED_WORDS = createWordSet(`
  a an the my your his her its our their and but or nor if as than that of to in on at by for from
  with i i'm i've i'd i'll we you they he she it it's me him us them is was were are am be been had
  has have do does did will would could should can so
`);

/** Words that mark a sentence as a turning point when they open it. */
export const TURNING_POINT_OPENERS = createWordSet(`
  but then suddenly however yet until except instead unfortunately meanwhile
`);

export const ABBREVIATIONS: ReadonlyMap<string, string> = new Map([
  ['mr', 'mister'],
  ['mrs', 'missus'],
  ['ms', 'miz'],
  ['dr', 'doctor'],
  ['prof', 'professor'],
  ['st', 'saint'],
  ['mt', 'mount'],
  ['jr', 'junior'],
  ['sr', 'senior'],
  ['capt', 'captain'],
  ['sgt', 'sergeant'],
  ['vs', 'versus'],
  ['etc', 'et cetera'],
  ['ok', 'okay'],
  ['km', 'kilometers'],
  ['kg', 'kilograms'],
  ['lbs', 'pounds'],
  ['ft', 'feet'],
  ['pls', 'please'],
]);

export const SYMBOL_NAMES: Readonly<Record<string, string>> = {
  '&': 'and',
  '%': 'percent',
  '+': 'plus',
  '=': 'equals',
  '@': 'at',
  '°': 'degrees',
};

export const CURRENCY_NAMES: Readonly<Record<string, string>> = {
  $: 'dollar',
  '£': 'pound',
  '€': 'euro',
};
