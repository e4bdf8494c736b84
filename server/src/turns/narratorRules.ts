import { AWARD_NAMES } from '../generator/generator.js';
import type { SentenceKind } from '../rooms/tables.js';

const TWIST_PREDICTABILITY_THRESHOLD = 0.8;
const MAX_TWIST_COUNT = 3;
export const TWIST_SPACING = 5;

interface StoryCounts {
  cap: number;
  sentenceCount: number;
  humanSentenceCount: number;
}

function getRemainingCountAfterNarrator({ cap, sentenceCount }: StoryCounts): number {
  return cap - sentenceCount - 1;
}

/** Whether one more narrator sentence fits and leaves a human sentence for each award. */
function canNarratorWrite(story: StoryCounts): boolean {
  const missingHumanCount = Math.max(0, AWARD_NAMES.length - story.humanSentenceCount);
  return getRemainingCountAfterNarrator(story) >= missingHumanCount;
}

/** `story` includes the human sentence that scored `predictabilityScore`. */
export function shouldAddTwist(
  story: StoryCounts & { narratorOn: boolean; twistCount: number; recentKinds: SentenceKind[] },
  predictabilityScore: number,
): boolean {
  return (
    story.narratorOn &&
    predictabilityScore > TWIST_PREDICTABILITY_THRESHOLD &&
    story.twistCount < MAX_TWIST_COUNT &&
    !story.recentKinds.slice(-TWIST_SPACING).includes('twist') &&
    canNarratorWrite(story)
  );
}

/** A continuation never ends a story. */
export function canAddContinuation(story: StoryCounts): boolean {
  return canNarratorWrite(story) && getRemainingCountAfterNarrator(story) > 0;
}
