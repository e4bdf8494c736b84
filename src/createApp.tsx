import '@/i18n';

import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BackendProvider } from '@/api/BackendProvider';
import { setMediaOrigin } from '@/api/mediaUrl';
import { AppContent } from '@/AppContent';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';

/** Returns the root component of an app that runs on `services`. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  setMediaOrigin(services.apiUrl);

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <BackendProvider>
                <AppContent />
              </BackendProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
