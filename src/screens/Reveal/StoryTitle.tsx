import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/theme';

export function StoryTitle({ eyebrow, title }: { eyebrow: string; title: string }): ReactNode {
  return (
    <View style={styles.block}>
      <Text variant="eyebrow" color="accent">
        {eyebrow}
      </Text>
      <Text variant="storyTitle" role="heading">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs },
});
