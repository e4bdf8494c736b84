import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '@/components';
import { radii, spacing } from '@/theme';

import { STORY_COVER_SIZE } from './RevealedStoryCard';

export function StoryCardSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      <Skeleton width={STORY_COVER_SIZE} height={STORY_COVER_SIZE} radius={radii.control} />
      <View style={styles.lines}>
        <Skeleton width="30%" height={10} />
        <Skeleton width="85%" height={18} />
        <Skeleton width="60%" height={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  lines: { flex: 1, gap: spacing.md },
});
