import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { pausePlayback } from '@/player/playback';
import { isActiveStatus, usePlayerStore } from '@/player/playerStore';

interface VideoClipPlayerProps {
  uri: string;
  onError: () => void;
}

export function VideoClipPlayer({ uri, onError }: VideoClipPlayerProps): ReactNode {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);

  // The clip and a song never sound together: whichever starts pauses the other.
  useEffect(() => {
    pausePlayback();
    player.play();
    return usePlayerStore.subscribe(({ status }) => {
      if (isActiveStatus(status)) player.pause();
    });
  }, [player]);

  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (isPlaying) pausePlayback();
  });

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
