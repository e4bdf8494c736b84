import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createNarrator } from '../../../src/generator/narrator/narrator.js';

const TWIST_THRESHOLD = 0.8;
const CONTEXT = ['Tom walked home.', 'Tom opened the front door.'];
const narrator = createNarrator();

function scoreText(text: string) {
  return narrator.scoreSentence({ previousSentences: CONTEXT, text });
}

describe('predictabilityScore', () => {
  it.each([
    'And they all lived happily ever after.',
    'Then he woke up and it was all a dream.',
    'Tom opened the front door.',
    'Tom walked through the door.',
  ])('passes the twist threshold for "%s"', async (text) => {
    expect((await scoreText(text)).predictabilityScore).toBeGreaterThan(TWIST_THRESHOLD);
  });

  it('is low for a change of subject', async () => {
    const { predictabilityScore } = await scoreText('A walrus in a tuxedo was selling insurance.');

    expect(predictabilityScore).toBeLessThan(0.3);
  });
});

describe('qualityScore', () => {
  it('prefers a comic ending to a plain one', async () => {
    const comicScores = await scoreText('The committee was chaired by a waffle.');
    const plainScores = await scoreText('The committee was chaired by a lawyer.');

    expect(comicScores.qualityScore).toBeGreaterThan(plainScores.qualityScore);
  });

  it.each([
    'asdkjh qwpoe zmxnb',
    'sd fg hj kl',
    'of the and with the',
    'waffle',
    'banana banana banana',
    'lalala nanana dadada',
    'луна луна луна луна',
    'penguin waffle banana pickle llama',
    'a penguin and a waffle and a banana and a pickle',
    'dragon sword magic explosion love death epic',
    'Tom opened the front door.',
    'tom opened the front door again!',
    'Tom opened the front door. lol banana',
  ])('ranks "%s" below a dull sentence', async (text) => {
    const dullScores = await scoreText('It was late.');

    expect((await scoreText(text)).qualityScore).toBeLessThan(dullScores.qualityScore);
  });

  it.each([
    'Zorblat ate Xyzzy.',
    'Grandma ate tacos.',
    'Tom sold the front door to a goose.',
    'grandma punched seven angry geese twice',
    'El gato negro se comió la sopa.',
    'Кот украл луну.',
    '猫偷了月亮',
  ])('does not penalize "%s"', async (text) => {
    const dullScores = await scoreText('It was late.');

    expect((await scoreText(text)).qualityScore).toBeGreaterThan(dullScores.qualityScore);
  });
});

it('keeps both scores between 0 and 1 for any text', async () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.lorem());

  await fc.assert(
    fc.asyncProperty(fc.array(text, { maxLength: 5 }), text, async (previousSentences, text) => {
      for (const score of Object.values(
        await narrator.scoreSentence({ previousSentences, text }),
      )) {
        expect(score).toBeGreaterThanOrEqual(0);
        expect(score).toBeLessThanOrEqual(1);
      }
    }),
  );
});
