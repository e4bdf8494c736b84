import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/theme';

const MIN_REGULAR_HEIGHT = 740;

/** Whether a footer that held the plans would leave too little room for the content. */
export function useIsCompact(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MIN_REGULAR_HEIGHT;
}
