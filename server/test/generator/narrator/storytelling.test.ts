import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { AWARD_NAMES } from '../../../src/generator/generator.js';
import { findUsedTemplates } from '../../../src/generator/narrator/analysis/narratorWording.js';
import { createNarrator } from '../../../src/generator/narrator/narrator.js';
import { QUESTION_CONTINUATIONS } from '../../../src/generator/narrator/templates/continuations.js';
import { parseSentence } from '../../../src/text/sentence.js';
import { collectSamples, collectTexts } from './samples.js';

const narrator = createNarrator();
const STORY = [
  'A penguin applies for a loan.',
  'The banker eats a waffle.',
  'The penguin steals a motorcycle.',
];

describe('generateTwist', () => {
  it('names something from the story', async () => {
    const texts = await collectTexts((randomSeed) =>
      narrator.generateTwist({ sentences: STORY, randomSeed }),
    );

    for (const text of texts) expect(text).toMatch(/penguin|loan|banker|waffle|motorcycle/);
  });

  it('gives equal output for an equal random seed', async () => {
    const [first, second] = await collectTexts(
      () => narrator.generateTwist({ sentences: STORY, randomSeed: 7 }),
      2,
    );

    expect(first).toBe(second);
  });

  it('lets one member stand for a plural', async () => {
    const texts = await collectTexts((randomSeed) =>
      narrator.generateTwist({ sentences: ['The raccoons were asleep.'], randomSeed }),
    );

    for (const text of texts) expect(text).not.toMatch(/(?<!one of )the raccoons/i);
  });

  it('does not take what a character is for a second character', async () => {
    const texts = await collectTexts((randomSeed) =>
      narrator.generateTwist({ sentences: ['my cat is secretly a dentist'], randomSeed }),
    );

    for (const text of texts) expect(text).not.toMatch(/the dentist/i);
  });

  it('reaches back past recent sentences that name nothing', async () => {
    const sentences = ['A penguin arrived.', 'no', 'yes', 'no', 'yes', 'maybe', 'fine'];

    const { text } = await narrator.generateTwist({ sentences, randomSeed: 1 });

    expect(text).toContain('penguin');
  });

  it('does not put a protected group into a joke', async () => {
    const texts = await collectTexts((randomSeed) =>
      narrator.generateTwist({ sentences: ['The immigrant opened a bakery.'], randomSeed }),
    );

    for (const text of texts) expect(text).not.toContain('immigrant');
  });

  it('does not take its own props for part of the story', async () => {
    const sentences = [
      'Gary waved.',
      'Gary was handed a key, a kazoo, and no further instructions.',
    ];

    const texts = await collectTexts((randomSeed) =>
      narrator.generateTwist({ sentences, randomSeed }),
    );

    for (const text of texts) expect(text).not.toMatch(/the (?:key|kazoo)/i);
  });
});

describe('generateContinuation', () => {
  it.each([
    [['The banker sighed.', 'The penguin steals a motorcycle.'], /penguin/],
    [['Gary sighed.', 'The toaster exploded.'], /toaster/],
    [['Grandma met Kevin.', 'Kevin waved.', 'She laughed.'], /Grandma/],
    [['then gary fell over'], /Gary/],
    [['bob sighed and made tea'], /Bob/],
    [['i packed a bag'], /^I /],
    [['then we drove north'], /^We (?!was)/],
    [['bruh'], /“bruh”/i],
  ])('picks up the subject of the last sentence of %j', async (sentences, expectedPattern) => {
    const texts = await collectTexts((randomSeed) =>
      narrator.generateContinuation({ sentences, randomSeed }),
    );

    for (const text of texts) expect(text).toMatch(expectedPattern);
  });

  it('answers a question', async () => {
    const { text } = await narrator.generateContinuation({
      sentences: [...STORY, 'why is it always me?'],
      randomSeed: 1,
    });

    expect(QUESTION_CONTINUATIONS).toContain([...findUsedTemplates([text])][0]);
  });

  it.each(['The toaster exploded.', 'Кот украл луну.'])(
    'repeats no template in a solo room of 50 sentences that all read "%s"',
    async (playerSentence) => {
      const sentences: string[] = [];

      while (sentences.length < 50) {
        sentences.push(playerSentence);
        sentences.push((await narrator.generateContinuation({ sentences, randomSeed: 1 })).text);
      }

      expect(findUsedTemplates(sentences).size).toBe(25);
    },
  );
});

describe('generateSummary', () => {
  function collectSummaries(sentences: string[]) {
    return collectSamples((randomSeed) => narrator.generateSummary({ sentences, randomSeed }));
  }

  it('retells the beginning, middle and end in order, in the past tense', async () => {
    for (const { recap } of await collectSummaries(STORY)) {
      expect(recap).toMatch(
        /penguin applied for a loan.+banker ate a waffle.+penguin stole a motorcycle/,
      );
    }
  });

  it('starts the recap from the seed inside the opener', async () => {
    const seedText = 'A dragon with a peanut allergy';
    const opener = await narrator.generateOpener({ seedType: 'prompt', seedText, randomSeed: 1 });

    for (const { recap } of await collectSummaries([opener.text, ...STORY])) {
      expect(recap).toContain('a dragon with a peanut allergy');
    }
  });

  it('ends the recap before a sign-off', async () => {
    for (const { recap } of await collectSummaries([...STORY, 'THE END!'])) {
      expect(recap).not.toContain('THE END');
    }
  });

  it('retells a sentence that merely begins like an opener', async () => {
    for (const { recap } of await collectSummaries([...STORY, 'Naturally, the goat wept.'])) {
      expect(recap).toContain('goat wept');
    }
  });

  it('names something from the story in the title', async () => {
    for (const { title } of await collectSummaries(STORY)) {
      expect(title).toMatch(/Penguin|Loan|Banker|Waffle|Motorcycle/);
    }
  });

  it('names the main character in the title', async () => {
    const sentences = ['my cat is secretly a dentist', 'i paid her in tuna'];

    for (const { title } of await collectSummaries(sentences)) expect(title).toContain('Cat');
  });

  it('keeps a plural main character plural in the title', async () => {
    const sentences = ['two raccoons applied for a job', 'the raccoons unionized'];

    for (const { title } of await collectSummaries(sentences)) expect(title).toContain('Raccoons');
  });

  it('titles a story in another language with its opening words', async () => {
    for (const { title } of await collectSummaries(['Кот украл луну.', 'Никто не заметил.'])) {
      expect(title).toContain('“Кот украл луну”');
    }
  });

  it.each([
    ['then sarah and tom went to the beach lol', 'Sarah and Tom went to the beach'],
    ['the sun didnt come up today', "he sun didn't come up today"],
    ['Grandma left me her old piano.', 'Grandma left our hero her old piano'],
    ['Last week my dog ate a sock.', 'hero’s dog ate a sock'],
  ])('retells "%s" in the third person', async (sentence, expectedClause) => {
    for (const { recap } of await collectSummaries([sentence])) {
      expect(recap).toContain(expectedClause);
    }
  });

  it('quotes a story that it cannot parse, literally', async () => {
    for (const { recap } of await collectSummaries(['$& #name# {hero}', 'Кот украл луну.'])) {
      expect(recap).toMatch(/“\$& #name# \{hero\}”.+“Кот украл луну”/);
    }
  });
});

describe('generateCitation', () => {
  it('refers to the awarded sentence', async () => {
    const texts = await collectTexts((randomSeed) =>
      narrator.generateCitation({
        sentences: STORY,
        sentenceIndex: 1,
        awardName: 'gold',
        randomSeed,
      }),
    );

    for (const text of texts) expect(text).toMatch(/banker|waffle/);
  });

  it('quotes a short sentence that has no usable noun', async () => {
    const { text } = await narrator.generateCitation({
      sentences: ['Nobody was ready.'],
      sentenceIndex: 0,
      awardName: 'gold',
      randomSeed: 1,
    });

    expect(text).toContain('“Nobody was ready”');
  });

  it('differs between the awards of one story', async () => {
    const citations = await Promise.all(
      AWARD_NAMES.map((awardName) =>
        narrator.generateCitation({ sentences: [], sentenceIndex: 0, awardName, randomSeed: 1 }),
      ),
    );

    expect(new Set(citations.map(({ text }) => text)).size).toBe(3);
  });
});

it('writes within the limits for any story, the empty one included', async () => {
  const words = fc.constantFrom(...STORY.join(' ').split(' '), 'She', 'Gary’s', 'constructor', '"');
  const sentence = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 60 }),
    fc.array(words, { maxLength: 30, size: 'max' }).map((items) => items.join(' ')),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(sentence), fc.integer(), async (sentences, randomSeed) => {
      const input = { sentences, randomSeed };
      const outputs = await Promise.all([
        narrator.generateTwist(input),
        narrator.generateContinuation(input),
        narrator.generateCitation({ ...input, sentenceIndex: 0, awardName: 'silver' }),
      ]);
      const { title, recap } = await narrator.generateSummary(input);

      for (const text of [...outputs.map((output) => output.text), title]) {
        expect(parseSentence(text).violation).toBeNull();
      }
      expect(recap).toMatch(/^.{1,220}$/);
    }),
    { numRuns: 60, examples: [[[], 0]] },
  );
});
