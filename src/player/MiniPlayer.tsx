import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PressableScale, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { createStylesHook, MIN_TOUCH_TARGET, radii, spacing, useTheme } from '@/theme';

import { getCoverColor } from './coverColor';
import { togglePlayback } from './playback';
import { PlayButton } from './PlayButton';
import { selectCurrentTrack, usePlayerStore, useProgressStore } from './playerStore';
import { SkipButton } from './SkipButton';
import { TrackCover } from './TrackCover';
import { formatByline, formatTrackSummary } from './trackLabels';

const COVER_SIZE = 40;
const MAX_FONT_SCALE = 1.3;

function ProgressLine({ durationSec }: { durationSec: number }) {
  const styles = useStyles();
  const percent = useProgressStore(({ positionSec }) =>
    Math.min(Math.round((positionSec / durationSec) * 200) / 2, 100),
  );
  return (
    <View style={styles.progressTrack}>
      <View style={[styles.progressFill, { width: `${percent}%` }]} />
    </View>
  );
}

export function MiniPlayer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const theme = useTheme();
  const styles = useStyles();
  const track = usePlayerStore(selectCurrentTrack);
  const status = usePlayerStore((state) => state.status);
  const backgroundColor = useMemo(() => track && getCoverColor(track, theme), [track, theme]);

  if (!track) return null;
  return (
    <View testID="mini-player" style={[styles.bar, { backgroundColor }]}>
      <PressableScale
        accessibilityLabel={t('player.open', { title: track.title })}
        onPress={() => navigation.navigate('Player')}
        style={styles.track}
      >
        <TrackCover track={track} size={COVER_SIZE} radius={spacing.sm} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {track.title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatTrackSummary(track, formatByline(track))}
          </Text>
        </View>
      </PressableScale>
      <PlayButton
        status={status}
        size={MIN_TOUCH_TARGET}
        iconColor={theme.colors.text}
        onPress={togglePlayback}
      />
      <SkipButton direction="next" iconSize={20} />
      <ProgressLine durationSec={track.durationSec} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.sm,
    marginVertical: 6,
    paddingRight: spacing.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  track: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  texts: { flex: 1 },
  progressTrack: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 2,
    backgroundColor: colors.track,
  },
  progressFill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accentFill },
}));
