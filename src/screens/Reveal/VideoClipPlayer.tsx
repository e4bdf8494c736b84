import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { showToast } from '@/components';
import { useTranslation } from '@/i18n';

interface VideoClipPlayerProps {
  uri: string;
  onError: () => void;
}

export function VideoClipPlayer({ uri, onError }: VideoClipPlayerProps): ReactNode {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);

  useEffect(() => {
    player.play();
  }, [player]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'error') return;
    showToast({ message: t('reveal.clip.failed'), tone: 'error' });
    onError();
  });

  return (
    <VideoView
      testID="video-clip"
      player={player}
      contentFit="cover"
      nativeControls
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
