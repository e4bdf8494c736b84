import type { Services } from '@/services/services';
import { deviceSystemUi } from '@/services/systemUi';

import { createFakeBilling } from '../dev/fakeBilling';
import { createFakePush } from '../dev/fakePush';
import type { FakeServer } from './api/fakeServer';

export function createTestServices(
  server: FakeServer,
  storedToken: string | null,
  onConnectivityChange: Services['network']['onConnectivityChange'],
): Services {
  let token = storedToken;
  return {
    apiUrl: 'https://balladry.test',
    billing: createFakeBilling(),
    crashReporter: { reportError: jest.fn() },
    network: {
      fetch: (request) => server.handleRequest(request),
      openSocket: (_url, protocols, listeners) => server.openSocket(protocols[1], listeners),
      onConnectivityChange,
    },
    photos: {
      requestPermission: jest.fn(async () => true),
      pickPhoto: jest.fn(async () => ({ uri: 'file:///harbour.jpg', byteCount: 2048 })),
      uploadPhoto: jest.fn(async () =>
        Response.json({ id: 'harbour.jpg', url: '/media/harbour.jpg' }),
      ),
    },
    push: createFakePush(),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    systemUi: deviceSystemUi,
    tokenStorage: {
      readToken: async () => token,
      writeToken: async (newToken) => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
  };
}
