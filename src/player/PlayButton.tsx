import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { GradientFill, Icon, PressableScale } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { radii, type Gradient } from '@/theme';

import { isActiveStatus, type PlaybackStatus } from './playerStore';

interface PlayButtonProps {
  /** Null for a track that is not the current one. */
  status: PlaybackStatus | null;
  onPress: () => void;
  size: number;
  iconColor: string;
  fill?: Gradient;
  /** Named in the label, where a screen has several play buttons. */
  title?: string;
}

export function PlayButton({
  status,
  onPress,
  size,
  iconColor,
  fill,
  title,
}: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const action = isActiveStatus(status) ? 'pause' : 'play';
  const isLoaded = status !== null && status !== 'failed';
  const iconSize = Math.max(size * 0.42, 24);

  return (
    <PressableScale
      accessibilityLabel={title ? t(`player.${action}Title`, { title }) : t(`player.${action}`)}
      aria-busy={status === 'buffering'}
      isDisabled={isOffline && !isLoaded}
      onPress={() => onPress()}
      // Centres the play triangle optically.
      style={[styles.button, { width: size, height: size, paddingLeft: action === 'play' ? 3 : 0 }]}
    >
      {fill && <GradientFill colors={fill} />}
      {status === 'buffering' ? (
        <ActivityIndicator color={iconColor} />
      ) : (
        <Icon name={action} size={iconSize} tint={iconColor} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
});
