import type { ReactNode } from 'react';

import { createStylesHook, MIN_TOUCH_TARGET, radii, spacing } from '@/theme';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="label" color={isSelected ? 'accent' : 'text'}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
