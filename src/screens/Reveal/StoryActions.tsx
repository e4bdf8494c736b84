import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Room } from '@/api/types';
import { Button, ListRow, RowGroup } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { PublishSwitch } from './PublishSwitch';

export function StoryActions({ room, onReport }: { room: Room; onReport: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isInviteOnly = room.visibility === 'invite';
  const canPlayAgain = isInviteOnly && room.isParticipant && room.kind !== 'solo';

  return (
    <View style={styles.actions}>
      {canPlayAgain && (
        <Button
          icon="people"
          label={t('reveal.playAgain')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('CreateRoom', { previousRoomId: room.id })}
        />
      )}
      <RowGroup>
        {isInviteOnly && room.isCreator && <PublishSwitch room={room} />}
        <ListRow
          icon="flag-outline"
          title={t('report.titles.story')}
          isDisabled={isOffline}
          onPress={onReport}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, marginTop: spacing.md },
});
