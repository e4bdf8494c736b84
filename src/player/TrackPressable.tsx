import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { PressableScale } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';

import { isActiveStatus, type PlaybackStatus } from './playerStore';

interface TrackPressableProps {
  /** Null for a track that is not the current one. */
  status: PlaybackStatus | null;
  /** Named in the label, where a screen has several tracks. */
  title?: string;
  subtitle?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control that plays or pauses a track. Offline, it is enabled only for the loaded track. */
export function TrackPressable({
  status,
  title,
  subtitle,
  onPress,
  style,
  children,
}: TrackPressableProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const action = isActiveStatus(status) ? 'pause' : 'play';
  const isLoaded = status !== null && status !== 'failed';
  return (
    <PressableScale
      accessibilityLabel={title ? t(`player.${action}Title`, { title }) : t(`player.${action}`)}
      accessibilityHint={subtitle}
      aria-busy={status === 'buffering'}
      isDisabled={isOffline && !isLoaded}
      onPress={() => onPress()}
      style={style}
    >
      {children}
    </PressableScale>
  );
}
