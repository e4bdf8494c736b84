import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { MOODS, type Mood } from '../generator/generator.js';
import type { TasteVector } from './schemas.js';
import { tasteWeights } from './tables.js';

const DEFAULT_WEIGHT = 1;
const MIN_WEIGHT = 0.1;
const MAX_WEIGHT = 3;

export const DEFAULT_TASTE_VECTOR = Object.fromEntries(
  MOODS.map((mood) => [mood, DEFAULT_WEIGHT]),
) as TasteVector;

export async function getTasteVector(executor: Executor, userId: string): Promise<TasteVector> {
  const rows = await executor.select().from(tasteWeights).where(eq(tasteWeights.userId, userId));
  return {
    ...DEFAULT_TASTE_VECTOR,
    ...Object.fromEntries(rows.map(({ mood, weight }) => [mood, weight])),
  };
}

export async function adjustTasteWeight(
  executor: Executor,
  userId: string,
  mood: Mood,
  delta: number,
): Promise<void> {
  await executor
    .insert(tasteWeights)
    .values({ userId, mood, weight: DEFAULT_WEIGHT + delta })
    .onConflictDoUpdate({
      target: [tasteWeights.userId, tasteWeights.mood],
      set: {
        weight: sql`least(greatest(${tasteWeights.weight} + ${delta}, ${MIN_WEIGHT}), ${MAX_WEIGHT})`,
      },
    });
}

export async function resetTaste(executor: Executor, userId: string): Promise<void> {
  await executor.delete(tasteWeights).where(eq(tasteWeights.userId, userId));
}
