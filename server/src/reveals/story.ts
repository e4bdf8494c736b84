import { and, eq, isNull } from 'drizzle-orm';
import { getSingleRow, type Executor } from '../db/database.js';
import type { SongInput } from '../generator/generator.js';
import { sentences } from '../rooms/tables.js';
import { awards, reveals, type RevealRow } from './tables.js';

const RANDOM_SEED_HEX_LENGTH = 7;

/** Identifies the text that a job renders. */
export interface StoryRevision {
  roomId: string;
  revision: number;
}

export type StorySentence = typeof sentences.$inferSelect;

/** The Generator input of every cover, song, illustration and video of a story. */
export type Story = Omit<SongInput, 'style' | 'arrangementSeed'>;

export function deriveRandomSeed(uuid: string): number {
  return Number.parseInt(uuid.slice(0, RANDOM_SEED_HEX_LENGTH), 16);
}

export function listStorySentences(executor: Executor, roomId: string): Promise<StorySentence[]> {
  return executor
    .select()
    .from(sentences)
    .where(and(eq(sentences.roomId, roomId), isNull(sentences.removedAt)))
    .orderBy(sentences.index);
}

export async function getRevealRow(executor: Executor, roomId: string): Promise<RevealRow> {
  return getSingleRow(await executor.select().from(reveals).where(eq(reveals.roomId, roomId)));
}

export function listAwards(
  executor: Executor,
  roomId: string,
): Promise<(typeof awards.$inferSelect)[]> {
  return executor.select().from(awards).where(eq(awards.roomId, roomId)).orderBy(awards.name);
}

/** Returns `null` if the revision is outdated. */
export async function findStory(
  executor: Executor,
  { roomId, revision }: StoryRevision,
): Promise<Story | null> {
  const { title, mood, revision: currentRevision } = await getRevealRow(executor, roomId);
  if (currentRevision !== revision || title === null || mood === null) return null;

  const storySentences = await listStorySentences(executor, roomId);
  const sentenceIds = storySentences.map(({ id }) => id);
  const storyAwards = await listAwards(executor, roomId);
  return {
    title,
    mood,
    sentences: storySentences.map(({ text }) => text),
    awardedIndexes: storyAwards.map(({ sentenceId }) => sentenceIds.indexOf(sentenceId)),
    twistIndexes: storySentences.flatMap(({ kind }, index) => (kind === 'twist' ? [index] : [])),
    randomSeed: deriveRandomSeed(roomId),
  };
}
