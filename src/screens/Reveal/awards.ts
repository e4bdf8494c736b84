import type { Reveal } from '@/api/reveals';

export const AWARD_NAMES = ['gold', 'silver', 'bronze'] as const;
export type AwardName = (typeof AWARD_NAMES)[number];

export function findAwardName(reveal: Reveal, sentenceId: string): AwardName | undefined {
  return AWARD_NAMES.find((name) => reveal.awards[name] === sentenceId);
}
