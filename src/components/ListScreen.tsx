import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { ScreenFrame, useContentStyle, type ScreenFrameProps } from './ScreenFrame';
import { SkeletonGroup } from './Skeleton';
import { useIsScrolled } from './useIsScrolled';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

const SKELETON_ROW_COUNT = 4;

/** The fields that `ListScreen` reads from the result of `useQuery` or `useInfiniteQuery`. */
interface ListQuery {
  isError: boolean;
  isFetching: boolean;
  refetch: RefreshHandler;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface ListScreenProps<Item> extends ScreenFrameProps {
  query: ListQuery;
  /** `undefined` until the first page is available. */
  items: readonly Item[] | undefined;
  renderItem: ListRenderItem<Item>;
  keyExtractor: (item: Item) => string;
  /** Scrolls with the list, in every state. */
  listHeader?: ReactNode;
  /** One placeholder row, repeated while loading. */
  skeletonRow: ReactElement;
  emptyState: ReactElement;
  /** Defaults to `query.refetch`. */
  onRefresh?: RefreshHandler;
  itemGap?: number;
  /** Names the list shown. A change starts the new list from the top. */
  listKey?: string;
}

/** A virtualized list with pull to refresh, paging, and loading, empty, error and offline states. */
export function ListScreen<Item>({
  query,
  items,
  renderItem,
  keyExtractor,
  listHeader,
  skeletonRow,
  emptyState,
  onRefresh = query.refetch,
  itemGap = spacing.md,
  listKey,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme(frameProps.area);
  const isOffline = useIsOffline();
  const contentStyle = useContentStyle(Boolean(frameProps.footer));
  const refreshControl = useRefreshControl(onRefresh, frameProps.area);
  const { isScrolled, handleScroll } = useIsScrolled(listKey);
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  }

  function renderPlaceholder() {
    if (items) return emptyState;
    if (query.isError || isOffline) return <ErrorState onRetry={() => void query.refetch()} />;
    return (
      <SkeletonGroup style={{ gap: itemGap }}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index}>{skeletonRow}</View>
        ))}
      </SkeletonGroup>
    );
  }

  function renderPagingStatus() {
    if (query.isFetchingNextPage)
      return <ActivityIndicator color={colors.accentFill} style={styles.spinner} />;
    if (query.isFetchNextPageError)
      return <Button variant="ghost" label={t('common.retry')} onPress={loadNextPage} />;
    return null;
  }

  return (
    <ScreenFrame {...frameProps} isContentScrolled={isScrolled}>
      <FlatList
        key={listKey}
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        ListHeaderComponent={
          listHeader ? <View style={styles.listHeader}>{listHeader}</View> : null
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={renderPagingStatus()}
        contentContainerStyle={[contentStyle, { gap: itemGap }]}
        keyboardShouldPersistTaps="handled"
        onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
        onScroll={handleScroll}
        refreshControl={refreshControl}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md },
  spinner: { padding: spacing.lg },
});
