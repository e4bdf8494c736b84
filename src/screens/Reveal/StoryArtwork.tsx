import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { resolveMediaUrl } from '@/api/mediaUrl';
import type { Reveal } from '@/api/reveals';
import { GradientFill, Icon } from '@/components';
import { useTranslation } from '@/i18n';
import { applyOpacity, fixedColors, useTheme } from '@/theme';

import { ArtworkFrame } from './ArtworkFrame';
import { ComposingArtwork } from './ComposingArtwork';

const FADE_IN_DURATION_MS = 400;
/** Keeps the light status bar legible on bright artwork. */
const STATUS_BAR_SCRIM = [
  applyOpacity(fixedColors.ink, 0.6),
  applyOpacity(fixedColors.ink, 0),
] as const;

export function StoryArtwork({ reveal, title }: { reveal: Reveal; title: string }): ReactNode {
  const { t } = useTranslation();
  const { heroGradient } = useTheme();

  if (reveal.artworkUrl) {
    return (
      <ArtworkFrame>
        <Image
          accessible
          accessibilityLabel={t('reveal.cover', { title })}
          source={{ uri: resolveMediaUrl(reveal.artworkUrl) }}
          placeholder={reveal.placeholderHash ? { thumbhash: reveal.placeholderHash } : undefined}
          placeholderContentFit="cover"
          // The bottom of the artwork is left empty for the title.
          contentPosition="top"
          transition={FADE_IN_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient colors={STATUS_BAR_SCRIM} style={styles.scrim} />
      </ArtworkFrame>
    );
  }
  if (reveal.coverStatus === 'failed') {
    return (
      <ArtworkFrame>
        <GradientFill colors={heroGradient} />
        <Icon name="book-outline" size={72} color="accent" />
      </ArtworkFrame>
    );
  }
  return (
    <ArtworkFrame>
      <ComposingArtwork />
    </ArtworkFrame>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, height: 100, pointerEvents: 'none' },
});
