import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTranslation } from '@/i18n';
import { createStylesHook, radii } from '@/theme';

/** Above this `total` the segments would be dots, so one continuous bar is drawn. */
const MAX_SEGMENT_COUNT = 30;

interface SegmentedProgressProps {
  value: number;
  total: number;
  /** Highlights the segment after `value`: the sentence being written. */
  isNextHighlighted?: boolean;
}

export function SegmentedProgress({
  value,
  total,
  isNextHighlighted = false,
}: SegmentedProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${Math.min(1, value / total) * 100}%` as const),
  }));

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('common.sentenceProgress', { sentenceCount: value, cap: total })}
      style={styles.bar}
    >
      {total > MAX_SEGMENT_COUNT ? (
        <View style={styles.segment}>
          <Animated.View style={[styles.continuousFill, styles.filled, fillStyle]} />
        </View>
      ) : (
        Array.from({ length: total }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index < value && styles.filled,
              isNextHighlighted && index === value && styles.next,
            ]}
          />
        ))
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 3, height: 5 },
  segment: { flex: 1, borderRadius: radii.full, backgroundColor: colors.track },
  continuousFill: { height: '100%', borderRadius: radii.full },
  filled: { backgroundColor: colors.accentFill },
  next: { backgroundColor: colors.text },
}));
