import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/**
 * Calls `onClose` if `isOpen` while the enclosing screen is not focused. A native modal would stay
 * above a screen that a link, a notification or a toast opens, and iOS presents no second one.
 */
export function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen || !navigation) return;
    if (!navigation.isFocused()) handleBlur();
    return navigation.addListener('blur', () => handleBlur());
  }, [isOpen, navigation]);
}
