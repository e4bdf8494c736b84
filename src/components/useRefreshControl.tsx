import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useTheme, type Area } from '@/theme';

export type RefreshHandler = () => Promise<unknown>;

/** Spins only for a pull by the user, never for a background refetch. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
  area: Area | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme(area);
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isRefreshing && !isOffline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.accentFill}
      colors={[colors.accentFill]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
