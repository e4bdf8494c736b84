import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { GradientFill, Icon } from '@/components';
import { radii, type Gradient } from '@/theme';

import type { PlaybackStatus } from './playerStore';
import { TrackPressable } from './TrackPressable';

const MIN_ICON_SIZE = 24;
const ICON_SIZE_RATIO = 0.42;

interface PlayButtonProps {
  status: PlaybackStatus | null;
  title?: string;
  onPress: () => void;
  size: number;
  iconColor: string;
  fill?: Gradient;
}

export function PlayButton({ size, iconColor, fill, ...props }: PlayButtonProps): ReactNode {
  const iconSize = Math.max(size * ICON_SIZE_RATIO, MIN_ICON_SIZE);

  function renderIcon() {
    if (props.status === 'buffering') return <ActivityIndicator color={iconColor} />;
    if (props.status === 'playing') return <Icon name="pause" size={iconSize} tint={iconColor} />;
    return (
      <View style={styles.opticalOffset}>
        <Icon name="play" size={iconSize} tint={iconColor} />
      </View>
    );
  }

  return (
    <TrackPressable {...props} style={[styles.button, { width: size, height: size }]}>
      {fill && <GradientFill colors={fill} />}
      {renderIcon()}
    </TrackPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  opticalOffset: { paddingLeft: 3 },
});
