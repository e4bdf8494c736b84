import { createRequire } from 'node:module';
import anyAscii from 'any-ascii';
import { toCardinal, toOrdinal } from 'n2words/en-US';
import { ABBREVIATIONS, CURRENCY_NAMES, SYMBOL_NAMES } from './wordLists.js';

const MAX_CARDINAL_DIGIT_COUNT = 12;
const MAX_EMOJI_NAME_WORD_COUNT = 3;

const require = createRequire(import.meta.url);
const emojiData = require('unicode-emoji-json') as Record<string, { name: string }>;
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

function replaceEmoji(text: string): string {
  const graphemes = Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
  return graphemes
    .map((grapheme, index) => {
      const baseEmoji = grapheme.replace(/\p{Emoji_Modifier}/gu, '');
      const emoji = emojiData[baseEmoji] ?? emojiData[`${baseEmoji}\uFE0F`];
      if (!emoji) return grapheme;
      if (grapheme === graphemes[index - 1]) return ' ';
      const name = emoji.name.replace(/^face with | with .*|^flag /, '');
      return ` ${name.split(' ').slice(0, MAX_EMOJI_NAME_WORD_COUNT).join(' ')} `;
    })
    .join('');
}

/** Arabic and Hebrew omit short vowels, so "a" is inserted between transliterated letters. */
function transliterateText(text: string): string {
  return anyAscii(
    text
      .replace(/[\p{Script=Han}]/gu, ' $& ')
      .replace(/[\p{Script=Arabic}\p{Script=Hebrew}]+/gu, (letters) =>
        anyAscii(letters)
          .toLowerCase()
          .replace(/[`']/g, '')
          .replace(/[^aeiou\d\W](?![aeiouh])(?=[a-z])|^[a-z]$/g, '$&a'),
      ),
  );
}

function spellDigits(digits: string): string {
  return Array.from(digits, (digit) => toCardinal(digit)).join(' ');
}

function spellInteger(digits: string): string {
  if (digits.length > MAX_CARDINAL_DIGIT_COUNT || /^0\d/.test(digits)) return spellDigits(digits);
  return toCardinal(digits);
}

/** Reads the minutes of a time or the last two digits of a year. */
function spellDigitPair(digits: string, zeroName: string): string {
  if (digits === '00') return zeroName;
  return `${digits.startsWith('0') ? 'oh ' : ''}${toCardinal(Number(digits))}`;
}

function replaceNumbers(text: string): string {
  return text
    .replace(
      /\b(1[1-9]|20(?!0))(\d\d)\b/g,
      (_, century: string, year: string) => `${century} ${spellDigitPair(year, 'hundred')}`,
    )
    .replace(/(?<=\d),(?=\d{3})/g, '')
    .replace(/(?<=\d):(\d\d)/g, (_, minutes: string) => ` ${spellDigitPair(minutes, '')} `)
    .replace(/(?<=\d\W*|\s)([ap])\.?m\b/gi, ' $1.m ')
    .replace(/\b([1-9]\d{0,8})(?:st|nd|rd|th)\b/gi, (_, digits: string) => toOrdinal(digits))
    .replace(/(?<=\d)\.(\d+)/g, (_, digits: string) => ` point ${spellDigits(digits)} `)
    .replace(/\d+/g, (digits) => ` ${spellInteger(digits)} `);
}

function replaceSymbols(text: string): string {
  return text
    .replace(
      /([$£€])(\d+(?:[,.]\d+)*)/g,
      (_, symbol: string, amount: string) =>
        `${amount} ${CURRENCY_NAMES[symbol]}${amount === '1' ? '' : 's'} `,
    )
    .replace(/[&%+=@°]/g, (symbol) => ` ${SYMBOL_NAMES[symbol]} `);
}

/**
 * Returns the ASCII words that a reader would say for one whitespace-free `token`, in their
 * original case. A letter that is read by name is returned with a trailing full stop.
 */
export function convertToSpokenWords(token: string): string[] {
  const plainText = token.replace(/<\/?[a-z]+\/?>|&[a-z]+;|^https?:\/\//gi, ' ');
  const asciiText = replaceNumbers(transliterateText(replaceSymbols(replaceEmoji(plainText))));
  const words = asciiText
    .replace(/\b[a-z](?:\.[a-z]\b)+/gi, (initials) => `${initials.replaceAll('.', '_ ')}_`)
    .match(/[a-z]+(?:'[a-z]+)*(?:(?<=\b[a-z])_)?/gi);
  return (words ?? []).flatMap(
    (word) => ABBREVIATIONS.get(word.toLowerCase())?.split(' ') ?? word.replace('_', '.'),
  );
}
