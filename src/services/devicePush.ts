import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { PushMessage, PushService } from './push';

/** iOS never answers a token request while it cannot reach APNs. */
const TOKEN_TIMEOUT_MS = 15_000;

/** The server names these channels by type. Android 13 prompts only once a channel exists. */
async function createAndroidChannels(): Promise<void> {
  for (const type of ['reveal', 'turn'] as const) {
    await Notifications.setNotificationChannelAsync(type, {
      name: t(`notifications.channels.${type}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function getDeviceToken(): Promise<Notifications.DevicePushToken> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`No push token arrived within ${TOKEN_TIMEOUT_MS} ms.`)),
      TOKEN_TIMEOUT_MS,
    );
    Notifications.getDevicePushTokenAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}

/** Returns `null` for a type that this release does not know. */
function parseMessage(
  { request }: Notifications.Notification,
  isTapped: boolean,
): PushMessage | null {
  const { type, roomId } = request.content.data ?? {};
  if ((type !== 'reveal' && type !== 'turn') || typeof roomId !== 'string') return null;
  return { type, roomId, isTapped };
}

/** Sets no notification handler, so the system shows nothing while the app is in the foreground. */
export function createDevicePush(): PushService {
  return {
    async requestPermission() {
      if (Platform.OS === 'android') await createAndroidChannels();
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    async getToken() {
      const { type, data } = await getDeviceToken();
      return { platform: type === 'ios' ? 'ios' : 'android', token: data };
    },

    onMessage(listener) {
      function reportNotification(
        notification: Notifications.Notification,
        isTapped = false,
      ): void {
        const message = parseMessage(notification, isTapped);
        if (message) listener(message);
      }

      function reportTap({ notification }: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        reportNotification(notification, true);
      }

      const subscriptions = [
        Notifications.addNotificationReceivedListener(reportNotification),
        Notifications.addNotificationResponseReceivedListener(reportTap),
      ];
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
