import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';

import type { RootStackParamList } from './routes';

/**
 * React Navigation's default drops a URL that takes over 150 ms to read, as on a slow cold start.
 * Clearing the URL keeps a restart from the crash screen from opening it again.
 */
function consumeLaunchUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

/** expo-linking also stores each later URL as the launch URL. */
function subscribeToUrls(listener: (url: string) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => {
    clearInitialURL();
    listener(url);
  });
  return () => subscription.remove();
}

export function createLinkingOptions(): LinkingOptions<RootStackParamList> {
  return {
    // The operating system delivers HTTPS links only for the domains associated with the app.
    prefixes: [createURL('/'), 'balladry://', 'https://*'],
    getInitialURL: consumeLaunchUrl,
    subscribe: subscribeToUrls,
    config: {
      // Puts the tabs below a screen that a link opens from a cold start, so that Back works.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: { Write: '', Radio: 'radio', MyStories: 'my-stories', Profile: 'profile' },
        },
        JoinRoom: 'join/:code?',
        Reveal: 'stories/:roomId',
      },
    },
  };
}
