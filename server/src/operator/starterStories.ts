import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import { STARTER_STORIES } from '../generator/narrator/starterStories.js';
import { enqueueJob } from '../jobs/job.js';
import { drawCoverJob } from '../reveals/coverJob.js';
import { enqueueSongJob } from '../reveals/songJob.js';
import { deriveRandomSeed } from '../reveals/story.js';
import { reveals } from '../reveals/tables.js';
import { insertRoom } from '../rooms/insertRoom.js';
import { parsePromptSeed } from '../rooms/seed.js';
import { rooms, sentences } from '../rooms/tables.js';
import { VISIBLE_COUNT_RANGE } from '../text/limits.js';
import { toNarratorSentence } from '../turns/narratorSentences.js';

async function insertStarterStory(
  context: AppContext,
  story: (typeof STARTER_STORIES)[number],
): Promise<void> {
  const roomId = randomUUID();
  const { recap } = await context.generator.generateSummary({
    sentences: story.sentences,
    randomSeed: deriveRandomSeed(roomId),
  });
  await runInTransaction(context.database, async (transaction) => {
    await insertRoom(transaction, {
      ...parsePromptSeed(story.prompt),
      id: roomId,
      kind: 'starter',
      status: 'complete',
      cap: story.sentences.length,
      sentenceCount: story.sentences.length,
      visibleCount: VISIBLE_COUNT_RANGE.initial,
      narratorOn: true,
      visibility: 'open',
    });
    await transaction.insert(sentences).values(
      story.sentences.map((text, index) => ({
        ...toNarratorSentence(index === 0 ? 'opener' : 'continuation', text),
        roomId,
        index,
      })),
    );
    await transaction
      .insert(reveals)
      .values({ roomId, writerCount: 0, title: story.title, mood: story.mood, recap });
    await enqueueJob(transaction, drawCoverJob, { roomId, revision: 0 });
    await enqueueSongJob(transaction, { roomId, revision: 0 });
  });
}

/** Adds the starter stories that are missing and returns their count. A worker renders them. */
export async function seedStarterStories(context: AppContext): Promise<number> {
  let addedCount = 0;
  for (const story of STARTER_STORIES) {
    const isThisStory = and(eq(rooms.kind, 'starter'), eq(rooms.seedText, story.prompt));
    if ((await context.database.$count(rooms, isThisStory)) > 0) continue;
    await insertStarterStory(context, story);
    addedCount++;
  }
  return addedCount;
}
