import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { useThemeStore } from './themeStore';
import { useTheme } from './useTheme';

function getIsDark() {
  return renderHook(() => useTheme()).result.current.isDark;
}

beforeEach(() => {
  useThemeStore.setState(useThemeStore.getInitialState());
  jest.mocked(useColorScheme).mockReturnValue('light');
});

it('is dark by default, even on a light system', () => {
  expect(getIsDark()).toBe(true);
});

it('follows the system when asked to', () => {
  useThemeStore.getState().setPreference('system');

  expect(getIsDark()).toBe(false);
});

it('reads a preference stored by version 1', async () => {
  await AsyncStorage.setItem('balladry.theme', '{"state":{"preference":"light"},"version":1}');

  await useThemeStore.persist.rehydrate();

  expect(getIsDark()).toBe(false);
});
