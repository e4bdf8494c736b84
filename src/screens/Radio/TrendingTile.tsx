import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Track } from '@/api/types';
import { Icon, Skeleton, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { isActiveStatus, useTrackStatus } from '@/player/playerStore';
import { TrackCover } from '@/player/TrackCover';
import { formatPlayCount, formatVersionName } from '@/player/trackLabels';
import { TrackPressable } from '@/player/TrackPressable';
import { applyOpacity, fixedColors, radii, spacing } from '@/theme';

const TILE_SIZE = 148;

export function TrendingTile({ track, onPress }: { track: Track; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const status = useTrackStatus(track.id);
  const subtitle = `${t(`common.moods.${track.mood}`)} · ${formatPlayCount(track.plays)}`;
  const starterLabel = track.writerCount === 0 ? t('radio.starter') : null;
  const coverLabel = track.styleName === null ? starterLabel : formatVersionName(track);

  return (
    <TrackPressable
      status={status}
      title={track.title}
      subtitle={subtitle}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.cover}>
        <TrackCover track={track} size={TILE_SIZE} radius={radii.button} />
        <View style={styles.overlays}>
          {coverLabel !== null && (
            <View style={[styles.pill, styles.labelPill]}>
              <Text variant="micro" numberOfLines={1} style={styles.pillText}>
                {coverLabel}
              </Text>
            </View>
          )}
          {isActiveStatus(status) && (
            <View style={[styles.pill, styles.playingPill]}>
              <Icon name="volume-high" size={15} tint={fixedColors.white} />
            </View>
          )}
        </View>
      </View>
      <Text variant="bodyStrong" color={status ? 'accent' : 'text'} numberOfLines={1}>
        {track.title}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {subtitle}
      </Text>
    </TrackPressable>
  );
}

export function TrendingTileSkeleton(): ReactNode {
  return (
    <View style={[styles.tile, styles.skeleton]}>
      <Skeleton height={TILE_SIZE} radius={radii.button} />
      <Skeleton width="80%" />
      <Skeleton width="50%" height={11} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE },
  skeleton: { gap: 11 },
  cover: { marginBottom: spacing.sm },
  overlays: {
    position: 'absolute',
    top: 6,
    left: 6,
    right: 6,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(fixedColors.ink, 0.8),
  },
  labelPill: { flexShrink: 1 },
  playingPill: { marginLeft: 'auto' },
  pillText: { color: fixedColors.white },
});
