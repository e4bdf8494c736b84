import { createEmitter } from '@/lib/createEmitter';
import type { PushMessage, PushService } from '@/services/push';

interface FakePush extends PushService {
  /** What the user has answered, or will answer, to the permission prompt. */
  isPermitted: boolean;
  token: string;
  readonly sentMessages: PushMessage[];
  /** A message sent before the app starts is the tap that launched it. */
  sendMessage(message: PushMessage): void;
}

export function createFakePush(): FakePush {
  const messages = createEmitter<PushMessage>();
  let launchMessages: PushMessage[] | null = [];

  const fakePush: FakePush = {
    isPermitted: true,
    token: `dev-${Math.random().toString(36).slice(2)}`,
    sentMessages: [],
    sendMessage(message) {
      fakePush.sentMessages.push(message);
      launchMessages?.push(message);
      messages.emit(message);
    },
    requestPermission: async () => fakePush.isPermitted,
    hasPermission: async () => fakePush.isPermitted,
    getToken: async () => ({ platform: 'ios', token: fakePush.token }),
    onMessage(listener) {
      launchMessages?.forEach((message) => listener(message));
      launchMessages = null;
      return messages.subscribe(listener);
    },
  };
  return fakePush;
}
