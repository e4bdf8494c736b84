import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParamList } from './routes';

export function createLinkingOptions(): LinkingOptions<RootStackParamList> {
  return {
    // The operating system delivers HTTPS links only for the domains associated with the app.
    prefixes: [createURL('/'), 'balladry://', 'https://*'],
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
