import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { spacing } from '@/theme';

interface ScrollState {
  /** True once the content has moved past its top padding, and so under the header. */
  isScrolled: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** A change of `contentKey` stands for a new scroll view, which starts at the top. */
export function useIsScrolled(contentKey = ''): ScrollState {
  const [scrolledKey, setScrolledKey] = useState<string | null>(null);
  if (scrolledKey !== null && scrolledKey !== contentKey) setScrolledKey(null);

  return {
    isScrolled: scrolledKey === contentKey,
    handleScroll: ({ nativeEvent }) =>
      setScrolledKey(nativeEvent.contentOffset.y > spacing.xs ? contentKey : null),
  };
}
