import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii } from '@/theme';

import { Text } from './Text';

/** A green dot and a label, for something that is happening now. */
export function LiveIndicator({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.indicator}>
      <View style={styles.dot} />
      <Text variant="label" color="success">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.success },
}));
