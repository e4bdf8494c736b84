import type { Sentence } from '@/api/types';

export type ReportTarget =
  | { type: 'sentence'; roomId: string; sentenceId: string; authorName: string; canBlock: boolean }
  | { type: 'seed' | 'story'; roomId: string }
  | { type: 'track'; roomId: string; trackId: string };

export function getTargetId(target: ReportTarget): string {
  if (target.type === 'sentence') return target.sentenceId;
  if (target.type === 'track') return target.trackId;
  return target.roomId;
}

export function createSentenceTarget(roomId: string, { id, kind, author }: Sentence): ReportTarget {
  const canBlock = kind === 'human' && !author.isCurrentUser && !author.isBlocked;
  return { type: 'sentence', roomId, sentenceId: id, authorName: author.displayName, canBlock };
}
