import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashScreen, useAnnouncement } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRevealBanner } from '@/hooks/useRevealBanner';
import { useSystemUi } from '@/hooks/useSystemUi';
import { useTranslation } from '@/i18n';
import { AppNavigator } from '@/navigation/AppNavigator';
import { usePlayerEffects } from '@/player/usePlayerEffects';
import { usePushNotifications } from '@/screens/Notifications/usePushNotifications';
import { useTurnBanner } from '@/screens/Notifications/useTurnBanner';
import { useUnfinishedPurchases } from '@/screens/Paywall/useUnfinishedPurchases';
import { useRefundToast } from '@/screens/Reveal/useRefundToast';
import { useServices } from '@/services/ServicesContext';
import { useAppFonts, useIsThemeHydrated } from '@/theme';

/** Holds the effects that run for the app's lifetime, whichever screen is shown. */
function AppEffects(): null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // Every mounted screen draws the banner, so it is announced once from here.
  useAnnouncement(isOffline && t('common.offline.banner'));
  useSystemUi();
  useRevealBanner();
  useTurnBanner();
  useRefundToast();
  usePushNotifications();
  usePlayerEffects();
  useUnfinishedPurchases();
  return null;
}

export function AppContent(): ReactNode {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  const areFontsLoaded = useAppFonts();
  const isThemeHydrated = useIsThemeHydrated();
  const isRestoringCache = useIsRestoring();
  const isReady = areFontsLoaded && isThemeHydrated && !isRestoringCache;

  function handleCrash(error: unknown): void {
    crashReporter.reportError(error);
    SplashScreen.hide();
  }

  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => <CrashScreen onRestart={resetErrorBoundary} />}
      onError={handleCrash}
      // A cached response may have caused the crash, and would cause it again.
      onReset={() => void queryClient.resetQueries()}
    >
      <AppEffects />
      {isReady && <AppNavigator onReady={SplashScreen.hide} />}
    </ErrorBoundary>
  );
}
