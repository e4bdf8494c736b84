import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { radii, spacing } from '@/theme';

import { ArtworkFrame } from './ArtworkFrame';
import { NUMBER_COLUMN_WIDTH } from './layout';
import { RevealFrame } from './RevealFrame';

const SECOND_LINE_WIDTHS = ['70%', '45%', '80%'] as const;

export function RevealSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <RevealFrame title={t('reveal.title')}>
      <ArtworkFrame />
      <SkeletonGroup>
        <Skeleton width="60%" height={13} />
        <Skeleton width="85%" height={34} radius={radii.thumbnail} />
        <Skeleton height={78} radius={radii.card} />
        {SECOND_LINE_WIDTHS.map((width) => (
          <View key={width} style={styles.sentence}>
            <Skeleton />
            <Skeleton width={width} />
          </View>
        ))}
      </SkeletonGroup>
    </RevealFrame>
  );
}

const styles = StyleSheet.create({
  sentence: { gap: spacing.md, paddingLeft: NUMBER_COLUMN_WIDTH, paddingVertical: spacing.md },
});
