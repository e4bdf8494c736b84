import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { ToastHost } from '@/components';
import { useTheme } from '@/theme';

import { createLinkingOptions } from './linking';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

interface AppNavigatorProps {
  onReady: () => void;
}

export function AppNavigator({ onReady }: AppNavigatorProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [linking] = useState(createLinkingOptions);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors.background, isDark]);

  // The root view shows through during transitions and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      onReady={onReady}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <RootNavigator />
      <ToastHost />
    </NavigationContainer>
  );
}
