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
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;

  return (
    <SwipeDownArea isEnabled={!areLyricsExpanded} onDismiss={onClose}>
      <Screen
        area="radio"
        isScrollable={false}
        contentStyle={[styles.content, { gap: isCompact ? spacing.sm : spacing.lg }]}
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
        <TrackHeading track={track} isCompact={isCompact}>
          {isCompact && (
            <IconButton
              variant="plain"
              color="text"
              icon="book-outline"
              iconSize={24}
              accessibilityLabel={t('player.readStory')}
              onPress={onReadStory}
            />
          )}
        </TrackHeading>
        {!areLyricsExpanded && !isLargeText && (
          <LyricsPreview trackId={track.id} rowCount={isCompact ? 2 : 3} />
        )}
        <View>
          <SeekBar track={track} />
          <View style={styles.controls}>
            <IconButton
              variant="plain"
              color="textSecondary"
              icon={areLyricsExpanded ? 'image-outline' : 'mic-outline'}
              accessibilityLabel={t(
                areLyricsExpanded ? 'player.lyrics.hide' : 'player.lyrics.show',
              )}
              isDisabled={!areLyricsExpanded && !lyrics?.length}
              onPress={() => setAreLyricsExpanded(!areLyricsExpanded)}
            />
            <TransportControls playButtonSize={isCompact ? 56 : 72} />
            <VersionsButton track={track} />
          </View>
        </View>
        {!isCompact && (
          <Button
            variant="secondary"
            size="small"
            icon="book-outline"
            label={t('player.readStory')}
            onPress={onReadStory}
            style={styles.readStory}
          />
        )}
      </Screen>
    </SwipeDownArea>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  // The margin aligns the outer icons, not their touch targets, with the seek bar.
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  readStory: { alignSelf: 'center' },
});
