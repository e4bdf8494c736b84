import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Track } from '@/api/types';
import { Card, Icon, Text } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { formatDuration } from '@/lib/formatDuration';
import { getCoverColor } from '@/player/coverColor';
import { selectTrack } from '@/player/playback';
import { isActiveStatus, useTrackStatus } from '@/player/playerStore';
import { TrackCover } from '@/player/TrackCover';
import { formatTrackSummary } from '@/player/trackLabels';
import { radii, spacing, useTheme } from '@/theme';

interface ListenCardProps {
  track: Track;
  /** Every track of the story, which becomes the queue. */
  versions: Track[];
}

/** Offers the song again after the recap, where the reader has left the song card far above. */
export function ListenCard({ track, versions }: ListenCardProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isActive = isActiveStatus(useTrackStatus(track.id));
  const title = t(isActive ? 'player.title' : 'reveal.listen');

  function openPlayer(): void {
    if (!isActive) selectTrack(track, versions, { kind: 'story' });
    navigation.navigate('Player');
  }

  return (
    <Card
      accessibilityLabel={title}
      isDisabled={isOffline && !isActive}
      onPress={openPlayer}
      style={[styles.card, { backgroundColor: getCoverColor(track, theme) }]}
    >
      <TrackCover track={track} size={64} radius={radii.thumbnail} />
      <View style={styles.texts}>
        <Text variant="section">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {formatTrackSummary(track, formatDuration(track.durationSec))}
        </Text>
      </View>
      <Icon name={isActive ? 'volume-high' : 'play-circle'} size={isActive ? 28 : 52} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
