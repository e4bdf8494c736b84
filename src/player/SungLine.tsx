import type { ReactNode } from 'react';

import type { LyricLine } from '@/api/tracks';
import { Text } from '@/components';
import type { TextVariant } from '@/theme';

import { useProgressStore } from './playerStore';

function countStartedTexts(timedTexts: { startMs: number }[], positionSec: number): number {
  return timedTexts.filter(({ startMs }) => startMs <= positionSec * 1000).length;
}

/** The index of the line being sung. During the intro, that of the first line. */
export function useActiveLineIndex(lyrics: LyricLine[]): number {
  return useProgressStore(({ positionSec }) =>
    Math.max(countStartedTexts(lyrics, positionSec) - 1, 0),
  );
}

/** A line of the current track, whose words take the accent colour as they are sung. */
export function SungLine({
  line,
  variant = 'storyStrong',
  maxLineCount,
}: {
  line: LyricLine;
  variant?: TextVariant;
  maxLineCount?: number;
}): ReactNode {
  const sungWordCount = useProgressStore(({ positionSec }) =>
    countStartedTexts(line.wordTimings, positionSec),
  );
  const sungLength = line.wordTimings
    .slice(0, sungWordCount)
    .reduce((offset, { text }) => line.text.indexOf(text, offset) + text.length, 0);

  return (
    <Text
      variant={variant}
      numberOfLines={maxLineCount}
      adjustsFontSizeToFit={maxLineCount !== undefined}
    >
      <Text variant={variant} color="accent" testID="sung-words">
        {line.text.slice(0, sungLength)}
      </Text>
      {line.text.slice(sungLength)}
    </Text>
  );
}
