import apn, { type ProviderOptions } from '@parse/node-apn';
import type { PushSender } from './pushMessage.js';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

export function createApnsSender(options: ProviderOptions, topic: string): PushSender {
  const provider = new apn.Provider(options);
  return {
    async sendPush(token, { title, body, data, collapseId, timeToLiveSec }) {
      const notification = new apn.Notification({
        topic,
        pushType: 'alert',
        collapseId,
        expiry: Math.floor(Date.now() / 1000) + timeToLiveSec,
        alert: { title, body },
        sound: 'default',
        // On iOS, expo-notifications reads a remote notification's data from the `body` key.
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';

      const reason = failure.response?.reason ?? failure.error?.message ?? 'unknown';
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalidToken';
      throw new Error(`APNs request failed: status ${failure.status}, reason ${reason}`);
    },
  };
}
