import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: 'neutral' | 'accent' | 'pro' | 'gold' | 'silver' | 'bronze';
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { awards, ink, white } = fixedColors;
  const { backgroundColor, color } = {
    neutral: { backgroundColor: colors.track, color: colors.text },
    accent: { backgroundColor: colors.accentSoft, color: colors.accent },
    pro: { backgroundColor: colors.primary, color: white },
    gold: { backgroundColor: awards.gold, color: ink },
    silver: { backgroundColor: awards.silver, color: ink },
    bronze: { backgroundColor: awards.bronze, color: ink },
  }[tone];

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} tint={color} />}
      <Text variant="micro" style={[{ color }, tone === 'pro' && styles.capitals]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  capitals: { textTransform: 'uppercase' },
});
