import Constants from 'expo-constants';

import { createBugsnagReporter } from './crashReporter';
import { createDevicePush } from './devicePush';
import { createDeviceNetwork } from './network';
import { devicePhotos } from './photos';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { createStoreBilling } from './storeBilling';
import { deviceSystemUi } from './systemUi';
import { secureTokenStorage } from './tokenStorage';

export function createDeviceServices(): Services {
  // Bugsnag starts NetInfo, which keeps probing a third-party host unless it was configured first.
  const network = createDeviceNetwork();
  const crashReporter = createBugsnagReporter(Constants.expoConfig?.extra?.bugsnag?.apiKey);
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');

  return {
    apiUrl: new URL(apiUrl).origin,
    billing: createStoreBilling(),
    crashReporter,
    network,
    photos: devicePhotos,
    push: createDevicePush(),
    sharing: deviceSharing,
    systemUi: deviceSystemUi,
    tokenStorage: secureTokenStorage,
  };
}
