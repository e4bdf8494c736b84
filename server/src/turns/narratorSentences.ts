import { randomUUID } from 'node:crypto';
import type { AppContext } from '../context.js';
import { listStorySentences } from '../reveals/story.js';
import { generateScreenedOutput } from '../rooms/screening.js';
import type { SentenceKind } from '../rooms/tables.js';
import { parseSentence } from '../text/sentence.js';
import type { NewSentence } from './appendSentences.js';

export function toNarratorSentence(kind: SentenceKind, narratorText: string): NewSentence {
  const { text, wordCount, violation } = parseSentence(narratorText);
  if (violation) throw new Error(`The narrator's ${kind} is invalid: ${violation}`);
  return { id: randomUUID(), kind, text, wordCount };
}

/** `pendingText` is a human sentence that will be stored together with the result. */
export async function writeNarratorSentence(
  context: AppContext,
  roomId: string,
  kind: 'twist' | 'continuation',
  pendingText?: string,
): Promise<NewSentence> {
  const storedTexts = (await listStorySentences(context.database, roomId)).map(({ text }) => text);
  const sentences = pendingText ? [...storedTexts, pendingText] : storedTexts;
  const method = kind === 'twist' ? 'generateTwist' : 'generateContinuation';
  const output = await generateScreenedOutput(
    context,
    ({ randomSeed, useSource }) =>
      context.generator[method]({ sentences: useSource ? sentences : [], randomSeed }),
    ({ text }) => [text],
  );
  return toNarratorSentence(kind, output.text);
}
