import type { ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * As tall as the keyboard or the bottom safe area. It lies inside the sheet, so that the sheet's
 * maximum height covers it and the content scrolls instead of moving under the status bar.
 */
export function SheetBottomInset(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // `height` is the keyboard's translation, which is negative while it is open.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(-height.get(), bottom) }));
  return <Animated.View testID="sheet-bottom-inset" style={style} />;
}
