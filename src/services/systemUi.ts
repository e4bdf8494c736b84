import { AccessibilityInfo, Appearance } from 'react-native';

import type { ThemePreference } from '@/theme';

export interface SystemUiService {
  /** Sets the scheme of what the system draws for the app: scroll indicators, menus, dialogs. */
  setColorScheme(preference: ThemePreference): void;
  /** Also reports the current state. Returns a function that unsubscribes. */
  onScreenReaderChange(listener: (isEnabled: boolean) => void): () => void;
}

export const deviceSystemUi: SystemUiService = {
  setColorScheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  onScreenReaderChange(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
