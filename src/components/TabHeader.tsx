import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_HEIGHT, SCREEN_GUTTER, spacing } from '@/theme';

import { Text } from './Text';

/** The large title of a tab's root screen. */
export function TabHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.sm,
  },
});
