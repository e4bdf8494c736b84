import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import type { Track } from '@/api/types';
import { isActiveStatus, usePlayerStore } from '@/player/playerStore';
import { TrackCover } from '@/player/TrackCover';
import { applyOpacity, fixedColors, radii, spacing } from '@/theme';

const PAUSED_SCALE = 0.9;

/** The cover, as large as the space that the controls leave. It shrinks while the song is paused. */
export function CoverStage({ track }: { track: Track }): ReactNode {
  const [size, setSize] = useState(0);
  const isActive = usePlayerStore((state) => isActiveStatus(state.status));
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isActive ? 1 : PAUSED_SCALE) }],
  }));
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      {size > 0 && (
        <Animated.View style={[styles.shadow, scaleStyle]}>
          <TrackCover track={track} size={size} radius={radii.card} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', marginBottom: spacing.xs },
  shadow: {
    position: 'absolute',
    borderRadius: radii.card,
    boxShadow: `0 14px 36px ${applyOpacity(fixedColors.ink, 0.4)}`,
  },
});
