import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';

import { FakeServer } from './api/fakeServer';

// Only the boundary to native code and the network is replaced: the services are the real ones.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItem: jest.fn(() => null),
  setItem: jest.fn(),
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent() {}, sendSession() {} }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '1.0.0', extra: { bugsnag: { apiKey: 'a'.repeat(32) } } } },
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://balladry.test';
const server = new FakeServer();
const room = server.addRoom();

async function launchProductionApp(): Promise<void> {
  render(<App />);
  await screen.findByText(room.seedText);
}

process.env.EXPO_PUBLIC_API_URL = API_URL;
Object.assign(globalThis, {
  fetch: (request: Request) => server.handleRequest(request),
  WebSocket: jest.fn(() => ({ close() {} })),
});
// Bugsnag logs that it has loaded.
jest.spyOn(console, 'debug').mockImplementation(() => {});
jest.requireActual('../index');
const [App] = jest.mocked(registerRootComponent).mock.calls[0]!;
const [netInfoConfigureOrder] = jest.mocked(NetInfo.configure).mock.invocationCallOrder;
const [netInfoSubscribeOrder] = jest.mocked(NetInfo.addEventListener).mock.invocationCallOrder;

it('configures NetInfo before Bugsnag subscribes to it', () => {
  expect(netInfoConfigureOrder).toBeLessThan(netInfoSubscribeOrder!);
});

it('shows the server’s rooms on a fresh install', async () => {
  await launchProductionApp();

  expect(screen.getByRole('button', { name: 'Write next' })).toBeEnabled();
});

it('opens the socket with the token that it stored in the keychain', async () => {
  await launchProductionApp();

  const [, token] = jest.mocked(SecureStore.setItemAsync).mock.lastCall ?? [];
  expect(WebSocket).toHaveBeenLastCalledWith('wss://balladry.test/ws', ['bearer', token]);
});
