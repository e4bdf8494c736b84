import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { resolveMediaUrl } from '@/api/mediaUrl';
import type { RoomSummary } from '@/api/types';
import { Card, CoverImage, LiveIndicator, Skeleton, Text } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { formatTimeAgo } from '@/lib/formatTimeAgo';
import { isLockedByOther } from '@/lib/roomStatus';
import { applyOpacity, createStylesHook, spacing } from '@/theme';

import { RoomProgress } from './RoomProgress';
import { SeedLabel } from './SeedLabel';

const TIME_REFRESH_INTERVAL_MS = 30_000;

export const OpenRoomCard = memo(function OpenRoomCard({ room }: { room: RoomSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const now = useNow(TIME_REFRESH_INTERVAL_MS);
  const { sentenceCount, cap } = room;

  function getActivity(): string {
    if (isLockedByOther(room)) return t('write.someoneWriting');
    return room.isLastAuthor ? t('write.youWroteLast') : formatTimeAgo(room.lastSentenceAt, now);
  }
  const activity = getActivity();

  return (
    <Card
      accessibilityLabel={`${room.seedText} ${t('common.sentenceProgress', { sentenceCount, cap })}. ${activity}`}
      accessibilityHint={t('write.cardHint')}
      isDisabled={isOffline}
      onPress={() => navigation.navigate('Turn', { roomId: room.id })}
      style={[styles.card, room.kind === 'daily' && styles.daily]}
    >
      <View style={styles.row}>
        <SeedLabel room={room} />
        {isLockedByOther(room) ? (
          <LiveIndicator label={activity} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {activity}
          </Text>
        )}
      </View>
      <View style={styles.seed}>
        <Text variant="storySmall" numberOfLines={3} style={styles.seedText}>
          {room.seedText}
        </Text>
        {room.seedMediaUrl && <CoverImage uri={resolveMediaUrl(room.seedMediaUrl)} size={56} />}
      </View>
      <RoomProgress room={room} />
    </Card>
  );
});

export function OpenRoomCardSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.skeleton}>
      <Skeleton width="30%" />
      <Skeleton />
      <Skeleton width="70%" />
      <Skeleton height={5} />
      <Skeleton width="35%" height={24} radius={12} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.sm },
  daily: { borderColor: applyOpacity(colors.accentFill, 0.45) },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  seed: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  seedText: { flex: 1 },
  skeleton: { gap: spacing.md },
}));
