import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button, SkeletonGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { SCREEN_GUTTER, spacing } from '@/theme';

import { TrendingTile, TrendingTileSkeleton } from './TrendingTile';
import type { PlayableTrackList } from './useTrackList';

export function TrendingShelf({ list }: { list: PlayableTrackList }): ReactNode {
  const { t } = useTranslation();
  const { query, tracks, pressTrack } = list;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  if (!tracks && !query.isFetching) {
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => void query.refetch()}
      />
    );
  }
  return (
    <FlatList
      horizontal
      testID="trending-shelf"
      data={tracks}
      keyExtractor={(track) => track.id}
      renderItem={({ item }) => <TrendingTile track={item} onPress={() => pressTrack(item)} />}
      ListEmptyComponent={
        tracks ? null : (
          <SkeletonGroup style={styles.skeletons}>
            <TrendingTileSkeleton />
            <TrendingTileSkeleton />
            <TrendingTileSkeleton />
          </SkeletonGroup>
        )
      }
      initialNumToRender={4}
      windowSize={5}
      onEndReached={loadNextPage}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tiles}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_GUTTER },
  tiles: { gap: spacing.md, paddingHorizontal: SCREEN_GUTTER },
  skeletons: { flexDirection: 'row' },
});
