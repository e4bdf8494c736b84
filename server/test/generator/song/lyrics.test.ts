import { describe, expect, test } from 'vitest';
import { breakIntoLines } from '../../../src/generator/song/lyrics/lineBreaking.js';
import { writeLyrics } from '../../../src/generator/song/lyrics/lyrics.js';
import { joinWords, parseWords } from '../../../src/generator/song/lyrics/words.js';
import { createSongInput, SENTENCES } from './songInput.js';

function getSpokenText(text: string) {
  return parseWords(text)
    .map(({ spokenText }) => spokenText)
    .join(' ');
}

describe('parseWords', () => {
  test.each([
    ['3,000 cats', 'three thousand cats'],
    ['in 1984', 'in nineteen eighty four'],
    ['the 21st time', 'the twenty first time'],
    ['$5 or 2.5%', 'five dollars or two point five percent'],
    ['at 7:05pm', 'at seven oh five p. m.'],
    ['I am Dr. Who', 'i am doctor who'],
    ['the U.S.A.', 'the u. s. a.'],
    ['café Zoë cafe\u0301', 'cafe zoe cafe'],
    ['don’t', "don't"],
    ['a 🐧🐧🐧 👍🏽', 'a penguin thumbs up'],
    ['<b>bold</b> *move*', 'bold move'],
    ['你好', 'ni hao'],
    ['مرحبا', 'marhab'],
    ['?! ***', 'la la la'],
  ])('sings "%s" as "%s"', (text, expectedSpokenText) => {
    expect(getSpokenText(text)).toBe(expectedSpokenText);
  });

  test.each([
    '— “Wait,” said Zoë — twice…',
    '从前有一只猫，它住在月亮上。',
    'كان هناك قط صغير',
    '<script>alert(1)</script> 🐧',
    'wait—what',
    '?! ***',
  ])('keeps the spelling of "%s" for display', (text) => {
    expect(joinWords(parseWords(text))).toBe(text);
  });
});

describe('breakIntoLines', () => {
  test('breaks at a phrase boundary', () => {
    const lines = breakIntoLines(parseWords(SENTENCES[2]!));

    expect(lines.map(joinWords)).toEqual([
      'Every night it played a waltz,',
      'and every night the crabs would dance.',
    ]);
  });

  test('moves a break to make the line endings rhyme', () => {
    const getFirstLine = (lastWord: string) =>
      joinWords(
        breakIntoLines(
          parseWords(`We sat and watched the moon all night, alone, and then we saw a ${lastWord}`),
        )[0]!,
      );

    expect(getFirstLine('light')).toBe('We sat and watched the moon all night,');
    expect(getFirstLine('stone')).toBe('We sat and watched the moon all night, alone,');
  });
});

describe('writeLyrics', () => {
  const longStory = Array.from(
    { length: 50 },
    (_, index) => `Then sailor number ${index} climbed the mast.`,
  );

  test('sings the verses in story order', () => {
    const { verses } = writeLyrics(createSongInput());

    expect(joinWords(verses.flat(2))).toBe(SENTENCES.toSpliced(4, 1).join(' '));
  });

  test('includes every awarded sentence of a long story in the verses', () => {
    const awardedIndexes = [41, 7, 23];

    const { verses } = writeLyrics(createSongInput({ sentences: longStory, awardedIndexes }));

    for (const index of awardedIndexes) {
      expect(joinWords(verses.flat(2))).toContain(longStory[index]);
    }
  });

  test('builds the chorus on the title and the gold sentence', () => {
    const { hook, goldLines } = writeLyrics(createSongInput());

    expect(joinWords(hook)).toBe('The Piano on the Beach');
    expect(joinWords(goldLines.flat())).toBe(SENTENCES[2]);
  });

  test('builds the bridge on the twist', () => {
    const { bridge } = writeLyrics(createSongInput({ twistIndexes: [3] }));

    expect(joinWords(bridge.flat())).toBe(SENTENCES[3]);
  });

  test('takes a turning point for the bridge if the story has no twist and no awards', () => {
    const { bridge } = writeLyrics(createSongInput({ awardedIndexes: [], twistIndexes: [] }));

    expect(joinWords(bridge.flat())).toContain(SENTENCES[4]);
  });
});
