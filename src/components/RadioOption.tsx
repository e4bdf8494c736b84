import type { ReactNode } from 'react';

import { createStylesHook, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface RadioOptionProps {
  title: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One choice in a `role="radiogroup"` view. */
export function RadioOption({ title, isSelected, onSelect }: RadioOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={title}
      onPress={() => onSelect()}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Text variant="bodyStrong" color={isSelected ? 'accent' : 'text'} style={styles.title}>
        {title}
      </Text>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  title: { flex: 1 },
}));
