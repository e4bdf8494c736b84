import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RoomSummary } from '@/api/types';
import { Card, Icon, Text, type IconName } from '@/components';
import { useTranslation } from '@/i18n';
import { isLockedByOther } from '@/lib/roomStatus';
import { RoomProgress } from '@/screens/Write/RoomProgress';
import { spacing, type ColorName } from '@/theme';

const STAGES = {
  opening: { icon: 'sparkles', color: 'primaryText' },
  failed: { icon: 'alert-circle', color: 'error' },
  composing: { icon: 'musical-notes', color: 'primaryText' },
  writing: { icon: 'ellipse', color: 'success' },
  yourTurn: { icon: 'create', color: 'accent' },
  waiting: { icon: 'hourglass-outline', color: 'textSecondary' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function getStage(room: RoomSummary): keyof typeof STAGES {
  const { status, isLastAuthor } = room;
  if (status === 'generating') return 'opening';
  if (status === 'failed') return 'failed';
  if (status === 'complete') return 'composing';
  if (isLockedByOther(room)) return 'writing';
  return isLastAuthor ? 'waiting' : 'yourTurn';
}

export const InProgressStoryCard = memo(function InProgressStoryCard({
  room,
}: {
  room: RoomSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stage = getStage(room);
  const { icon, color } = STAGES[stage];
  const stageLabel = t(`myStories.stages.${stage}`);
  const seedLine = room.seedText || t('myStories.untitled');
  const { sentenceCount, cap } = room;

  return (
    <Card
      accessibilityLabel={seedLine}
      accessibilityHint={`${stageLabel}. ${t('common.sentenceProgress', { sentenceCount, cap })}`}
      onPress={() =>
        navigation.navigate(stage === 'composing' ? 'Reveal' : 'Progress', { roomId: room.id })
      }
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.label}>
          <Icon name={icon} size={13} color={color} />
          <Text variant="eyebrow" color={color} style={styles.stage}>
            {stageLabel}
          </Text>
        </View>
        {room.visibility === 'invite' && (
          <View style={styles.label}>
            <Icon name="lock-closed-outline" size={13} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t('myStories.inviteOnly')}
            </Text>
          </View>
        )}
      </View>
      <Text variant="storySmall" numberOfLines={3}>
        {seedLine}
      </Text>
      <RoomProgress room={room} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  stage: { flexShrink: 1 },
});
