import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Mood } from '@/api/radio';
import type { Track } from '@/api/types';
import { EmptyState, IconButton, ListScreen, SectionHeader, TabHeader } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { formatTimeAgo } from '@/lib/formatTimeAgo';
import { formatTrackSummary } from '@/player/trackLabels';
import { TrackRow, TrackRowSkeleton } from '@/player/TrackRow';
import { AreaContext, spacing } from '@/theme';

import { AutoDjCard } from './AutoDjCard';
import { MoodChips } from './MoodChips';
import { TasteSheet } from './TasteSheet';
import { TrendingShelf } from './TrendingShelf';
import { useTrackList } from './useTrackList';

const CLOCK_INTERVAL_MS = 60_000;

export function RadioScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const now = useNow(CLOCK_INTERVAL_MS);
  const [mood, setMood] = useState<Mood | null>(null);
  const [isTasteOpen, setIsTasteOpen] = useState(false);
  const trendingList = useTrackList({ kind: 'trending', mood });
  const newList = useTrackList({ kind: 'new', mood });

  // Both lists hold the same tracks, so the placeholder of New stands for both.
  const hasSections = newList.tracks
    ? newList.tracks.length > 0
    : !newList.query.isError && !isOffline;

  function renderTrack({ item: track }: { item: Track }) {
    const detail =
      track.writerCount === 0 ? t('radio.starter') : formatTimeAgo(track.createdAt, now);
    return (
      <TrackRow
        track={track}
        subtitle={formatTrackSummary(track, detail)}
        onPress={() => newList.pressTrack(track)}
      />
    );
  }

  const headerActions = (
    <View style={styles.headerActions}>
      <IconButton
        variant="round"
        icon="options-outline"
        accessibilityLabel={t('radio.taste.title')}
        onPress={() => setIsTasteOpen(true)}
      />
      <IconButton
        variant="round"
        icon="heart-outline"
        accessibilityLabel={t('radio.favorites.title')}
        onPress={() => navigation.navigate('Favorites')}
      />
    </View>
  );
  return (
    <AreaContext value="radio">
      <ListScreen
        area="radio"
        header={<TabHeader title={t('common.tabs.Radio')} trailing={headerActions} />}
        query={newList.query}
        items={newList.tracks}
        keyExtractor={(track) => track.id}
        renderItem={renderTrack}
        onRefresh={() => Promise.all([trendingList.query.refetch(), newList.query.refetch()])}
        listHeader={
          <>
            <MoodChips selectedMood={mood} onSelect={setMood} />
            <AutoDjCard />
            {hasSections && (
              <>
                <SectionHeader title={t('radio.trending')} />
                <TrendingShelf key={mood} list={trendingList} />
                <SectionHeader title={t('radio.new')} />
              </>
            )}
          </>
        }
        skeletonRow={<TrackRowSkeleton />}
        emptyState={
          <EmptyState
            icon="radio-outline"
            title={t(`radio.empty.${mood ?? 'all'}.title`)}
            message={t(`radio.empty.${mood ?? 'all'}.message`)}
            action={{
              label: t('radio.empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Write' }),
            }}
          />
        }
      />
      <TasteSheet isOpen={isTasteOpen} onClose={() => setIsTasteOpen(false)} />
    </AreaContext>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row', gap: spacing.sm },
});
