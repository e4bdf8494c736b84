import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Asset } from '@/api/assets';
import { resolveMediaUrl } from '@/api/mediaUrl';
import { CoverImage, IconButton, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { radii, spacing } from '@/theme';

import { MediaCarousel } from './MediaCarousel';
import { useStorySharing } from './useStorySharing';

const IMAGE_WIDTH_RATIO = 0.76;

export function IllustrationGallery({ images }: Pick<Asset, 'images'>): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { shareMedia } = useStorySharing();
  return (
    <MediaCarousel
      title={t('reveal.gallery.title')}
      items={images}
      itemWidth={Math.round(width * IMAGE_WIDTH_RATIO)}
      getKey={(image) => image.url}
      renderItem={({ url, caption }, index) => (
        <>
          <CoverImage uri={resolveMediaUrl(url)} radius={radii.card} />
          <Text
            variant="narratorSmall"
            color="textSecondary"
            numberOfLines={3}
            style={styles.caption}
          >
            {caption}
          </Text>
          <IconButton
            icon="share-outline"
            variant="overlay"
            accessibilityLabel={t('reveal.gallery.share', { position: index + 1 })}
            onPress={() => shareMedia(url)}
            style={styles.share}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  share: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
