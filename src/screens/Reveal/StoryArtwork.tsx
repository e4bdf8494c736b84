import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { resolveMediaUrl } from '@/api/mediaUrl';
import type { Reveal } from '@/api/reveals';
import { GradientFill, RecordSleeve } from '@/components';
import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';

import { ArtworkFrame } from './ArtworkFrame';
import { ComposingArtwork } from './ComposingArtwork';

const FADE_IN_DURATION_MS = 400;
const ZOOM_DURATION_MS = 1800;
const INITIAL_SCALE = 1.15;

/** Fills its parent, which must clip it. */
function ZoomOutOnMount({ children }: { children: ReactNode }): ReactNode {
  const scale = useSharedValue(INITIAL_SCALE);
  const zoomStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(1, { duration: ZOOM_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [scale]);

  return <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>;
}

export function StoryArtwork({ reveal, title }: { reveal: Reveal; title: string }): ReactNode {
  const { t } = useTranslation();
  const { heroGradient } = useTheme();

  if (reveal.artworkUrl) {
    return (
      <ArtworkFrame>
        <ZoomOutOnMount>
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
        </ZoomOutOnMount>
      </ArtworkFrame>
    );
  }
  if (reveal.coverStatus === 'failed') {
    return (
      <ArtworkFrame>
        <GradientFill colors={heroGradient} />
        <View style={styles.sleeve}>
          <RecordSleeve icon="book-outline" />
        </View>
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
  // Above the frame's fade.
  sleeve: { zIndex: 1 },
});
