import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  applyOpacity,
  fixedColors,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useTheme,
  type Gradient,
} from '@/theme';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'pro' | 'secondary' | 'ghost' | 'danger';

interface ButtonAppearance {
  contentColor: string;
  gradient?: Gradient;
  frame?: ViewStyle;
}

interface ButtonProps {
  /** Also the accessibility label, unless `accessibilityLabel` is set. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` is the pill that sits in headers and cards. */
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function useButtonAppearance(variant: ButtonVariant, isDisabled: boolean): ButtonAppearance {
  const { colors } = useTheme();
  const createFrame = (borderTint: string, backgroundColor: string): ViewStyle => ({
    borderWidth: 1,
    borderColor: applyOpacity(borderTint, 0.2),
    backgroundColor,
  });

  // A faded gradient looks muddy, so a disabled button loses it.
  if (isDisabled && (variant === 'primary' || variant === 'pro'))
    return {
      contentColor: colors.text,
      frame: { backgroundColor: applyOpacity(colors.primaryText, 0.28) },
    };

  switch (variant) {
    case 'primary':
      return { contentColor: fixedColors.ink, gradient: fixedColors.actionGradient };
    case 'pro':
      return { contentColor: fixedColors.white, gradient: fixedColors.proGradient };
    case 'secondary':
      return { contentColor: colors.text, frame: createFrame(colors.primaryText, colors.control) };
    case 'danger':
      return {
        contentColor: colors.error,
        frame: createFrame(colors.error, applyOpacity(colors.error, 0.08)),
      };
    case 'ghost':
      return { contentColor: colors.accent };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  accessibilityLabel = label,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { contentColor, gradient, frame } = useButtonAppearance(variant, props.isDisabled ?? false);
  const iconSize = size === 'small' ? 16 : 18;

  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[size], frame, style]}
      {...props}
    >
      {gradient && <GradientFill colors={gradient} />}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={iconSize} tint={contentColor} />}
        <Text
          variant={size === 'small' ? 'label' : 'button'}
          align="center"
          style={[styles.label, { color: contentColor }]}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={iconSize} tint={contentColor} />}
      </View>
      {isLoading && <ActivityIndicator color={contentColor} style={StyleSheet.absoluteFill} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: 50, borderRadius: radii.button },
  small: { minHeight: MIN_TOUCH_TARGET, borderRadius: radii.full },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
