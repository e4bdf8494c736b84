import * as Clipboard from 'expo-clipboard';

import { showToast } from '@/components/toastStore';
import { devicePhotos } from '@/services/photos';
import type { Services } from '@/services/services';

const TOKEN_KEY = 'balladry.token';

/** Stand-ins for the services whose native modules do not work in a browser. */
export const browserServices: Pick<Services, 'photos' | 'sharing' | 'systemUi' | 'tokenStorage'> = {
  photos: {
    ...devicePhotos,
    async uploadPhoto(photo, { url, fieldName, headers, onProgress }) {
      const body = new FormData();
      body.append(fieldName, await (await fetch(photo.uri)).blob());
      const response = await fetch(url, { method: 'POST', headers, body });
      onProgress(1);
      return response;
    },
  },
  sharing: {
    async shareText(text) {
      await Clipboard.setStringAsync(text);
      showToast({ message: 'Copied. A phone opens its share dialog here.' });
    },
    async shareFile(url) {
      window.open(url, '_blank');
    },
  },
  // react-native-web has no `setColorScheme`, and always reports a screen reader.
  systemUi: { setColorScheme() {}, onScreenReaderChange: () => () => {} },
  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
};
