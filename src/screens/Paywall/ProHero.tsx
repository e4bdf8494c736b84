import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/theme';

import { ProArtwork } from './ProArtwork';
import { useIsCompact } from './useIsCompact';

const TALL_SCREEN_HEIGHT = 900;

export function ProHero({ headline }: { headline: string }): ReactNode {
  const isCompact = useIsCompact();
  const regularArtworkHeight = useWindowDimensions().height >= TALL_SCREEN_HEIGHT ? 200 : 140;
  return (
    <View style={styles.hero}>
      <ProArtwork height={isCompact ? 96 : regularArtworkHeight} />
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
