import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useDailyRoomQuery, useOpenRoomsQuery } from '@/api/rooms';
import type { RoomSummary } from '@/api/types';
import { EmptyState, ListScreen, SectionHeader, TabHeader, TabHeaderButton } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { isStoryFinished } from '@/lib/roomStatus';

import { HowItWorksCard } from './HowItWorksCard';
import { OpenRoomCard, OpenRoomCardSkeleton } from './OpenRoomCard';
import { SoloRoomButton } from './SoloRoomButton';
import { WriteHero } from './WriteHero';

function pinDailyRoom(
  rooms: RoomSummary[],
  dailyRoom: RoomSummary | null | undefined,
): RoomSummary[] {
  if (!dailyRoom || isStoryFinished(dailyRoom)) return rooms;
  return [dailyRoom, ...rooms.filter(({ id }) => id !== dailyRoom.id)];
}

export function WriteScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const query = useOpenRoomsQuery(isFocused);
  const dailyQuery = useDailyRoomQuery(isFocused);
  const rooms = query.data && pinDailyRoom(query.data.rooms, dailyQuery.data);
  const waitingCount = query.data?.waitingCount;
  const isListUnavailable = !rooms && (query.isError || isOffline);
  const openTurn = (roomId: string) => navigation.navigate('Turn', { roomId });

  return (
    <ListScreen
      testID="write-screen"
      header={
        <TabHeader
          title={t('write.title')}
          trailing={
            <TabHeaderButton
              icon="keypad"
              label={t('write.joinByCode')}
              isDisabled={isOffline}
              onPress={() => navigation.navigate('JoinRoom')}
            />
          }
        />
      }
      listHeader={
        <>
          <WriteHero waitingCount={waitingCount}>
            <SoloRoomButton variant={waitingCount === 0 ? 'primary' : 'ghost'} onOpen={openTurn} />
          </WriteHero>
          {!isListUnavailable && <HowItWorksCard />}
          <SectionHeader title={t('write.openStories')} />
        </>
      }
      query={query}
      onRefresh={() => Promise.all([query.refetch(), dailyQuery.refetch()])}
      items={rooms}
      keyExtractor={(room) => room.id}
      renderItem={({ item }) => <OpenRoomCard room={item} />}
      skeletonRow={<OpenRoomCardSkeleton />}
      emptyState={
        <EmptyState
          icon="create-outline"
          title={t('write.empty.title')}
          message={t('write.empty.message')}
          action={{
            label: t('write.empty.action'),
            isDisabled: isOffline,
            onPress: () => navigation.navigate('CreateRoom'),
          }}
        />
      }
    />
  );
}
