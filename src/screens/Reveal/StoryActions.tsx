import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/api/errorMessage';
import { useRetryRevealMediaMutation, type Reveal } from '@/api/reveals';
import type { Room } from '@/api/types';
import { Button, ListRow, RowGroup } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { PublishSwitch } from './PublishSwitch';

interface StoryActionsProps {
  room: Room;
  reveal: Reveal;
  onReport: () => void;
}

export function StoryActions({ room, reveal, onReport }: StoryActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const retryMedia = useRetryRevealMediaMutation(room.id);
  const isInviteOnly = room.visibility === 'invite';
  const canPlayAgain = isInviteOnly && room.isParticipant && room.kind !== 'solo';

  return (
    <View style={styles.actions}>
      {canPlayAgain ? (
        <Button
          icon="people"
          label={t('reveal.playAgain')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('CreateRoom', { previousRoomId: room.id })}
        />
      ) : (
        <Button
          icon="create-outline"
          label={t('reveal.writeAnother')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Write' }, { pop: true })}
        />
      )}
      <RowGroup>
        {reveal.coverStatus === 'failed' && room.isParticipant && (
          <ListRow
            icon="image-outline"
            title={t('reveal.requestCover')}
            isDisabled={isOffline || retryMedia.isPending}
            onPress={() => retryMedia.mutate(undefined, { onError: showErrorToast })}
          />
        )}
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
