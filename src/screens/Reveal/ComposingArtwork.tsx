import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { GradientFill, Text, VinylRecord } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';

import { useArtworkHeight } from './layout';

/** 33⅓ revolutions per minute. */
const REVOLUTION_DURATION_MS = 1800;
const RECORD_HEIGHT_RATIO = 0.4;

export function ComposingArtwork(): ReactNode {
  const { t } = useTranslation();
  const { heroGradient } = useTheme();
  const recordSize = useArtworkHeight() * RECORD_HEIGHT_RATIO;
  const angleDeg = useSharedValue(0);
  const spinStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));

  useEffect(() => {
    const revolution = withTiming(360, { duration: REVOLUTION_DURATION_MS, easing: Easing.linear });
    angleDeg.set(withRepeat(revolution, -1));
  }, [angleDeg]);

  return (
    <>
      <GradientFill colors={heroGradient} />
      <View accessible style={styles.status}>
        <Animated.View style={[styles.record, spinStyle]}>
          <VinylRecord size={recordSize} />
        </Animated.View>
        <Text variant="bodyStrong">{t('common.composing')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('reveal.composing.cover')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { zIndex: 1, alignItems: 'center', marginBottom: spacing.xl },
  record: { marginBottom: spacing.sm },
});
