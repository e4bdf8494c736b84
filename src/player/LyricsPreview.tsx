import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTrackQuery, type LyricLine } from '@/api/tracks';
import { Skeleton, SkeletonGroup, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { MAX_FONT_SCALE, spacing, typography } from '@/theme';

import { SungLine, useActiveLineIndex } from './SungLine';

const SCROLL_DURATION_MS = 260;

/** Shows the active line in full, the next lines below it, and the previous one if there is room. */
function ScrollingLyrics({ lyrics, rowCount }: { lyrics: LyricLine[]; rowCount: number }) {
  const activeIndex = useActiveLineIndex(lyrics);
  const [rowHeight, setRowHeight] = useState<number>(typography.story.lineHeight);
  const firstIndex = rowCount > 2 ? Math.max(activeIndex - 1, 0) : activeIndex;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(-firstIndex * rowHeight, { duration: SCROLL_DURATION_MS }) },
    ],
  }));

  return (
    <Animated.View style={[styles.lines, scrollStyle]}>
      {lyrics.map((line, index) =>
        index === activeIndex ? (
          <SungLine key={line.startMs} line={line} maxLineCount={2} />
        ) : (
          <Text
            key={line.startMs}
            aria-hidden
            variant="story"
            color="textSecondary"
            numberOfLines={1}
            onLayout={({ nativeEvent }) => setRowHeight(nativeEvent.layout.height)}
          >
            {line.text}
          </Text>
        ),
      )}
    </Animated.View>
  );
}

/** The lyrics of the current track around the word being sung, in a box of `rowCount` text rows. */
export function LyricsPreview({
  trackId,
  rowCount,
}: {
  trackId: string;
  rowCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { data: track, isFetching } = useTrackQuery(trackId);
  const height = rowCount * typography.story.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  function renderContent() {
    if (track?.lyrics.length) {
      return <ScrollingLyrics key={trackId} lyrics={track.lyrics} rowCount={rowCount} />;
    }
    if (!track && isFetching) {
      return (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton width="80%" height={14} />
          <Skeleton width="55%" height={14} />
        </SkeletonGroup>
      );
    }
    return (
      <Text variant="narratorSmall" color="textSecondary">
        {t(track ? 'player.lyrics.instrumental' : 'player.lyrics.failed')}
      </Text>
    );
  }

  return <View style={[styles.box, { height }]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', overflow: 'hidden' },
  lines: { position: 'absolute', top: 0, left: 0, right: 0 },
  skeleton: { gap: spacing.md },
});
