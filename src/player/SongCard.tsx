import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Track } from '@/api/types';
import { Card, IconButton, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { formatDuration } from '@/lib/formatDuration';
import { fixedColors, spacing } from '@/theme';

import { LyricsPreview } from './LyricsPreview';
import { selectTrack } from './playback';
import { PlayButton } from './PlayButton';
import { useTrackStatus } from './playerStore';
import { SeekBar } from './SeekBar';
import { formatVersionName } from './trackLabels';
import { Waveform } from './Waveform';

const PLAY_BUTTON_SIZE = 52;
const WAVEFORM_HEIGHT = 26;

interface SongCardProps {
  track: Track;
  /** Every track of the story, which becomes the queue. */
  versions: Track[];
}

/** A song on the Reveal. As the current track, it also shows the seek bar and the lyrics. */
export function SongCard({ track, versions }: SongCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useTrackStatus(track.id);
  const isCurrent = status !== null;
  const versionName = formatVersionName(track);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PlayButton
          status={status}
          title={versionName}
          size={PLAY_BUTTON_SIZE}
          fill={fixedColors.actionGradient}
          iconColor={fixedColors.ink}
          onPress={() => selectTrack(track, versions, { kind: 'story' })}
        />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
              {versionName}
            </Text>
            {!isCurrent && (
              <Text variant="caption" color="textSecondary">
                {formatDuration(track.durationSec)}
              </Text>
            )}
          </View>
          {isCurrent ? (
            <SeekBar track={track} />
          ) : (
            <Waveform peaks={track.waveformPeaks} progress={0} height={WAVEFORM_HEIGHT} />
          )}
        </View>
      </View>
      {isCurrent && (
        <View style={styles.row}>
          <View style={styles.details}>
            <LyricsPreview trackId={track.id} rowCount={2} />
          </View>
          <IconButton
            variant="round"
            icon="expand-outline"
            iconSize={18}
            accessibilityLabel={t('player.open', { title: track.title })}
            onPress={() => navigation.navigate('Player')}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingRight: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
