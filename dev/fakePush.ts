import type { PushService } from '@/services/push';

export function createFakePush(): PushService {
  return {
    requestPermission: async () => true,
    getToken: async () => ({ platform: 'ios', token: 'dev-push-token' }),
    onMessage: () => () => {},
  };
}
