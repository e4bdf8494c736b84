import { useEffect } from 'react';

import { useScreenReaderStore } from '@/components';
import { useServices } from '@/services/ServicesContext';
import { useThemeStore } from '@/theme';

/** Applies the theme preference to the system's own views, and follows the screen reader. */
export function useSystemUi(): void {
  const { systemUi } = useServices();
  const preference = useThemeStore((state) => state.preference);

  useEffect(() => systemUi.setColorScheme(preference), [preference, systemUi]);
  useEffect(
    () =>
      systemUi.onScreenReaderChange((isEnabled) => useScreenReaderStore.setState({ isEnabled })),
    [systemUi],
  );
}
