import { ConfigError, type Config } from '../config.js';
import type { PushMessage, PushResult, PushSender } from './pushMessage.js';
import type { PushToken } from './schemas.js';

export interface PushGateway {
  sendPush(device: PushToken, message: PushMessage): Promise<PushResult>;
}

/** Imports the platform's library and creates its client. */
type SenderLoader = () => Promise<PushSender>;

function createApnsLoader(config: Config): SenderLoader | undefined {
  const { APNS_PRIVATE_KEY: key, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId } = config;
  if (!key && !keyId && !teamId) return undefined;
  if (!key || !keyId || !teamId) {
    throw new ConfigError('APNS_PRIVATE_KEY, APNS_KEY_ID and APNS_TEAM_ID must be set together.');
  }
  return async () => {
    const { createApnsSender } = await import('./apnsSender.js');
    const production = config.APNS_ENVIRONMENT === 'production';
    return createApnsSender({ token: { key, keyId, teamId }, production }, config.APNS_TOPIC);
  };
}

function createFcmLoader({ FCM_SERVICE_ACCOUNT }: Config): SenderLoader | undefined {
  if (!FCM_SERVICE_ACCOUNT) return undefined;
  return async () => {
    const { createFcmSender } = await import('./fcmSender.js');
    return createFcmSender(FCM_SERVICE_ACCOUNT);
  };
}

/** A platform without credentials is never contacted, and its library is never loaded. */
export function createPushGateway(config: Config): PushGateway {
  const loaders = { ios: createApnsLoader(config), android: createFcmLoader(config) };
  const senders: Partial<Record<PushToken['platform'], Promise<PushSender>>> = {};
  return {
    async sendPush({ platform, token }, message) {
      const loadSender = loaders[platform];
      if (!loadSender) return 'notConfigured';
      const sender = await (senders[platform] ??= loadSender());
      return sender.sendPush(token, message);
    },
  };
}
