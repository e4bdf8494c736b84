import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveMediaUrl } from '@/api/mediaUrl';
import { useRoomQuery } from '@/api/rooms';
import { CoverImage, PressableScale, Skeleton, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { SeedLabel } from '@/screens/Write/SeedLabel';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme';

import { ReportButton } from './ReportButton';

interface TurnSeedProps {
  roomId: string;
  onReport: () => void;
}

/** The seed on up to two lines, which expands to its whole text and photo. */
export function TurnSeed({ roomId, onReport }: TurnSeedProps): ReactNode {
  const { t } = useTranslation();
  const { data: room } = useRoomQuery(roomId);
  const [isExpanded, setIsExpanded] = useState(false);

  if (!room) return <Skeleton height={MIN_TOUCH_TARGET} radius={radii.control} />;
  const photoUrl = room.seedMediaUrl && resolveMediaUrl(room.seedMediaUrl);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <PressableScale
          accessibilityLabel={room.seedText}
          accessibilityHint={t('turn.expandSeed')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.seed}
        >
          {photoUrl && !isExpanded && <CoverImage uri={photoUrl} size={MIN_TOUCH_TARGET} />}
          <View style={styles.texts}>
            <SeedLabel room={room} />
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={isExpanded ? undefined : 2}
            >
              {room.seedText}
            </Text>
          </View>
        </PressableScale>
        {room.kind === 'standard' && !room.isCreator && (
          <ReportButton accessibilityLabel={t('turn.reportSeed')} onPress={onReport} />
        )}
      </View>
      {photoUrl && isExpanded && (
        <CoverImage uri={photoUrl} size={220} accessibilityLabel={t('write.seed.photoLabel')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  seed: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
  },
  texts: { flex: 1, gap: spacing.xs },
});
