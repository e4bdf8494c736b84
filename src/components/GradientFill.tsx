import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Gradient } from '@/theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A diagonal gradient behind its siblings. The parent clips it with `overflow: 'hidden'`. */
export function GradientFill({ colors }: { colors: Gradient }): ReactNode {
  return <LinearGradient colors={colors} start={TOP_LEFT} end={BOTTOM_RIGHT} style={styles.fill} />;
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
