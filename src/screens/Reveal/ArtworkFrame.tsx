import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, createStylesHook, SCREEN_GUTTER, spacing, useTheme } from '@/theme';

import { TITLE_OVERLAP, useArtworkHeight } from './layout';

/** A long fade to a light background would bleach the artwork. */
const FADE_HEIGHTS = { dark: 150, light: 84 };

/** The full-bleed top of the Reveal, which fades into the background behind the title. */
export function ArtworkFrame({ children }: { children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const height = useArtworkHeight();
  const fadeColors = [
    applyOpacity(colors.background, 0),
    applyOpacity(colors.background, 0.88),
    colors.background,
  ] as const;
  return (
    <View style={[styles.frame, { height }]}>
      {children}
      <LinearGradient colors={fadeColors} locations={[0, 0.68, 0.97]} style={styles.fade} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginHorizontal: -SCREEN_GUTTER,
    marginBottom: isDark ? -TITLE_OVERLAP : -spacing.xl,
    backgroundColor: colors.surfaceRaised,
  },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: isDark ? FADE_HEIGHTS.dark : FADE_HEIGHTS.light,
    pointerEvents: 'none',
  },
}));
