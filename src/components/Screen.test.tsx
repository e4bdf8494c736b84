import '@/i18n';

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { Screen } from './Screen';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

beforeEach(() => jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS));

function getParentStyle(testID: string) {
  let element = screen.getByTestId(testID).parent;
  while (element && !element.props.style) element = element.parent;
  return StyleSheet.flatten(element?.props.style);
}

function getContentStyle() {
  return StyleSheet.flatten(screen.UNSAFE_getByType(ScrollView).props.contentContainerStyle);
}

it('keeps the header below the status bar', () => {
  render(<Screen header={<View testID="header" />} />);

  expect(getParentStyle('header').paddingTop).toBe(INSETS.top);
});

it('keeps the footer above the home indicator', () => {
  render(<Screen footer={<View testID="footer" />} />);

  expect(getParentStyle('footer').paddingBottom).toBe(INSETS.bottom + spacing.md);
});

it('ends the content above the home indicator', () => {
  render(<Screen />);

  expect(getContentStyle().paddingBottom).toBe(INSETS.bottom + spacing.lg);
});

it('leaves the bottom inset to the tab bar inside a tab', () => {
  render(
    <BottomTabBarHeightContext value={80}>
      <Screen />
    </BottomTabBarHeightContext>,
  );

  expect(getContentStyle().paddingBottom).toBe(spacing.lg);
});
