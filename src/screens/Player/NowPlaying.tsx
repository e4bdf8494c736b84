import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTrackQuery } from '@/api/tracks';
import type { Track } from '@/api/types';
import { Button, IconButton, Screen, StackHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { getCoverColor } from '@/player/coverColor';
import { LyricsPreview } from '@/player/LyricsPreview';
import { usePlayerStore } from '@/player/playerStore';
import { SeekBar } from '@/player/SeekBar';
import { spacing, useIsLargeText, useTheme } from '@/theme';

import { CoverStage } from './CoverStage';
import { FullLyrics } from './FullLyrics';
import { PlayerMenu } from './PlayerMenu';
import { SwipeDownArea } from './SwipeDownArea';
import { TrackHeading } from './TrackHeading';
import { TransportControls } from './TransportControls';
import { VersionsButton } from './VersionsButton';

const MIN_REGULAR_HEIGHT = 700;
const LAYOUTS = {
  regular: { gap: spacing.lg, titleLineCount: 2, lyricRowCount: 3, playButtonSize: 72 },
  compact: { gap: spacing.sm, titleLineCount: 1, lyricRowCount: 2, playButtonSize: 56 },
};

interface NowPlayingProps {
  track: Track;
  onClose: () => void;
  onReadStory: () => void;
}

export function NowPlaying({ track, onClose, onReadStory }: NowPlayingProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme('radio');
  const { height, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const sourceKind = usePlayerStore((state) => state.source.kind);
  const lyrics = useTrackQuery(track.id).data?.lyrics;
  const [areLyricsExpanded, setAreLyricsExpanded] = useState(false);
  const layout = height / fontScale >= MIN_REGULAR_HEIGHT ? LAYOUTS.regular : LAYOUTS.compact;

  return (
    <SwipeDownArea isEnabled={!areLyricsExpanded} onDismiss={onClose}>
      <Screen
        area="radio"
        isScrollable={false}
        contentStyle={[styles.content, { gap: layout.gap }]}
        backdrop={
          <LinearGradient
            colors={[getCoverColor(track, theme), theme.colors.background]}
            locations={[0.15, 1]}
            style={StyleSheet.absoluteFill}
          />
        }
        header={
          <StackHeader
            title={t('player.title')}
            eyebrow={t(`player.sources.${sourceKind}`)}
            backIcon="chevron-down"
            trailing={<PlayerMenu currentTrack={track} />}
          />
        }
      >
        {areLyricsExpanded && lyrics?.length ? (
          <FullLyrics key={track.id} lyrics={lyrics} />
        ) : (
          <CoverStage track={track} />
        )}
        <TrackHeading track={track} titleLineCount={layout.titleLineCount} />
        {!areLyricsExpanded && !isLargeText && (
          <LyricsPreview trackId={track.id} rowCount={layout.lyricRowCount} />
        )}
        <View style={styles.transport}>
          <SeekBar track={track} />
          <TransportControls playButtonSize={layout.playButtonSize} />
        </View>
        <View style={styles.actions}>
          <IconButton
            variant="round"
            icon={areLyricsExpanded ? 'image-outline' : 'mic-outline'}
            iconSize={20}
            accessibilityLabel={t(areLyricsExpanded ? 'player.lyrics.hide' : 'player.lyrics.show')}
            isDisabled={!areLyricsExpanded && !lyrics?.length}
            onPress={() => setAreLyricsExpanded(!areLyricsExpanded)}
          />
          <Button
            variant="secondary"
            size="small"
            icon="book-outline"
            label={t('player.readStory')}
            onPress={onReadStory}
            style={styles.readStory}
          />
          <VersionsButton track={track} />
        </View>
      </Screen>
    </SwipeDownArea>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  transport: { marginBottom: spacing.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  readStory: { flexShrink: 1 },
});
