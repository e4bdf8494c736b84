import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { applyOpacity, createStylesHook, radii, spacing, useTheme } from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';

/** iOS delivers no touches, and so offers no paste, to a view with an opacity of 0.01 or less. */
const INPUT_OPACITY = 0.02;

interface DigitFieldProps {
  label: string;
  digitCount: number;
  value: string;
  error?: string;
  /** Receives the raw text, which can be longer than `digitCount` after a paste. */
  onChangeText: (text: string) => void;
}

/** A one-time code in boxes. A single invisible input covers them, so paste and autofill work. */
export function DigitField({
  label,
  digitCount,
  value,
  error,
  onChangeText,
}: DigitFieldProps): ReactNode {
  const { isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, digitCount - 1) : null;

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: digitCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.active,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Text variant="headline">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          accessibilityLabel={label}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 1.5,
    borderColor: applyOpacity(colors.textSecondary, 0.4),
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accentFill, backgroundColor: colors.surfaceRaised },
  invalid: { borderColor: colors.error },
  input: { opacity: INPUT_OPACITY, color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
}));
