import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveMediaUrl } from '@/api/mediaUrl';
import type { Room } from '@/api/types';
import { CoverImage, LiveIndicator, ProgressRing, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { isLockedByOther } from '@/lib/roomStatus';
import { WriterSummary } from '@/screens/Write/WriterSummary';
import { radii, spacing } from '@/theme';

export const RING_SIZE = 188;

export function ProgressSummary({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const { sentenceCount, cap } = room;

  return (
    <View style={styles.summary}>
      <ProgressRing
        progress={sentenceCount / cap}
        size={RING_SIZE}
        strokeWidth={11}
        accessibilityLabel={t('common.sentenceProgress', { sentenceCount, cap })}
      >
        <Text variant="display" maxFontSizeMultiplier={1.1}>
          {sentenceCount}
          <Text
            variant="headline"
            color="textSecondary"
            maxFontSizeMultiplier={1.1}
            style={styles.cap}
          >
            /{cap}
          </Text>
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {t('progress.remaining', { count: cap - sentenceCount })}
        </Text>
      </ProgressRing>
      <Text variant="story" align="center">
        {room.seedText}
      </Text>
      {room.seedMediaUrl && (
        <CoverImage
          uri={resolveMediaUrl(room.seedMediaUrl)}
          size={120}
          radius={radii.button}
          accessibilityLabel={t('write.seed.photoLabel')}
        />
      )}
      <View style={styles.writers}>
        <WriterSummary names={room.writerNames} count={room.participantCount} />
        {isLockedByOther(room) && <LiveIndicator label={t('write.someoneWriting')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  // A nested line height would replace that of the enclosing text.
  cap: { lineHeight: undefined },
  writers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
