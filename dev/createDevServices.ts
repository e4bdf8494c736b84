import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceNetwork } from '@/services/network';
import { devicePhotos } from '@/services/photos';
import type { Services } from '@/services/services';
import { deviceSharing } from '@/services/sharing';
import { deviceSystemUi } from '@/services/systemUi';
import { secureTokenStorage } from '@/services/tokenStorage';

import { browserServices } from './browserServices';
import { createFakeBilling } from './fakeBilling';
import { createFakePush } from './fakePush';

const isBrowser = Platform.OS === 'web';

/** The dev server runs on the machine that served this bundle. */
function getDevServerUrl(): string {
  // The end-to-end tests name their own server here.
  const storedUrl = isBrowser && localStorage.getItem('balladry.apiUrl');
  if (storedUrl) return storedUrl;

  const bundlerHost = isBrowser ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${Constants.expoConfig?.extra?.serverPort}`;
}

export function createDevServices(): Services {
  const fakeBilling = createFakeBilling();
  // In the debugger's console, `fakeBilling.outcome = 'failed'` sets the next purchase's result.
  Object.assign(globalThis, { fakeBilling });

  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getDevServerUrl(),
    billing: fakeBilling,
    crashReporter: { reportError: (error) => console.error(error) },
    network: createDeviceNetwork(),
    photos: devicePhotos,
    push: createFakePush(),
    sharing: deviceSharing,
    systemUi: deviceSystemUi,
    tokenStorage: secureTokenStorage,
    ...(isBrowser ? browserServices : {}),
  };
}
