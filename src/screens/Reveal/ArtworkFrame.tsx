import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, createStylesHook, radii, SCREEN_GUTTER, spacing, useTheme } from '@/theme';

import { TITLE_OVERLAP, useArtworkHeight } from './layout';

const FADE_HEIGHT = 150;
const FADE_STOPS = [0, 0.68, 0.97] as const;

/**
 * The full-bleed top of the Reveal. It fades into a dark background behind the title. A fade to a
 * light background would bleach it, so there the page overlaps it with a rounded edge.
 */
export function ArtworkFrame({ children }: { children?: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();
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
      {isDark ? (
        <LinearGradient
          colors={fadeColors}
          locations={FADE_STOPS}
          style={[styles.edge, styles.fade]}
        />
      ) : (
        <View style={[styles.edge, styles.pageEdge]} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginHorizontal: -SCREEN_GUTTER,
    marginBottom: -TITLE_OVERLAP,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  edge: { position: 'absolute', left: 0, right: 0, bottom: -1, pointerEvents: 'none' },
  fade: { height: FADE_HEIGHT },
  pageEdge: {
    height: TITLE_OVERLAP + spacing.md,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
}));
