import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** The placeholder of a `RowGroup` that holds one `ListRow` with an icon and a subtitle. */
export function ListRowSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      <Skeleton width={36} height={36} radius={radii.thumbnail} />
      <View style={styles.lines}>
        <Skeleton width="45%" />
        <Skeleton width="70%" height={10} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
