import { AppState } from 'react-native';

/**
 * Calls `listener` each time the app returns from the background, and returns a function that
 * unsubscribes. `inactive` (an iOS permission prompt or Control Center) is not the background.
 */
export function onForeground(listener: () => void): () => void {
  let wasInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInBackground = true;
    if (state !== 'active' || !wasInBackground) return;
    wasInBackground = false;
    listener();
  });
  return () => subscription.remove();
}
