import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Track } from '@/api/types';
import { Icon, Skeleton, Text } from '@/components';
import { isActiveStatus, useTrackStatus } from '@/player/playerStore';
import { TrackCover } from '@/player/TrackCover';
import { formatPlayCount, formatVersionName } from '@/player/trackLabels';
import { TrackPressable } from '@/player/TrackPressable';
import { radii, spacing } from '@/theme';

const TILE_SIZE = 148;

/** A tile has room for one label, so the most specific one is shown. */
function formatCategory(track: Track): string {
  if (track.styleName !== null) return formatVersionName(track);
  return track.writerCount === 0 ? t('radio.starter') : t(`common.moods.${track.mood}`);
}

export function TrendingTile({ track, onPress }: { track: Track; onPress: () => void }): ReactNode {
  const status = useTrackStatus(track.id);
  const subtitle = `${formatCategory(track)} · ${formatPlayCount(track.plays)}`;

  return (
    <TrackPressable
      status={status}
      title={track.title}
      subtitle={subtitle}
      onPress={onPress}
      style={styles.tile}
    >
      <TrackCover track={track} size={TILE_SIZE} radius={radii.button} />
      <View style={styles.titleRow}>
        {isActiveStatus(status) && <Icon name="volume-high" size={16} color="accent" />}
        <Text
          variant="bodyStrong"
          color={status ? 'accent' : 'text'}
          numberOfLines={1}
          style={styles.title}
        >
          {track.title}
        </Text>
      </View>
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
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
  title: { flex: 1 },
});
