import anyAscii from 'any-ascii';
import { repairSpelling } from './spelling.js';

export const QUOTE_TOKEN = '"';

/** Letters that look Latin, which transliteration would map by sound instead. */
const HOMOGLYPHS = new Map(
  [...'авекмнорстухіјѕαικνορτυχ'].map((letter, index) => [
    letter,
    'abekmhopctyxijsaikvoptux'[index]!,
  ]),
);
/** Emoji, and letters of other scripts: transliterated, they could spell English words by chance. */
const UNREAD_CHARACTER_PATTERN = /\p{Emoji_Presentation}|(?![\p{sc=Latin}\p{sc=Common}])\p{L}/gu;
/** Three or more single characters with one separator between each: "h a t e", "h.a.t.e". */
const SPACED_LETTERS_PATTERN = /(?<![\w'])[a-z\d]([ .*_-])(?:[a-z\d]\1)+[a-z\d](?![\w'])/g;
/** A word, which may hold digits and symbols as stand-ins for letters, or a punctuation mark. */
const TOKEN_PATTERN = /[a-z\d$@]+(?:[!*|]+[a-z\d$@]+)*|[.!?;:]+|[,"]/g;
const CONTRACTIONS: [RegExp, string][] = [
  [/\b(?:can'?t|cannot)\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(do|does|did|is|are|was|were|has|have|had|would|should|could|must|ai)n'?t\b/g, '$1 not'],
  [/\bi'?m\b/g, 'i am'],
  [/\b(it|that|he|she|there|what|who)'s\b/g, '$1 is'],
  [/'re\b/g, ' are'],
  [/'ll\b/g, ' will'],
  [/'ve\b/g, ' have'],
  [/'d\b/g, ' would'],
  [/'s\b/g, ''],
  [/(?<!\w)'|(?<![\ws])'|'(?=$|[.,!?])/g, QUOTE_TOKEN],
];

function applyReplacements(text: string, replacements: readonly [RegExp, string][]): string {
  return replacements.reduce((result, [pattern, value]) => result.replace(pattern, value), text);
}

function convertToAscii(text: string): string {
  if (!/\P{ASCII}/u.test(text)) return text.toLowerCase();
  const visibleText = text.replace(/\p{Default_Ignorable_Code_Point}/gu, '').toLowerCase();
  const latinText = visibleText.replace(
    /\P{ASCII}/gu,
    (letter) => HOMOGLYPHS.get(letter) ?? letter,
  );
  return anyAscii(latinText.replace(UNREAD_CHARACTER_PATTERN, ' ')).toLowerCase();
}

/**
 * Returns the lower-case words of `text` with obfuscated spelling repaired, and its punctuation as
 * the tokens `.`, `?`, `,` and `"`.
 */
export function extractWords(text: string): string[] {
  const joinedText = convertToAscii(text).replace(SPACED_LETTERS_PATTERN, (letters, separator) =>
    letters.replaceAll(separator, ''),
  );
  const expandedText = applyReplacements(joinedText, CONTRACTIONS);
  const words: string[] = [];
  for (const token of expandedText.match(TOKEN_PATTERN) ?? []) {
    if (/^[.!?;:]/.test(token)) words.push(token.includes('?') ? '?' : '.');
    else if (token.length === 1) words.push(token);
    else words.push(...repairSpelling(token));
  }
  return words;
}

export function replacePhrases(
  words: string[],
  replacements: readonly [RegExp, string][],
): string[] {
  const text = words.join(' ');
  const replacedText = applyReplacements(text, replacements);
  return replacedText === text ? words : replacedText.split(' ');
}

export function containsPhrase(words: string[], phrases: readonly string[]): boolean {
  const text = ` ${words.join(' ')} `;
  return phrases.some(
    (phrase) =>
      text.includes(phrase) && (text.includes(` ${phrase} `) || text.includes(` ${phrase}s `)),
  );
}

export function isListedPlural(word: string, singulars: ReadonlySet<string>): boolean {
  return word.endsWith('s') && singulars.has(word.slice(0, -1));
}

export function isListedNoun(word: string, singulars: ReadonlySet<string>): boolean {
  return singulars.has(word) || isListedPlural(word, singulars);
}
