import * as Haptics from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { AwardCard } from './AwardCard';
import type { Award } from './awards';
import { Confetti } from './Confetti';
import { GoldAwardCard } from './GoldAwardCard';

const AWARD_INTERVAL_MS = 500;

interface AwardListProps {
  awards: Award[];
  /** Brings the awards in one by one, the first with confetti and a haptic. */
  isAnimated: boolean;
}

export function AwardList({ awards, isAnimated }: AwardListProps): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    if (!isAnimated) return;
    const timeout = setTimeout(
      () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
      AWARD_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [isAnimated]);

  return (
    <View style={styles.list}>
      <SectionHeader title={t('reveal.awards')} />
      {awards.map((award, index) => (
        <Animated.View
          key={award.name}
          entering={isAnimated ? ZoomIn.delay((index + 1) * AWARD_INTERVAL_MS) : undefined}
        >
          {award.name === 'gold' ? <GoldAwardCard {...award} /> : <AwardCard {...award} />}
        </Animated.View>
      ))}
      {isAnimated && <Confetti delayMs={AWARD_INTERVAL_MS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
