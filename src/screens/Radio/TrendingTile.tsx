import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Track } from '@/api/types';
import { Icon, Skeleton, Text } from '@/components';
import { isActiveStatus, useTrackStatus } from '@/player/playerStore';
import { TrackCover } from '@/player/TrackCover';
import { formatPlayCount, formatVersionName } from '@/player/trackLabels';
import { TrackPressable } from '@/player/TrackPressable';
import { applyOpacity, fixedColors, radii, SCREEN_GUTTER, spacing } from '@/theme';

/** The part of a third tile shows that the shelf scrolls. */
const VISIBLE_TILE_COUNT = 2.35;
const MAX_TILE_SIZE = 180;

function useTileSize(): number {
  const contentWidth = useWindowDimensions().width - SCREEN_GUTTER - 2 * spacing.md;
  return Math.min(Math.round(contentWidth / VISIBLE_TILE_COUNT), MAX_TILE_SIZE);
}

/** A tile has room for one label, so the most specific one is shown. */
function formatCategory(track: Track): string {
  if (track.styleName !== null) return formatVersionName(track);
  return track.writerCount === 0 ? t('radio.starter') : t(`common.moods.${track.mood}`);
}

export function TrendingTile({ track, onPress }: { track: Track; onPress: () => void }): ReactNode {
  const status = useTrackStatus(track.id);
  const size = useTileSize();
  const subtitle = `${formatCategory(track)} · ${formatPlayCount(track.plays)}`;

  return (
    <TrackPressable
      status={status}
      title={track.title}
      subtitle={subtitle}
      onPress={onPress}
      style={{ width: size }}
    >
      <View>
        <TrackCover track={track} size={size} radius={radii.button} />
        <View style={styles.playIndicator}>
          <Icon
            name={isActiveStatus(status) ? 'volume-high' : 'play'}
            size={14}
            tint={fixedColors.white}
          />
        </View>
      </View>
      <Text
        variant="label"
        color={status ? 'accent' : 'text'}
        numberOfLines={1}
        style={styles.title}
      >
        {track.title}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {subtitle}
      </Text>
    </TrackPressable>
  );
}

export function TrendingTileSkeleton(): ReactNode {
  const size = useTileSize();

  return (
    <View style={[styles.skeleton, { width: size }]}>
      <Skeleton height={size} radius={radii.button} />
      <Skeleton width="80%" height={13} />
      <Skeleton width="50%" height={11} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10 },
  playIndicator: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: applyOpacity(fixedColors.ink, 0.8),
  },
  title: { marginTop: spacing.sm },
});
