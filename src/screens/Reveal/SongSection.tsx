import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { showErrorToast } from '@/api/errorMessage';
import { useRetryRevealMediaMutation, type Reveal } from '@/api/reveals';
import type { Room } from '@/api/types';
import { Button, Card, ComposingBlock, ListRow } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { SongCard } from '@/player/SongCard';
import { spacing } from '@/theme';

export function SongSection({ room, reveal }: { room: Room; reveal: Reveal }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const retryMedia = useRetryRevealMediaMutation(room.id);
  const originalTrack = reveal.tracks.find((track) => track.styleName === null);

  if (originalTrack) return <SongCard track={originalTrack} versions={reveal.tracks} />;
  if (reveal.songStatus === 'retrying') {
    return (
      <ComposingBlock
        title={t('reveal.song.retrying')}
        message={t('reveal.song.retryingMessage')}
      />
    );
  }
  if (reveal.songStatus !== 'failed')
    return <ComposingBlock message={t('reveal.composing.song')} />;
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
