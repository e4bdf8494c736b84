import { randomInt } from 'node:crypto';
import { setInterval } from 'node:timers/promises';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../src/context.js';
import { pickItem } from '../../src/generator/random.js';
import { createRoom } from '../../src/rooms/createRoom.js';
import { createDailyRoom } from '../../src/rooms/dailyRoom.js';
import { rooms } from '../../src/rooms/tables.js';
import { DEMO_STORIES, type DemoStory } from './stories.js';
import { createSimulatedWriters, SIMULATED_WRITER_IDS, takeSimulatedTurn } from './writers.js';

const POLL_INTERVAL_MS = 1000;
const REPLY_DELAY_SEC = 3;
const REPLIES_PER_REAL_SENTENCE = 2;
const MAX_RANDOM_SEED = 2 ** 31;

/** Continues where an earlier start stopped. Returns whether the story needs nothing more. */
async function advanceDemoStory(context: AppContext, story: DemoStory): Promise<boolean> {
  const [room] = await context.database
    .select()
    .from(rooms)
    .where(and(eq(rooms.seedText, story.prompt), inArray(rooms.creatorId, SIMULATED_WRITER_IDS)));
  if (!room) {
    await createRoom(context, pickItem(context.random, SIMULATED_WRITER_IDS), {
      seedType: 'prompt',
      seedText: story.prompt,
      cap: story.cap,
      visibleCount: 2,
      narratorOn: false,
    });
    return false;
  }
  if (room.status !== 'open') return room.status !== 'generating';
  for (const text of story.sentences.slice(room.humanSentenceCount)) {
    await takeSimulatedTurn(context, room.id, async () => text);
  }
  return true;
}

/** Replies in open rooms only, so that friends in an invite-only room are left alone. */
async function replyToRealWriters(context: AppContext): Promise<void> {
  const lastRealIndex = sql`(select max(index) from sentences
    where room_id = rooms.id and author_id not in ${SIMULATED_WRITER_IDS})`;
  const waitingRooms = await context.database
    .select({ id: rooms.id })
    .from(rooms)
    .where(
      sql`status = 'open' and visibility = 'open'
        and last_sentence_at < now() - make_interval(secs => ${REPLY_DELAY_SEC})
        and sentence_count - ${lastRealIndex} <= ${REPLIES_PER_REAL_SENTENCE}`,
    );
  for (const { id } of waitingRooms) {
    await takeSimulatedTurn(context, id, async (sentences) => {
      const randomSeed = randomInt(MAX_RANDOM_SEED);
      return (await context.generator.generateContinuation({ sentences, randomSeed })).text;
    });
  }
}

async function runDemo(context: AppContext, signal: AbortSignal): Promise<void> {
  await createSimulatedWriters(context);
  await createDailyRoom(context);
  const unfinishedStories = new Set(DEMO_STORIES);

  async function runStep(): Promise<void> {
    for (const story of unfinishedStories) {
      if (await advanceDemoStory(context, story)) unfinishedStories.delete(story);
    }
    await replyToRealWriters(context);
  }

  for await (const step of setInterval(POLL_INTERVAL_MS, runStep, { signal })) {
    await step().catch((error: unknown) => context.logger.warn({ err: error }, 'Demo step failed'));
  }
}

/** Seeds the demo stories and runs the simulated writers. Returns a function that stops both. */
export function startDemo(context: AppContext): () => Promise<void> {
  const controller = new AbortController();
  const completion = runDemo(context, controller.signal).catch((error: unknown) => {
    if (!controller.signal.aborted) throw error;
  });
  return () => {
    controller.abort();
    return completion;
  };
}
