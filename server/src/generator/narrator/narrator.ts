import { normalizeText } from '../../text/sentence.js';
import type { Narrator, Opener, OpenerInput } from '../generator.js';
import { createRandomSource } from '../random.js';
import { writeCitation } from './citation.js';
import { writeContinuation } from './continuation.js';
import { writeNewsOpener } from './openers/newsOpener.js';
import { writePhotoOpener } from './openers/photoOpener.js';
import { writePrompt, writePromptOpener } from './openers/promptOpener.js';
import { scorePredictability } from './scoring/predictability.js';
import { scoreQuality } from './scoring/quality.js';
import { writeSummary } from './summary.js';
import { writeTwist } from './twist.js';

function writeOpener({ seedType, seedText, photoDescription, randomSeed }: OpenerInput): Opener {
  const random = createRandomSource(randomSeed);
  const text = normalizeText(seedText);
  switch (seedType) {
    case 'prompt':
      return writePromptOpener(random, text);
    case 'photo':
      return writePhotoOpener(random, text, photoDescription);
    case 'news':
      return writeNewsOpener(random, text);
  }
}

/** Runs on the calling thread, and loads its language data on first use. */
export function createNarrator(): Narrator {
  return {
    generateOpener: async (input) => writeOpener(input),
    scoreSentence: async ({ previousSentences, text }) => ({
      predictabilityScore: scorePredictability(text, previousSentences),
      qualityScore: await scoreQuality(text, previousSentences),
    }),
    generateTwist: async ({ sentences, randomSeed }) => ({
      text: writeTwist(createRandomSource(randomSeed), sentences),
    }),
    generateContinuation: async ({ sentences, randomSeed }) => ({
      text: writeContinuation(createRandomSource(randomSeed), sentences),
    }),
    generatePrompt: async ({ randomSeed }) => ({
      text: writePrompt(createRandomSource(randomSeed)),
    }),
    generateSummary: async ({ sentences, writerCount, randomSeed }) =>
      writeSummary(createRandomSource(randomSeed), sentences, writerCount),
    generateCitation: async ({ sentences, sentenceIndex, awardName, randomSeed }) => ({
      text: writeCitation(
        createRandomSource(randomSeed),
        sentences[sentenceIndex] ?? '',
        awardName,
      ),
    }),
  };
}
