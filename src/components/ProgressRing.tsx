import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const FILL_DURATION_MS = 500;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  accessibilityLabel: string;
  color?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  accessibilityLabel,
  color = 'accentFill',
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedProgress = useDerivedValue(() =>
    withTiming(progress, { duration: FILL_DURATION_MS }),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.canvas}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeDasharray={circumference}
            strokeLinecap="round"
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG stroke starts at three o'clock.
  canvas: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
