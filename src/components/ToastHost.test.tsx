import '@/i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastHost } from './ToastHost';
import { showToast } from './toastStore';

it('announces a toast to screen readers', () => {
  showToast({ message: 'Passed on.' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Passed on.');
});

it('dismisses a toast after its duration', () => {
  render(<ToastHost />);
  act(() => showToast({ message: 'Passed on.' }));
  expect(screen.getByText('Passed on.')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Passed on.')).toBeNull();
});

it('runs the action and dismisses the toast', () => {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast({ message: 'Time is up.', action: { label: 'Try another.', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Try another.' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Time is up.')).toBeNull();
});

it('draws a toast once when several hosts are mounted', () => {
  render(
    <>
      <ToastHost />
      <ToastHost isInline />
    </>,
  );

  act(() => showToast({ message: 'Copied.' }));

  expect(screen.getAllByText('Copied.')).toHaveLength(1);
});
