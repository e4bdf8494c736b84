import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Track } from '@/api/types';
import { Icon, Skeleton, Text } from '@/components';
import { formatDuration } from '@/lib/formatDuration';
import { radii, spacing } from '@/theme';

import { isActiveStatus, useTrackStatus } from './playerStore';
import { TrackCover } from './TrackCover';
import { TrackPressable } from './TrackPressable';

const COVER_SIZE = 52;

interface TrackRowProps {
  track: Track;
  /** Defaults to the track's title. */
  title?: string;
  subtitle: string;
  onPress: () => void;
}

export function TrackRow({
  track,
  title = track.title,
  subtitle,
  onPress,
}: TrackRowProps): ReactNode {
  const status = useTrackStatus(track.id);
  return (
    <TrackPressable
      status={status}
      title={title}
      subtitle={subtitle}
      onPress={onPress}
      style={styles.row}
    >
      <TrackCover track={track} size={COVER_SIZE} radius={radii.thumbnail} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={status ? 'accent' : 'text'} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {isActiveStatus(status) ? (
        <Icon name="volume-high" color="accent" />
      ) : (
        <Text variant="caption" color="textSecondary">
          {formatDuration(track.durationSec)}
        </Text>
      )}
    </TrackPressable>
  );
}

export function TrackRowSkeleton(): ReactNode {
  return (
    <View style={styles.row}>
      <Skeleton width={COVER_SIZE} height={COVER_SIZE} radius={radii.thumbnail} />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <Skeleton width="60%" />
        <Skeleton width="35%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  skeletonTexts: { gap: spacing.sm },
});
