import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import {
  createStylesHook,
  MAX_FONT_SCALE,
  radii,
  spacing,
  typography,
  useTheme,
  type TextVariant,
} from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';

export type TextFieldRef = TextInput;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'editable'> {
  /** Always the accessibility label; also shown above the field unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  variant?: TextVariant;
  isDisabled?: boolean;
  /** Inside the frame, to the right of the input. */
  trailing?: ReactNode;
  /** Inside the frame, in a row below the input. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextFieldRef>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  variant = 'body',
  isDisabled = false,
  trailing,
  footer,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { lineHeight, ...font } = typography[variant];

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        <View style={styles.inputRow}>
          <TextInput
            accessibilityLabel={label}
            aria-disabled={isDisabled}
            editable={!isDisabled}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.accentFill}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            // iOS misaligns a single-line input that has a `lineHeight`.
            style={[
              styles.input,
              font,
              inputProps.multiline && [styles.multiline, { lineHeight }],
              inputStyle,
            ]}
            {...inputProps}
          />
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    flexGrow: 1,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentFill },
  invalid: { borderColor: colors.error },
  disabled: { opacity: 0.5 },
  inputRow: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    // A margin, because padding scrolls away with long text.
    marginTop: spacing.sm,
    paddingVertical: spacing.sm,
    textAlignVertical: 'top',
  },
  trailing: { justifyContent: 'center', paddingRight: 10 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
  },
}));
