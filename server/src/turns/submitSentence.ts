import { randomUUID } from 'node:crypto';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/problem.js';
import { createRoomNotFoundError } from '../rooms/access.js';
import { assertTextAllowed } from '../rooms/screening.js';
import {
  MAX_SENTENCE_CODE_POINTS,
  MAX_SENTENCE_WORDS,
  parseSentence,
  type ParsedSentence,
} from '../text/sentence.js';
import { appendSentences, type NewSentence } from './appendSentences.js';
import { canAddContinuation, shouldAddTwist } from './narratorRules.js';
import { writeNarratorSentence } from './narratorSentences.js';
import type { Submission } from './schemas.js';
import { selectTurnState, type TurnState } from './turnState.js';

function assertSentenceValid({ violation, wordCount, codePointCount }: ParsedSentence): void {
  if (violation === null) return;
  const details = {
    empty: 'text is empty; it needs at least 1 letter, digit or emoji',
    tooManyWords: `text has ${wordCount} words; the limit is ${MAX_SENTENCE_WORDS}`,
    tooManyCharacters: `text has ${codePointCount} code points; the limit is ${MAX_SENTENCE_CODE_POINTS}`,
  };
  throw new ApiError('SENTENCE_INVALID', details[violation]);
}

async function writeNarratorReply(
  context: AppContext,
  room: TurnState,
  text: string,
  predictabilityScore: number,
): Promise<NewSentence | null> {
  const story = {
    ...room,
    sentenceCount: room.sentenceCount + 1,
    humanSentenceCount: room.humanSentenceCount + 1,
    recentKinds: [...room.recentSentences.map(({ kind }) => kind), 'human' as const],
  };
  if (room.kind === 'solo' && canAddContinuation(story)) {
    return writeNarratorSentence(context, room.id, 'continuation', text);
  }
  if (!shouldAddTwist(story, predictabilityScore)) return null;

  // The story can go on without a twist, so its failure must not cost the writer the turn.
  return writeNarratorSentence(context, room.id, 'twist', text).catch((error: unknown) => {
    context.logger.error({ err: error }, 'Twist generation failed');
    return null;
  });
}

export async function submitSentence(
  context: AppContext,
  userId: string,
  roomId: string,
  input: string,
  idempotencyKey?: string,
): Promise<Submission> {
  const request = { userId, scope: `sentence:${roomId}`, key: idempotencyKey };
  const room = await selectTurnState(context.database, { roomId, ...request });
  if (!room) throw createRoomNotFoundError();
  if (room.earlierSubmission) return room.earlierSubmission;
  if (!room.isLockHolder) throw new ApiError('LOCK_NOT_HELD', 'This user holds no live lock');

  const parsedSentence = parseSentence(input);
  assertSentenceValid(parsedSentence);
  const { text, wordCount } = parsedSentence;
  await assertTextAllowed(context, 'text', text);

  const previousSentences = room.recentSentences.map((sentence) => sentence.text);
  const scores = await context.generator.scoreSentence({ previousSentences, text });
  const sentence: NewSentence = { id: randomUUID(), kind: 'human', text, wordCount, ...scores };
  const reply = await writeNarratorReply(context, room, text, scores.predictabilityScore);
  const newSentences = reply ? [sentence, reply] : [sentence];

  const sentenceCount = room.sentenceCount + newSentences.length;
  const result: Submission = {
    id: sentence.id,
    index: room.sentenceCount,
    wordCount,
    sentenceCount,
    isStoryComplete: sentenceCount === room.cap,
  };
  if (await appendSentences(context, room, newSentences, { ...request, result })) return result;

  // The lock ended meanwhile, or a duplicate request committed first. A fresh read tells which.
  return submitSentence(context, userId, roomId, input, idempotencyKey);
}
