import { t } from 'i18next';
import { useEffect } from 'react';

import { usePushSettingsQuery, useSavePushTokenMutation } from '@/api/notifications';
import { showToast } from '@/components';
import { isRoomShown, navigationRef } from '@/navigation/navigationRef';
import type { PushMessage } from '@/services/push';
import { useServices } from '@/services/ServicesContext';

/** A turn opens the story's progress, since the Turn screen would take the lock at once. */
function openRoom(message: PushMessage): void {
  if (navigationRef.isReady()) {
    const screenName = message.type === 'reveal' ? 'Reveal' : 'Progress';
    navigationRef.navigate(screenName, { roomId: message.roomId });
    return;
  }
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    openRoom(message);
  });
}

/** In the foreground, a reveal needs no banner here, because its socket event shows one. */
function handleMessage(message: PushMessage): void {
  if (message.isTapped) return openRoom(message);
  if (message.type !== 'turn' || !navigationRef.isReady() || isRoomShown(message.roomId)) return;

  showToast({
    message: t('notifications.turnBanner'),
    action: { label: t('notifications.turnBannerAction'), onPress: () => openRoom(message) },
  });
}

/** Handles notifications, and sends the push token at each launch, since the system can change it. */
export function usePushNotifications(): void {
  const { push } = useServices();
  const { data: settings } = usePushSettingsQuery();
  const { mutate: savePushToken } = useSavePushTokenMutation();
  const isEnabled = Boolean(settings?.notifyOnReveal || settings?.notifyOnTurn);

  useEffect(() => push.onMessage(handleMessage), [push]);

  useEffect(() => {
    if (isEnabled) savePushToken();
  }, [isEnabled, savePushToken]);
}
