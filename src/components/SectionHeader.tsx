import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Directly after the title. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function SectionHeader({ title, badge, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {badge}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
  trailing: { marginLeft: 'auto' },
});
