import type { Reveal } from '@/api/reveals';
import type { Sentence } from '@/api/types';

export const AWARD_NAMES = ['gold', 'silver', 'bronze'] as const;

export type AwardName = (typeof AWARD_NAMES)[number];

export interface Award {
  name: AwardName;
  sentence: Sentence;
  citation: string | null;
}

export function findAwardName(reveal: Reveal, sentenceId: string): AwardName | undefined {
  return AWARD_NAMES.find((name) => reveal.awards[name] === sentenceId);
}

/** In rank order, without the awards of removed sentences and blocked writers. */
export function listVisibleAwards(reveal: Reveal, sentences: Sentence[]): Award[] {
  return AWARD_NAMES.flatMap((name) => {
    const sentence = sentences.find(({ id }) => id === reveal.awards[name]);
    if (!sentence || sentence.isRemoved || sentence.author.isBlocked) return [];
    return { name, sentence, citation: reveal.citations[name] };
  });
}
