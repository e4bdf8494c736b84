import type { PushService } from './push';

export function createDevicePush(): PushService {
  throw new Error('createDevicePush is not implemented.');
}
