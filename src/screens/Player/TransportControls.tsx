import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { togglePlayback } from '@/player/playback';
import { PlayButton } from '@/player/PlayButton';
import { usePlayerStore } from '@/player/playerStore';
import { SkipButton } from '@/player/SkipButton';
import { useTheme } from '@/theme';

const SKIP_ICON_SIZE = 28;

export function TransportControls({ playButtonSize }: { playButtonSize: number }): ReactNode {
  const { colors } = useTheme();
  const status = usePlayerStore((state) => state.status);
  return (
    <View style={styles.row}>
      <SkipButton direction="previous" iconSize={SKIP_ICON_SIZE} />
      <PlayButton
        status={status}
        size={playButtonSize}
        fill={[colors.text, colors.text]}
        iconColor={colors.background}
        onPress={togglePlayback}
      />
      <SkipButton direction="next" iconSize={SKIP_ICON_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
