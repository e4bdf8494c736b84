import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { showErrorToast } from '@/api/errorMessage';
import { useRetryRevealMediaMutation, type Reveal } from '@/api/reveals';
import type { Room } from '@/api/types';
import { Button, Card, ComposingBlock, ListRow } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

interface MissingSongProps {
  room: Room;
  status: Reveal['songStatus'];
}

/** Replaces the song card while the song is being composed, or after it has failed. */
export function MissingSong({ room, status }: MissingSongProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const retryMedia = useRetryRevealMediaMutation(room.id);

  if (status === 'retrying') {
    return (
      <ComposingBlock
        title={t('reveal.song.retrying')}
        message={t('reveal.song.retryingMessage')}
      />
    );
  }
  if (status !== 'failed') return <ComposingBlock message={t('reveal.composing.song')} />;
  return (
    <Card style={styles.failure}>
      <ListRow
        icon="musical-notes-outline"
        title={t('reveal.song.failed')}
        subtitle={t(
          room.isParticipant ? 'reveal.song.failedMessage' : 'reveal.song.failedReaderMessage',
        )}
      />
      {room.isParticipant && (
        <Button
          icon="refresh"
          label={t('reveal.song.requestAgain')}
          isDisabled={isOffline}
          isLoading={retryMedia.isPending}
          onPress={() => retryMedia.mutate(undefined, { onError: showErrorToast })}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  failure: { paddingVertical: spacing.sm },
  button: { marginBottom: spacing.sm },
});
