import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveMediaUrl } from '@/api/mediaUrl';
import type { RoomSummary } from '@/api/types';
import { Badge, Card, CoverImage, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { radii, spacing, useIsLargeText, useTheme } from '@/theme';

export const STORY_COVER_SIZE = 96;

export const RevealedStoryCard = memo(function RevealedStoryCard({
  room,
}: {
  room: RoomSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const title = room.title ?? room.seedText;
  const details = `${t('common.sentences', { count: room.sentenceCount })} · ${t('common.writers', { count: room.writerCount })}`;

  return (
    <Card
      accessibilityLabel={room.hasUnreadReveal ? `${title}, ${t('myStories.unread')}` : title}
      accessibilityHint={details}
      onPress={() => navigation.navigate('Reveal', { roomId: room.id })}
      style={[styles.card, room.hasUnreadReveal && { borderColor: colors.accentFill }]}
    >
      <CoverImage
        uri={room.thumbnailUrl && resolveMediaUrl(room.thumbnailUrl)}
        placeholderHash={room.placeholderHash}
        size={isLargeText ? STORY_COVER_SIZE / 2 : STORY_COVER_SIZE}
        radius={radii.control}
      />
      <View style={styles.texts}>
        <View style={styles.topRow}>
          <Text variant="eyebrow" color="accent">
            {room.mood && t(`common.moods.${room.mood}`)}
          </Text>
          {room.hasUnreadReveal && (
            <Badge tone="accent" icon="sparkles" label={t('myStories.unread')} />
          )}
        </View>
        <Text variant="storyStrong" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  texts: { flex: 1, gap: 2, paddingRight: spacing.xs },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { lineHeight: 24 },
});
