import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, spacing, useTheme } from '@/theme';

/** Content needs this much bottom padding to scroll clear of the fade. */
export const FOOTER_FADE_HEIGHT = spacing.md;

/** Sits above its parent, a fixed footer, and fades out the content that scrolls beneath. */
export function FooterFade(): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[applyOpacity(colors.background, 0), colors.background]}
      style={styles.fade}
    />
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -FOOTER_FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FOOTER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
