import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { ProFeature } from './routes';

/**
 * Returns a function that runs `action` at once if `isPro`, and otherwise opens the Paywall.
 * If the user comes back from it as Pro, `action` runs then.
 */
export function useProGate(isPro: boolean): (feature: ProFeature, action: () => void) => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const pendingAction = pendingActionRef.current;
    pendingActionRef.current = null;
    if (isPro) pendingAction?.();
  }, [isFocused, isPro]);

  return (feature, action) => {
    if (isPro) {
      action();
      return;
    }
    pendingActionRef.current = action;
    navigation.navigate('Paywall', { feature });
  };
}
