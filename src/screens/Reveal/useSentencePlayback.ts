import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Sentence } from '@/api/types';
import { useScreenReaderStore } from '@/components';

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

/**
 * Shows `sentences` one by one, at reading speed, if `isFirstView` on mount. With reduced motion
 * they all show at once, and with a screen reader each waits for `showNext`.
 */
export function useSentencePlayback(sentences: Sentence[], isFirstView: boolean): SentencePlayback {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isScreenReaderEnabled = useScreenReaderStore((state) => state.isEnabled);
  const [isSkipped, setIsSkipped] = useState(!isFirstView || isMotionReduced);
  const [currentIndex, setCurrentIndex] = useState(0);
  const hasPlayedToEnd = currentIndex >= sentences.length;
  const isPlaying = !isSkipped && !hasPlayedToEnd;
  const wordCount = sentences[currentIndex]?.wordCount ?? 0;

  useEffect(() => {
    if (!isPlaying || !isFocused || isScreenReaderEnabled) return;
    const readingTimeMs = BASE_READING_TIME_MS + wordCount * READING_TIME_PER_WORD_MS;
    const timer = setTimeout(() => setCurrentIndex(currentIndex + 1), readingTimeMs);
    return () => clearTimeout(timer);
  }, [currentIndex, isFocused, isPlaying, isScreenReaderEnabled, wordCount]);

  return {
    isPlaying,
    hasPlayedToEnd,
    shownCount: isPlaying ? currentIndex + 1 : sentences.length,
    showNext: () => setCurrentIndex(currentIndex + 1),
    skip: () => setIsSkipped(true),
  };
}
