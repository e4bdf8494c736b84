import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';
import { createQueryKey } from './queryKeys';
import type { Room, Schemas } from './types';

type PushSettings = Schemas['PushSettings'];
export type NotificationFlag = keyof PushSettings;

const DISABLED_SETTINGS: PushSettings = { notifyOnReveal: false, notifyOnTurn: false };

function usePushSettingsOptions() {
  const api = useApi();
  const { push } = useServices();
  return queryOptions({
    queryKey: createQueryKey('me', 'pushSettings'),
    queryFn: async () =>
      (await push.hasPermission())
        ? unwrapResponse(api.GET('/me/push-settings'))
        : DISABLED_SETTINGS,
    // The permission may have changed in the system settings.
    refetchOnWindowFocus: 'always',
  });
}

/** The notifications that this device will show: none without the system's permission. */
export function usePushSettingsQuery(): UseQueryResult<PushSettings> {
  return useQuery(usePushSettingsOptions());
}

export function useSavePushTokenMutation(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const { push } = useServices();
  return useMutation({
    mutationFn: async () =>
      unwrapResponse(api.PUT('/me/push-token', { body: await push.getToken() })),
  });
}

/**
 * Sets `flag` for the room, or without `roomId` for this device. Turning it on for a room also
 * turns it on for the device.
 */
export function useSetNotificationFlagMutation(
  flag: NotificationFlag,
  roomId?: string,
): UseMutationResult<'saved' | 'permissionDenied', Error, boolean> {
  const api = useApi();
  const { push } = useServices();
  const queryClient = useQueryClient();
  const settingsOptions = usePushSettingsOptions();
  const savePushToken = useSavePushTokenMutation();

  async function setDeviceFlag(isEnabled: boolean): Promise<void> {
    // Read first: the server turns both flags on for a new push token.
    const body = { ...(await queryClient.ensureQueryData(settingsOptions)), [flag]: isEnabled };
    if (isEnabled) await savePushToken.mutateAsync();
    const settings = await unwrapResponse(api.PUT('/me/push-settings', { body }));
    // Closing the permission prompt starts a refetch, whose result would be outdated.
    await queryClient.cancelQueries(settingsOptions);
    queryClient.setQueryData(settingsOptions.queryKey, settings);
  }

  async function setRoomFlag(id: string, isEnabled: boolean): Promise<void> {
    const change = { [flag]: isEnabled };
    await unwrapResponse(
      api.PATCH('/rooms/{id}/membership', { params: { path: { id } }, body: change }),
    );
    queryClient.setQueryData<Room>(
      createQueryKey('room', id),
      (room) => room && { ...room, ...change },
    );
  }

  return useMutation({
    // Each change replaces both device flags, so they run in order.
    scope: { id: 'pushSettings' },
    async mutationFn(isEnabled) {
      if (isEnabled && !(await push.requestPermission())) return 'permissionDenied';
      if (isEnabled || !roomId) await setDeviceFlag(isEnabled);
      if (roomId) await setRoomFlag(roomId, isEnabled);
      return 'saved';
    },
  });
}
