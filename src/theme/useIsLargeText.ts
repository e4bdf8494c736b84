import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True at system text sizes where side-by-side tiles no longer fit and should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
