import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const DISMISS_DISTANCE = 120;
/** How far ahead a release is projected, so that a quick flick dismisses too. */
const PROJECTION_SEC = 0.15;

interface SwipeDownAreaProps {
  isEnabled: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** Follows a downward drag, and calls `onDismiss` if it ends far enough. */
export function SwipeDownArea({ isEnabled, onDismiss, children }: SwipeDownAreaProps): ReactNode {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const drag = Gesture.Pan()
    .withTestId('swipe-down')
    .enabled(isEnabled)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isSuccess) => {
      const isFarEnough = translationY + velocityY * PROJECTION_SEC > DISMISS_DISTANCE;
      if (isSuccess && isFarEnough) scheduleOnRN(onDismiss);
      else offset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.fill, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
