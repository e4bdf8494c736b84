import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_DURATION_MS = 110;
const PRESSED_SCALE_REDUCTION = 0.03;
const PRESSED_OPACITY_REDUCTION = 0.15;
const DISABLED_OPACITY = 0.45;

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'disabled' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shrinks while pressed and fades while disabled. */
export function PressableScale({
  isDisabled = false,
  role = 'button',
  style,
  ...props
}: PressableScaleProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const restingOpacity = isDisabled ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * PRESSED_OPACITY_REDUCTION,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_REDUCTION }],
  }));

  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: PRESS_DURATION_MS }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: PRESS_DURATION_MS }))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
