import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/theme';

import { ProArtwork } from './ProArtwork';
import { useIsCompact } from './useIsCompact';

export function ProHero({ headline }: { headline: string }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View style={styles.hero}>
      <ProArtwork height={isCompact ? 96 : 140} />
      <Text
        variant="storyTitle"
        role="heading"
        align="center"
        style={isCompact ? styles.compactHeadline : styles.headline}
      >
        {headline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm },
  headline: { fontSize: 25, lineHeight: 34 },
  compactHeadline: { fontSize: 21, lineHeight: 28 },
});
