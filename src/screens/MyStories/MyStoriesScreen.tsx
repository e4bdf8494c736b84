import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOwnRoomsQuery, useUnreadRevealCount, type OwnRoomStatus } from '@/api/ownRooms';
import { EmptyState, ListScreen, SegmentedControl, TabHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { OpenRoomCardSkeleton } from '@/screens/Write/OpenRoomCard';
import { SCREEN_GUTTER, spacing } from '@/theme';

import { InProgressStoryCard } from './InProgressStoryCard';
import { RevealedStoryCard } from './RevealedStoryCard';
import { StoryCardSkeleton } from './StoryCardSkeleton';

/** A new reveal selects the list that the tab's badge points to, unless the user is looking. */
function useSelectedStatus(unreadCount: number): [OwnRoomStatus, (status: OwnRoomStatus) => void] {
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<OwnRoomStatus>(unreadCount > 0 ? 'revealed' : 'inProgress');
  const [previousUnreadCount, setPreviousUnreadCount] = useState(unreadCount);
  if (unreadCount !== previousUnreadCount) {
    setPreviousUnreadCount(unreadCount);
    if (unreadCount > previousUnreadCount && !isFocused) setStatus('revealed');
  }
  return [status, setStatus];
}

export function MyStoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadRevealCount();
  const [status, setStatus] = useSelectedStatus(unreadCount);
  const query = useOwnRoomsQuery(status);
  const StoryCard = status === 'revealed' ? RevealedStoryCard : InProgressStoryCard;

  const revealedLabel =
    unreadCount > 0
      ? t('myStories.revealedWithUnread', { count: unreadCount })
      : t('myStories.revealed');
  const header = (
    <>
      <TabHeader title={t('myStories.title')} />
      <View style={styles.filter}>
        <SegmentedControl
          accessibilityLabel={t('myStories.filterLabel')}
          options={[
            { value: 'inProgress', label: t('myStories.inProgress') },
            { value: 'revealed', label: revealedLabel },
          ]}
          value={status}
          onChange={setStatus}
        />
      </View>
    </>
  );

  return (
    <ListScreen
      header={header}
      listKey={status}
      query={query}
      items={query.data?.rooms}
      keyExtractor={(room) => room.id}
      renderItem={({ item }) => <StoryCard room={item} />}
      skeletonRow={status === 'revealed' ? <StoryCardSkeleton /> : <OpenRoomCardSkeleton />}
      emptyState={
        <EmptyState
          icon={status === 'revealed' ? 'musical-notes-outline' : 'hourglass-outline'}
          title={t(`myStories.empty.${status}.title`)}
          message={t(`myStories.empty.${status}.message`)}
          action={{
            label: t('myStories.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Write' }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.sm },
});
