import { describe, expect, it } from 'vitest';
import { parseSentence } from '../../src/text/sentence.js';

const FAMILY_EMOJI = '👩‍👩‍👧';
const joinWords = (wordCount: number, separator = ' ') =>
  Array(wordCount).fill('word').join(separator);

describe('parseSentence', () => {
  it.each(['\t', '\n', '\u00A0', '\r\n'])('counts 30 words separated by %j', (separator) => {
    expect(parseSentence(joinWords(30, separator))).toMatchObject({
      text: joinWords(30),
      wordCount: 30,
      violation: null,
    });
  });

  it('rejects 31 words', () => {
    expect(parseSentence(joinWords(31)).violation).toBe('tooManyWords');
  });

  it('rejects 301 code points', () => {
    expect(parseSentence('a'.repeat(301)).violation).toBe('tooManyCharacters');
  });

  it.each(['', '   ', '\u200B', '\u3164', '...'])('rejects %j as empty', (input) => {
    expect(parseSentence(input).violation).toBe('empty');
  });

  it('keeps joiners in 300 code points of emoji', () => {
    const input = FAMILY_EMOJI.repeat(60);

    expect(parseSentence(input)).toMatchObject({ text: input, violation: null });
  });

  it('removes control and bidirectional override characters', () => {
    expect(parseSentence('one\u0000 \u202E two').text).toBe('one two');
  });

  it('composes combining marks', () => {
    expect(parseSentence('cafe\u0301').text).toBe('caf\u00E9');
  });

  it.each(['灯塔看守人睡着了。', 'نام الحارس', '🇫🇷', '42'])('accepts %s', (input) => {
    expect(parseSentence(input).violation).toBeNull();
  });
});
