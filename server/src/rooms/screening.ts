import type { AppContext } from '../context.js';
import { pickInteger } from '../generator/random.js';
import { ApiError } from '../http/problem.js';

const MAX_RANDOM_SEED = 2 ** 31 - 1;
const ATTEMPTS_WITH_SOURCE = 3;

/** Rejects the text if the moderator fails. */
export async function isTextAllowed(context: AppContext, text: string): Promise<boolean> {
  try {
    return (await context.generator.moderateText({ text })).isAllowed;
  } catch (error) {
    context.logger.error({ err: error }, 'Moderation failed');
    return false;
  }
}

export async function assertTextAllowed(
  context: AppContext,
  fieldName: string,
  text: string,
): Promise<void> {
  if (!(await isTextAllowed(context, text))) {
    throw new ApiError('CONTENT_REJECTED', `${fieldName} did not pass moderation`);
  }
}

/**
 * Returns narrator output whose texts all pass moderation. The narrator recombines the writers'
 * words, so the last attempt asks `generate` for output that uses none of them.
 */
export async function generateScreenedOutput<Output>(
  context: AppContext,
  generate: (attempt: { randomSeed: number; useSource: boolean }) => Promise<Output>,
  getTexts: (output: Output) => string[],
): Promise<Output> {
  for (let attemptIndex = 0; attemptIndex <= ATTEMPTS_WITH_SOURCE; attemptIndex++) {
    const output = await generate({
      randomSeed: pickInteger(context.random, 0, MAX_RANDOM_SEED),
      useSource: attemptIndex < ATTEMPTS_WITH_SOURCE,
    });
    const verdicts = await Promise.all(
      getTexts(output).map((text) => isTextAllowed(context, text)),
    );
    if (verdicts.every(Boolean)) return output;
  }
  throw new Error(`Moderation rejected ${ATTEMPTS_WITH_SOURCE + 1} narrator outputs`);
}

export async function generateNarratorPrompt(context: AppContext): Promise<{ text: string }> {
  return generateScreenedOutput(
    context,
    ({ randomSeed }) => context.generator.generatePrompt({ randomSeed }),
    ({ text }) => [text],
  );
}
