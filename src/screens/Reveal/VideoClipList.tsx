import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Asset } from '@/api/assets';
import { resolveMediaUrl } from '@/api/mediaUrl';
import { Button, GradientFill, Icon, PressableScale } from '@/components';
import { useTranslation } from '@/i18n';
import { createStylesHook, fixedColors, radii, spacing } from '@/theme';

import { MediaCarousel } from './MediaCarousel';
import { useStorySharing } from './useStorySharing';
import { VideoClipPlayer } from './VideoClipPlayer';

const CLIP_WIDTH = 234;
const PLAY_BUTTON_SIZE = 64;

/** Shows posters, and creates a player only for the clip that the user taps. */
export function VideoClipList({ clips }: { clips: Asset[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { shareMedia } = useStorySharing();
  const [playingClipId, setPlayingClipId] = useState<string | null>(null);
  if (!isFocused && playingClipId !== null) setPlayingClipId(null);

  function renderClip({ id, url, posterUrl }: Asset) {
    if (!url) return null;
    return (
      <>
        <View style={styles.frame}>
          {id === playingClipId ? (
            <VideoClipPlayer uri={resolveMediaUrl(url)} onError={() => setPlayingClipId(null)} />
          ) : (
            <PressableScale
              accessibilityLabel={t('reveal.clip.play')}
              onPress={() => setPlayingClipId(id)}
              style={styles.poster}
            >
              {posterUrl && (
                <Image
                  source={{ uri: resolveMediaUrl(posterUrl) }}
                  style={StyleSheet.absoluteFill}
                />
              )}
              <View style={styles.playButton}>
                <GradientFill colors={fixedColors.actionGradient} />
                <Icon name="play" size={28} tint={fixedColors.ink} />
              </View>
            </PressableScale>
          )}
        </View>
        <Button
          variant="secondary"
          size="small"
          icon="share-outline"
          label={t('reveal.clip.share')}
          onPress={() => shareMedia(url)}
        />
      </>
    );
  }

  return (
    <MediaCarousel
      title={t('reveal.clip.title')}
      items={clips}
      itemWidth={CLIP_WIDTH}
      getKey={(clip) => clip.id}
      renderItem={renderClip}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    aspectRatio: 9 / 16,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 3,
    overflow: 'hidden',
    borderRadius: radii.full,
  },
}));
