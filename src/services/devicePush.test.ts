import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import '@/i18n';

import { createDevicePush } from './devicePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const push = createDevicePush();

const buildResponse = (data: object) =>
  ({ notification: { request: { content: { data } } } }) as Notifications.NotificationResponse;

function subscribeToMessages() {
  const listener = jest.fn();
  push.onMessage(listener);
  return listener;
}

describe('createDevicePush', () => {
  it('reports a denied permission', async () => {
    expect(await push.requestPermission()).toBe(false);
  });

  it('creates a channel per type on Android only', async () => {
    await push.requestPermission();

    const channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(Platform.OS === 'android' ? ['reveal', 'turn'] : []);
  });

  it.each(['ios', 'android'] as const)('returns the native %s token', async (type) => {
    library.getDevicePushTokenAsync.mockResolvedValue({ type, data: 'a1b2' });

    expect(await push.getToken()).toEqual({ platform: type, token: 'a1b2' });
  });

  it('rejects a token request that is never answered', async () => {
    library.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const pendingToken = push.getToken();
    jest.advanceTimersByTime(15_000);

    await expect(pendingToken).rejects.toThrow('No push token');
  });

  it('reports and clears the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValueOnce(
      buildResponse({ type: 'reveal', roomId: 'a' }),
    );

    const listener = subscribeToMessages();

    expect(listener).toHaveBeenCalledWith({ type: 'reveal', roomId: 'a', isTapped: true });
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a foreground notification as not tapped', () => {
    const listener = subscribeToMessages();
    const [emitNotification] = library.addNotificationReceivedListener.mock.calls[0]!;

    emitNotification(buildResponse({ type: 'turn', roomId: 'a' }).notification);

    expect(listener).toHaveBeenCalledWith({ type: 'turn', roomId: 'a', isTapped: false });
  });

  it('ignores a tap of an unknown type', () => {
    const listener = subscribeToMessages();
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.calls[0]!;

    emitResponse(buildResponse({ type: 'newsletter', roomId: 'a' }));

    expect(listener).not.toHaveBeenCalled();
  });
});
