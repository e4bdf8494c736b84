import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, createStylesHook, radii, spacing, useTheme } from '@/theme';

import { GradientFill } from './GradientFill';
import { Text } from './Text';

interface HeroCardProps {
  eyebrow?: string;
  title?: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function HeroCard({ eyebrow, title, children, style }: HeroCardProps): ReactNode {
  const { heroGradient } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <GradientFill colors={heroGradient} />
      {eyebrow !== undefined && (
        <Text variant="eyebrow" color="accent">
          {eyebrow}
        </Text>
      )}
      {title !== undefined && (
        <Text variant="headline" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: 20,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: applyOpacity(colors.accentFill, 0.3),
    borderRadius: radii.hero,
  },
}));
