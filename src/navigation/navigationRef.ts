import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** For navigation from outside a screen. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Whether the current screen is about `roomId`. */
export function isRoomShown(roomId: string): boolean {
  const params = navigationRef.getCurrentRoute()?.params;
  return params !== undefined && 'roomId' in params && params.roomId === roomId;
}
