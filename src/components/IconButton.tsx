import type { ReactNode } from 'react';

import {
  applyOpacity,
  createStylesHook,
  fixedColors,
  MIN_TOUCH_TARGET,
  radii,
  type ColorName,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface IconButtonProps extends Omit<PressableScaleProps, 'children' | 'onPress'> {
  icon: IconName;
  onPress: () => void;
  /** `overlay` stays legible on artwork. */
  variant?: 'surface' | 'round' | 'plain' | 'overlay';
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  onPress,
  variant = 'surface',
  color = 'primaryText',
  iconSize = 22,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const tint = variant === 'overlay' ? fixedColors.white : undefined;
  return (
    <PressableScale
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} tint={tint} />
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  surface: { backgroundColor: colors.control },
  round: { backgroundColor: colors.control, borderRadius: radii.full },
  plain: { borderWidth: 0 },
  overlay: {
    backgroundColor: applyOpacity(fixedColors.ink, 0.8),
    borderColor: applyOpacity(fixedColors.white, 0.2),
  },
}));
