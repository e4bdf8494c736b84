import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ListScreen, StackHeader } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { MiniPlayer } from '@/player/MiniPlayer';
import { formatByline, formatTrackSummary } from '@/player/trackLabels';
import { TrackRow, TrackRowSkeleton } from '@/player/TrackRow';
import { spacing } from '@/theme';

import { FavoritesHero, FavoritesHeroSkeleton } from './FavoritesHero';
import { useTrackList } from './useTrackList';

export function FavoritesScreen({ navigation }: RootScreenProps<'Favorites'>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { query, tracks, pressTrack, playFromStart } = useTrackList({ kind: 'favorites' });

  function renderHero(): ReactNode {
    if (tracks?.length) return <FavoritesHero tracks={tracks} onPlayAll={playFromStart} />;
    return !tracks && !query.isError && !isOffline && <FavoritesHeroSkeleton />;
  }

  return (
    <ListScreen
      area="radio"
      header={<StackHeader title={t('radio.favorites.title')} />}
      footer={
        <View style={styles.miniPlayer}>
          <MiniPlayer />
        </View>
      }
      query={query}
      items={tracks}
      keyExtractor={(track) => track.id}
      renderItem={({ item: track }) => (
        <TrackRow
          track={track}
          subtitle={formatTrackSummary(track, formatByline(track))}
          onPress={() => pressTrack(track)}
        />
      )}
      listHeader={renderHero()}
      skeletonRow={<TrackRowSkeleton />}
      emptyState={
        <EmptyState
          icon="heart-outline"
          title={t('radio.favorites.emptyTitle')}
          message={t('radio.favorites.emptyMessage')}
          action={{
            label: t('radio.favorites.emptyAction'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Radio' }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the footer's padding, because the mini player has margins of its own.
  miniPlayer: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
