import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { createStylesHook, radii } from '@/theme';

import { Icon } from './Icon';

const FADE_DURATION_MS = 200;

interface CoverImageProps {
  /** An absolute URL. Without one, a note icon is drawn. */
  uri: string | null | undefined;
  /** A Base64 ThumbHash, drawn until the image loads. */
  placeholderHash?: string | null;
  /** The side of the square. */
  size?: DimensionValue;
  radius?: number;
  /** Omit it where adjacent text names the story. */
  accessibilityLabel?: string;
}

export function CoverImage({
  uri,
  placeholderHash,
  size = '100%',
  radius = radii.thumbnail,
  accessibilityLabel,
}: CoverImageProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width: size, borderRadius: radius }]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          placeholder={placeholderHash ? { thumbhash: placeholderHash } : undefined}
          placeholderContentFit="cover"
          transition={FADE_DURATION_MS}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel}
          style={styles.image}
        />
      ) : (
        <Icon name="musical-notes" size={22} color="textSecondary" />
      )}
      <View style={[styles.outline, { borderRadius: radius }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  // Separates a cover from a background of the same color.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
  image: { position: 'absolute', inset: 0 },
}));
