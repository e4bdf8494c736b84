import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Track } from '@/api/types';
import { TrackCover } from '@/player/TrackCover';
import { applyOpacity, fixedColors, radii } from '@/theme';

/** The cover, as large as the space that the controls leave. */
export function CoverStage({ track }: { track: Track }): ReactNode {
  const [size, setSize] = useState(0);
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      {size > 0 && (
        <View style={styles.shadow}>
          <TrackCover track={track} size={size} radius={radii.card} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  shadow: {
    position: 'absolute',
    borderRadius: radii.card,
    boxShadow: `0 14px 36px ${applyOpacity(fixedColors.ink, 0.4)}`,
  },
});
