import type { ReactNode } from 'react';

import { createStylesHook, MIN_TOUCH_TARGET, radii, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled,
  icon,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
