import { useEffect } from 'react';

import { usePushSettingsQuery, useSavePushTokenMutation } from '@/api/notifications';
import { navigationRef } from '@/navigation/navigationRef';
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

/** A message that arrives in the foreground is ignored, because its socket event shows a banner. */
function handleMessage(message: PushMessage): void {
  if (message.isTapped) openRoom(message);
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
