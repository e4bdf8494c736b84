import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { applyOpacity, createStylesHook, fixedColors, radii } from '@/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { PressableScale } from './PressableScale';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const THUMB_INSET = 2;
const TOGGLE_DURATION_MS = 160;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, for thumbs and screen readers alike. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onValueChange,
  isDisabled,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));
  const indicator = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );

  return (
    <PressableScale
      role="switch"
      aria-checked={value}
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      isDisabled={isDisabled}
      onPress={() => onValueChange(!value)}
    >
      <ListRow title={title} subtitle={subtitle} icon={icon} trailing={indicator} />
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.textSecondary, 0.4),
  },
  activeTrack: { backgroundColor: fixedColors.actionGradient[1] },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: fixedColors.white,
  },
}));
