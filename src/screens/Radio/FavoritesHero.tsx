import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Track } from '@/api/types';
import { Button, Skeleton, SkeletonGroup } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { TrackCover } from '@/player/TrackCover';
import { radii, spacing } from '@/theme';

const COVER_SIZE = 132;
const BUTTON_WIDTH = 180;

/** In drawing order, so the first track lies on top. */
const COVER_LAYOUTS = [
  { trackIndex: 2, transform: [{ translateX: 74 }, { rotate: '9deg' }, { scale: 0.82 }] },
  { trackIndex: 1, transform: [{ translateX: -74 }, { rotate: '-9deg' }, { scale: 0.82 }] },
  { trackIndex: 0, transform: [] },
];

interface FavoritesHeroProps {
  tracks: Track[];
  onPlayAll: () => void;
}

export function FavoritesHero({ tracks, onPlayAll }: FavoritesHeroProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <View style={styles.hero}>
      <View style={styles.covers}>
        {COVER_LAYOUTS.map(({ trackIndex, transform }) => {
          const track = tracks[trackIndex];
          return (
            track && (
              <View key={track.id} style={[StyleSheet.absoluteFill, { transform }]}>
                <TrackCover track={track} size={COVER_SIZE} radius={radii.button} />
              </View>
            )
          );
        })}
      </View>
      <Button
        icon="play"
        label={t('radio.favorites.playAll')}
        isDisabled={isOffline}
        onPress={onPlayAll}
        style={styles.button}
      />
    </View>
  );
}

export function FavoritesHeroSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.hero}>
      <Skeleton width={COVER_SIZE} height={COVER_SIZE} radius={radii.button} />
      <Skeleton width={BUTTON_WIDTH} height={50} radius={radii.button} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  covers: { width: COVER_SIZE, height: COVER_SIZE },
  button: { minWidth: BUTTON_WIDTH },
});
