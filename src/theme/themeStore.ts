import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'dark' | 'light' | 'system';

interface ThemeState {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const useHydrationStore = create(() => ({ isHydrated: false }));

export const useThemeStore = create<ThemeState>()(
  persist((set) => ({ preference: 'dark', setPreference: (preference) => set({ preference }) }), {
    name: 'balladry.theme',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // Also runs after a failed read, unlike `persist.onFinishHydration`.
    onRehydrateStorage: () => () => useHydrationStore.setState({ isHydrated: true }),
  }),
);

/** True once the read of the stored preference has settled. */
export function useIsThemeHydrated(): boolean {
  return useHydrationStore((state) => state.isHydrated);
}
