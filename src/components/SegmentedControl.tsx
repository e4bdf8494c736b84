import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  createStylesHook,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  useIsLargeText,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <PressableScale
            key={option.value}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && !isLargeText && <Icon name={option.icon} size={16} color={color} />}
            <Text
              variant="label"
              color={color}
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 6,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
}));
