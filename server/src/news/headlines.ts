import { INVENTED_HEADLINES } from './inventedHeadlines.js';

const DAILY_HEADLINE_COUNT = 6;
const DAY_DURATION_MS = 24 * 60 * 60 * 1000;

/** Returns the headlines of the UTC day of `date`. None repeats until the list is exhausted. */
export function getTodaysHeadlines(date: Date): string[] {
  const firstIndex = Math.floor(date.getTime() / DAY_DURATION_MS) * DAILY_HEADLINE_COUNT;
  return Array.from({ length: DAILY_HEADLINE_COUNT }, (_, offset) =>
    INVENTED_HEADLINES.at((firstIndex + offset) % INVENTED_HEADLINES.length)!,
  );
}
