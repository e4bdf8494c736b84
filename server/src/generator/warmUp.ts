import type { Generator } from './generator.js';

const SAMPLE_SENTENCE = 'The goose opened the bank.';

/** Loads the language data of a turn, which otherwise blocks the first writer for a second. */
export async function warmUpNarrator(generator: Generator): Promise<void> {
  const sentences = [SAMPLE_SENTENCE];
  await generator.moderateText({ text: SAMPLE_SENTENCE });
  await generator.scoreSentence({ previousSentences: sentences, text: SAMPLE_SENTENCE });
  await generator.generateTwist({ sentences, randomSeed: 0 });
}
