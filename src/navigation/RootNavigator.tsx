import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CreateRoomScreen } from '@/screens/CreateRoom/CreateRoomScreen';
import { JoinRoomScreen } from '@/screens/JoinRoom/JoinRoomScreen';
import { LegalScreen } from '@/screens/Legal/LegalScreen';
import { PaywallScreen } from '@/screens/Paywall/PaywallScreen';
import { PlayerScreen } from '@/screens/Player/PlayerScreen';
import { BlockedWritersScreen } from '@/screens/Profile/BlockedWritersScreen';
import { CreditHistoryScreen } from '@/screens/Profile/CreditHistoryScreen';
import { ProgressScreen } from '@/screens/Progress/ProgressScreen';
import { FavoritesScreen } from '@/screens/Radio/FavoritesScreen';
import { RevealScreen } from '@/screens/Reveal/RevealScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { TurnScreen } from '@/screens/Turn/TurnScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * Rises from the bottom and, on iOS, swipes down. A native modal would cover the toasts and turn
 * every screen pushed from it into a modal too.
 */
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureDirection: 'vertical',
};

const FADE_OPTIONS: NativeStackNavigationOptions = { animation: 'fade' };

/** Remounts a screen when `navigate` changes its `roomId`, so that no state carries over. */
function renderRoomLayout({
  route,
  children,
}: {
  route: { params?: { roomId?: string } };
  children: ReactElement;
}) {
  return <Fragment key={route.params?.roomId}>{children}</Fragment>;
}

export function RootNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, ...(isMotionReduced && FADE_OPTIONS) }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Turn" component={TurnScreen} layout={renderRoomLayout} />
      <Stack.Screen name="CreateRoom" component={CreateRoomScreen} />
      <Stack.Screen name="JoinRoom" component={JoinRoomScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} layout={renderRoomLayout} />
      <Stack.Screen name="Reveal" component={RevealScreen} layout={renderRoomLayout} />
      <Stack.Screen name="Favorites" component={FavoritesScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreditHistory" component={CreditHistoryScreen} />
      <Stack.Screen name="BlockedWriters" component={BlockedWritersScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Group screenOptions={isMotionReduced ? FADE_OPTIONS : MODAL_OPTIONS}>
        {/* The player has its own swipe on both platforms. With the native one it would pop twice. */}
        <Stack.Screen name="Player" component={PlayerScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
