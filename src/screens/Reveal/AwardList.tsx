import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { Reveal } from '@/api/reveals';
import type { Sentence } from '@/api/types';
import { SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { AwardCard } from './AwardCard';
import { AWARD_NAMES } from './awards';

const AWARD_INTERVAL_MS = 600;

interface AwardListProps {
  sentences: Sentence[];
  reveal: Reveal;
  /** Brings the awards in one by one, gold last. */
  isAnimated: boolean;
}

export function AwardList({ sentences, reveal, isAnimated }: AwardListProps): ReactNode {
  const { t } = useTranslation();
  const awards = AWARD_NAMES.flatMap((name) => {
    const sentence = sentences.find(({ id }) => id === reveal.awards[name]);
    return sentence && !sentence.isRemoved && !sentence.author.isBlocked ? { name, sentence } : [];
  });

  if (awards.length === 0) return null;
  return (
    <View style={styles.list}>
      <SectionHeader title={t('reveal.awards.title')} />
      {awards.map(({ name, sentence }, index) => (
        <Animated.View
          key={name}
          entering={
            isAnimated ? ZoomIn.delay((awards.length - index) * AWARD_INTERVAL_MS) : undefined
          }
        >
          <AwardCard name={name} sentence={sentence} citation={reveal.citations[name]} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
