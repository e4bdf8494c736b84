import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, spacing } from '@/theme';

import { Card } from './Card';

/** A card of rows, with a divider between each two direct children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingVertical: spacing.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
