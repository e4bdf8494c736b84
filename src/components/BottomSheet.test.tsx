import '@/i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

function SheetOwner({ onDismissed }: { onDismissed?: () => void }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <BottomSheet
        title="Styles"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onDismissed={onDismissed}
      />
    </>
  );
}

function sendModalEvent(name: 'onRequestClose' | 'onDismiss') {
  act(() => screen.UNSAFE_getByType(Modal).props[name]?.());
}

it('closes on Android back', () => {
  render(<SheetOwner />);

  sendModalEvent('onRequestClose');

  expect(screen.queryByText('Styles')).toBeNull();
});

it('opens again after closing itself', () => {
  render(<SheetOwner />);
  sendModalEvent('onRequestClose');

  fireEvent.press(screen.getByText('Open'));

  expect(screen.getByText('Styles')).toBeOnTheScreen();
});

it('calls onDismissed once, and on iOS only after the native dismissal', () => {
  const onDismissed = jest.fn();
  render(<SheetOwner onDismissed={onDismissed} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onDismissed).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  sendModalEvent('onDismiss');

  expect(onDismissed).toHaveBeenCalledTimes(1);
});

it('lifts its content by the height of the keyboard', () => {
  jest.mocked(useReanimatedKeyboardAnimation().height.get).mockReturnValue(-300);

  render(<SheetOwner />);

  expect(screen.getByTestId('sheet-bottom-inset')).toHaveStyle({ height: 300 });
});
