import type { ReactNode } from 'react';

import type { LyricLine } from '@/api/tracks';
import { Text } from '@/components';

import { useProgressStore } from './playerStore';

function countStarted(timedTexts: { startMs: number }[], positionSec: number): number {
  return timedTexts.filter(({ startMs }) => startMs <= positionSec * 1000).length;
}

/** The index of the line being sung. During the intro, that of the first line. */
export function useActiveLineIndex(lyrics: LyricLine[]): number {
  return useProgressStore(({ positionSec }) => Math.max(countStarted(lyrics, positionSec) - 1, 0));
}

/** A line of the current track, whose words take the accent colour as they are sung. */
export function SungLine({
  line,
  maxLineCount,
}: {
  line: LyricLine;
  maxLineCount?: number;
}): ReactNode {
  const sungWordCount = useProgressStore(({ positionSec }) =>
    countStarted(line.wordTimings, positionSec),
  );
  const sungText = line.wordTimings
    .slice(0, sungWordCount)
    .map(({ text }) => text)
    .join(' ');

  return (
    <Text variant="storyStrong" numberOfLines={maxLineCount}>
      <Text variant="storyStrong" color="accent" testID="sung-words">
        {sungText}
      </Text>
      {line.text.slice(sungText.length)}
    </Text>
  );
}
