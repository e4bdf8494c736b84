import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { LyricLine } from '@/api/tracks';
import { PressableScale, Text } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { seekPlayback } from '@/player/playback';
import { SungLine, useActiveLineIndex } from '@/player/SungLine';
import { createStylesHook, MIN_TOUCH_TARGET, spacing } from '@/theme';

/** After the listener scrolls, the view stops following the song for this long. */
const MANUAL_SCROLL_HOLD_MS = 4000;

/** Every line of the current track. The view follows the song, and a tap seeks to a line. */
export function FullLyrics({ lyrics }: { lyrics: LyricLine[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const activeIndex = useActiveLineIndex(lyrics);
  const scrollViewRef = useRef<ScrollView>(null);
  const lineOffsetsRef = useRef<number[]>([]);
  const lastDragAtRef = useRef(0);

  function scrollToLine(index: number) {
    if (Date.now() - lastDragAtRef.current < MANUAL_SCROLL_HOLD_MS) return;
    // The previous line stays in view, above the one being sung.
    scrollViewRef.current?.scrollTo({ y: lineOffsetsRef.current[index - 1] ?? 0 });
  }

  useEffect(() => scrollToLine(activeIndex), [activeIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      showsVerticalScrollIndicator={false}
      onScrollBeginDrag={() => (lastDragAtRef.current = Date.now())}
      style={styles.scroller}
    >
      {lyrics.map((line, index) => (
        <PressableScale
          key={line.startMs}
          accessibilityLabel={line.text}
          accessibilityHint={t('player.lyrics.seekHint')}
          onPress={isOffline ? undefined : () => seekPlayback(line.startMs / 1000)}
          onLayout={({ nativeEvent }) => {
            lineOffsetsRef.current[index] = nativeEvent.layout.y;
            if (index === activeIndex - 1) scrollToLine(activeIndex);
          }}
          style={[
            styles.line,
            index > 0 && line.section !== lyrics[index - 1]?.section && styles.sectionStart,
          ]}
        >
          {index === activeIndex ? (
            <SungLine line={line} variant="lyric" />
          ) : (
            <Text variant="lyric" color="textSecondary">
              {line.text}
            </Text>
          )}
        </PressableScale>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scroller: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  line: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, paddingVertical: 6 },
  sectionStart: { marginTop: spacing.lg },
}));
