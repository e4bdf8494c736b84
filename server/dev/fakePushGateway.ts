import type { PushGateway } from '../src/notifications/pushGateway.js';
import type { PushMessage } from '../src/notifications/pushMessage.js';
import type { PushToken } from '../src/notifications/schemas.js';

interface RecordedSend {
  device: PushToken;
  message: PushMessage;
}

export function createFakePushGateway(
  onSend?: (send: RecordedSend) => void,
): PushGateway & { sends: RecordedSend[] } {
  const sends: RecordedSend[] = [];
  return {
    sends,
    async sendPush(device, message) {
      sends.push({ device, message });
      onSend?.({ device, message });
      return 'sent';
    },
  };
}
