import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SEED_TYPES, type PhotoDescription } from '../../../src/generator/generator.js';
import { createNarrator } from '../../../src/generator/narrator/narrator.js';
import { parseSentence } from '../../../src/text/sentence.js';
import { collectSamples, collectTexts } from './samples.js';

const narrator = createNarrator();

function collectPromptOpeners(seedText: string, sampleCount?: number) {
  return collectTexts(
    (randomSeed) => narrator.generateOpener({ seedType: 'prompt', seedText, randomSeed }),
    sampleCount,
  );
}

describe('an opener for a prompt', () => {
  it.each([
    ['A penguin applies for a bank loan.', /a penguin applies for a bank loan[,.]/i],
    ['A mime witnesses a crime.', /a mime witnesses a crime, /i],
    ['MY DOG ATE THE MOON', /[Mm]y dog ate the moon, /],
    ['what if cats ran the post office', /(?<!if )cats ran the post office, /i],
    ['Write a story about a dragon who hates gold', /(?<!story about) a dragon who hates gold/],
    ['why is the floor wet', /^“Why is the floor wet\?” /],
    ['The Last Pizza On Earth', / the last pizza on earth/],
    ['the day the internet died', /(?<!day )the internet died, /i],
    ['She opened the door and saw a...', /“She opened the door and saw a(\.{3}|…)”/],
    ['two friends open a bakery', /two friends open a bakery, /i],
    ['a trip to the moon goes wrong', /a trip to the moon goes wrong, /i],
    ['a dragon who hates gold opens a bank', /a dragon who hates gold opens a bank, /i],
    ['im stuck in a lift', /I'm stuck in a lift, /],
    ['stranded on an island', /you are stranded on an island, /i],
    ['a wizard loses his hat. chaos follows', /a wizard loses his hat\. Chaos follows\. /i],
    ['Accordion', / an accordion/],
    ['Cheese', /(?<! a) cheese/],
    ['Кот украл луну', /“Кот украл луну”/],
    ['🐧🐧', /“🐧🐧”/],
  ])('embeds the premise of "%s"', async (prompt, expectedPattern) => {
    for (const text of await collectPromptOpeners(prompt)) expect(text).toMatch(expectedPattern);
  });

  it('follows the tense of the premise', async () => {
    const texts = await collectPromptOpeners('A goat robbed the bank.');

    expect(texts.filter((text) => /\b(?:is|are|has)\b/.test(text))).toEqual([]);
  });

  it('keeps template and markup syntax literal', async () => {
    const prompt = '$& #name# {{name}} {stranger} [a|b] <b>hi</b>';

    for (const text of await collectPromptOpeners(prompt)) expect(text).toContain(prompt);
  });

  it('uses the prompt as the seed line', async () => {
    const seedText = 'A penguin applies for a bank loan.';

    const opener = await narrator.generateOpener({ seedType: 'prompt', seedText, randomSeed: 1 });

    expect(opener.seedLine).toBe(seedText);
  });

  it('opens a long prompt in varied ways', async () => {
    const prompt =
      'A retired astronaut opens a small bakery on the far side of the moon and discovers that every single customer is a former colleague.';

    const texts = await collectPromptOpeners(prompt, 50);

    expect(new Set(texts.map((text) => text.split(' ')[0])).size).toBeGreaterThan(10);
  });

  it('rarely repeats itself for one prompt', async () => {
    const texts = await collectPromptOpeners('A penguin applies for a bank loan.', 100);

    expect(new Set(texts).size).toBeGreaterThan(90);
  });
});

describe('an opener for a photo', () => {
  function collectPhotoOpeners(seedText: string, objects: PhotoDescription['objects']) {
    const photoDescription: PhotoDescription = { objects, colorName: 'orange', light: 'dim' };
    return collectSamples((randomSeed) =>
      narrator.generateOpener({ seedType: 'photo', seedText, photoDescription, randomSeed }),
    );
  }

  it('mentions the object, colour, light and caption', async () => {
    const openers = await collectPhotoOpeners('Beach day', [{ noun: 'umbrella', confidence: 0.9 }]);

    for (const { text } of openers) {
      expect(text).toContain('an umbrella');
      expect(text).toMatch(/dim orange|orange gloom|orange light faded/);
      expect(text).toContain('“Beach day”');
    }
  });

  it('hedges on an object of low confidence', async () => {
    const openers = await collectPhotoOpeners('', [{ noun: 'dog', confidence: 0.4 }]);

    for (const { text } of openers) expect(text).toMatch(/(?:have been|to be|very like) a dog/);
  });

  it('uses the caption as the seed line', async () => {
    const [opener] = await collectPhotoOpeners('Beach day', []);

    expect(opener?.seedLine).toBe('Beach day');
  });

  it('describes the photo in the seed line when there is no caption', async () => {
    const [opener] = await collectPhotoOpeners('', [{ noun: 'dog', confidence: 0.9 }]);

    expect(opener?.seedLine).toMatch(/a dog/i);
  });
});

describe('an opener for news', () => {
  async function collectNewsTexts(seedText: string) {
    const openers = await collectSamples((randomSeed) =>
      narrator.generateOpener({ seedType: 'news', seedText, randomSeed }),
    );
    return openers.flatMap(({ text, seedLine }) => [text, seedLine]);
  }

  it.each([
    'Senator Maria Baker sells the bridge to Tom Cook',
    'SENATOR MARIA BAKER SELLS THE BRIDGE TO TOM COOK',
    'senator maria baker sells the bridge to tom cook',
  ])('keeps no name of "%s"', async (headline) => {
    for (const text of await collectNewsTexts(headline)) {
      expect(text).not.toMatch(/\b(?:maria|baker|tom|cook|someone)\b/i);
    }
  });

  it('keeps the subject of the news', async () => {
    for (const text of await collectNewsTexts('A farmer has lost a giant pumpkin')) {
      expect(text).toContain('giant pumpkin');
    }
  });

  it('takes nothing from news of a fatal accident', async () => {
    for (const text of await collectNewsTexts('Five dead after bus crash on motorway')) {
      expect(text).not.toMatch(/\bbus\b|crash|motorway/);
    }
  });

  it('restores the article that a headline drops', async () => {
    for (const text of await collectNewsTexts('Okonkwo forgets umbrella again')) {
      expect(text).not.toMatch(/(?<!the )umbrella/i);
    }
  });

  it('takes nothing from news on a grave subject', async () => {
    for (const text of await collectNewsTexts('A teacher survived the massacre at the market')) {
      expect(text).not.toMatch(/teacher|massacre|market/);
    }
  });
});

it('writes a valid opener and a seed line for any seed text', async () => {
  const words = fc.constantFrom('the', 'goose', 'ate', 'Gary', '?', '.', '“', 'x'.repeat(40), '🐧');
  const seedTexts = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 280 }),
    fc.array(words, { maxLength: 60, size: 'max' }).map((items) => items.join(' ')),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...SEED_TYPES),
      seedTexts,
      fc.integer(),
      async (seedType, seedText, randomSeed) => {
        const { text, seedLine } = await narrator.generateOpener({
          seedType,
          seedText,
          randomSeed,
        });

        expect(parseSentence(text).violation).toBeNull();
        expect(seedLine).not.toBe('');
      },
    ),
    { numRuns: 300 },
  );
});
