import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Track } from '@/api/types';
import { Text } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { formatDuration } from '@/lib/formatDuration';
import { MIN_TOUCH_TARGET } from '@/theme';

import { seekPlayback } from './playback';
import { useProgressStore } from './playerStore';
import { Waveform } from './Waveform';

const WAVEFORM_HEIGHT = 32;
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_STEP_SEC = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The waveform of the current track: tap or drag it to seek. */
export function SeekBar({ track }: { track: Track }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const elapsedSec = useProgressStore((state) => Math.floor(state.positionSec));
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const { durationSec } = track;

  const clampPosition = (positionSec: number) => Math.min(Math.max(positionSec, 0), durationSec);
  const getPosition = (x: number) => clampPosition((x / width) * durationSec);
  const shownSec = clampPosition(draggedSec ?? elapsedSec);

  const drag = Gesture.Pan()
    .withTestId('seek-drag')
    .enabled(!isOffline)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDraggedSec(getPosition(x)))
    .onEnd(({ x }, isSuccess) => isSuccess && seekPlayback(getPosition(x)))
    .onFinalize(() => setDraggedSec(null));
  const tap = Gesture.Tap()
    .enabled(!isOffline)
    .runOnJS(true)
    .onEnd(({ x }, isSuccess) => isSuccess && seekPlayback(getPosition(x)));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    if (!isOffline) seekPlayback(clampPosition(elapsedSec + direction * ACCESSIBILITY_STEP_SEC));
  }

  const position = formatDuration(shownSec);
  const duration = formatDuration(durationSec);
  return (
    <View>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          // On iOS, `role="slider"` does not give VoiceOver the adjustable trait.
          accessibilityRole="adjustable"
          aria-label={t('player.position')}
          aria-disabled={isOffline}
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={t('player.positionValue', { position, duration })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <Waveform
            peaks={track.waveformPeaks}
            progress={shownSec / durationSec}
            height={WAVEFORM_HEIGHT}
          />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.times}>
        <Text
          variant="caption"
          color={draggedSec === null ? 'textSecondary' : 'accent'}
          style={styles.time}
        >
          {position}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {duration}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -2 },
  time: { fontVariant: ['tabular-nums'] },
});
