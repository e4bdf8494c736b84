import type { ReactNode } from 'react';

import { EmptyState, Screen, StackHeader } from '@/components';
import { useTranslation } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { selectCurrentTrack, usePlayerStore } from '@/player/playerStore';

import { NowPlaying } from './NowPlaying';

export function PlayerScreen({ navigation }: RootScreenProps<'Player'>): ReactNode {
  const { t } = useTranslation();
  const track = usePlayerStore(selectCurrentTrack);

  if (track) {
    return (
      <NowPlaying
        track={track}
        onClose={() => navigation.goBack()}
        // Returns to a Reveal that is already in the stack, and otherwise replaces the player.
        onReadStory={() => navigation.popTo('Reveal', { roomId: track.roomId })}
      />
    );
  }
  return (
    <Screen area="radio" header={<StackHeader title={t('player.title')} backIcon="chevron-down" />}>
      <EmptyState
        icon="musical-notes-outline"
        title={t('player.empty.title')}
        message={t('player.empty.message')}
        action={{
          label: t('player.empty.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Radio' }),
        }}
      />
    </Screen>
  );
}
