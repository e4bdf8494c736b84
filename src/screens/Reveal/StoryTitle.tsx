import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/theme';

const LONG_TITLE_LENGTH = 32;

export function StoryTitle({ eyebrow, title }: { eyebrow: string; title: string }): ReactNode {
  return (
    <View style={styles.block}>
      <Text variant="eyebrow" color="accent">
        {eyebrow}
      </Text>
      <Text
        variant="storyTitle"
        role="heading"
        style={title.length > LONG_TITLE_LENGTH && styles.longTitle}
      >
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  longTitle: { fontSize: 26, lineHeight: 33 },
  block: { gap: spacing.xs },
});
