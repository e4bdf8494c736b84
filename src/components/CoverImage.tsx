import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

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
  style?: StyleProp<ViewStyle>;
}

export function CoverImage({
  uri,
  placeholderHash,
  size = '100%',
  radius = radii.thumbnail,
  accessibilityLabel,
  style,
}: CoverImageProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width: size, borderRadius: radius }, style]}>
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
  image: { position: 'absolute', inset: 0 },
}));
