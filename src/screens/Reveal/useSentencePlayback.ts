import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Sentence } from '@/api/types';
import { useScreenReaderStore } from '@/components';

const COVER_TIME_MS = 1700;
const BASE_READING_TIME_MS = 1200;
const READING_TIME_PER_WORD_MS = 230;

export interface SentencePlayback {
  isPlaying: boolean;
  /** True once the last sentence has had its turn; false if playback was skipped or never ran. */
  hasPlayedToEnd: boolean;
  shownCount: number;
  showNext: () => void;
  skip: () => void;
}

function getReadingTimeMs({ wordCount }: Sentence): number {
  return BASE_READING_TIME_MS + wordCount * READING_TIME_PER_WORD_MS;
}

/**
 * If `isFirstView` on mount, shows the cover alone and then `sentences` one by one, at reading speed.
 * With reduced motion they all show at once, and with a screen reader each waits for `showNext`.
 */
export function useSentencePlayback(sentences: Sentence[], isFirstView: boolean): SentencePlayback {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isScreenReaderEnabled = useScreenReaderStore((state) => state.isEnabled);
  const [isSkipped, setIsSkipped] = useState(!isFirstView || isMotionReduced);
  // Step 0 is the cover, and step n is the nth sentence.
  const [step, setStep] = useState(0);
  const hasPlayedToEnd = step > sentences.length;
  const isPlaying = !isSkipped && !hasPlayedToEnd;
  const currentSentence = sentences[step - 1];
  const stepDurationMs = currentSentence ? getReadingTimeMs(currentSentence) : COVER_TIME_MS;

  useEffect(() => {
    if (!isPlaying || !isFocused || isScreenReaderEnabled) return;
    const timer = setTimeout(() => setStep(step + 1), stepDurationMs);
    return () => clearTimeout(timer);
  }, [isFocused, isPlaying, isScreenReaderEnabled, step, stepDurationMs]);

  return {
    isPlaying,
    hasPlayedToEnd,
    shownCount: isPlaying ? step : sentences.length,
    showNext: () => setStep(step + 1),
    skip: () => setIsSkipped(true),
  };
}
