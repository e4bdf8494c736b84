import '@/i18n';

import { getAnnouncements } from '@test/interactions';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { useScreenReaderStore } from './screenReaderStore';
import { ToastHost } from './ToastHost';
import { showToast } from './toastStore';

it('announces a toast to screen readers', () => {
  showToast({ message: 'Passed on.' });

  expect(getAnnouncements()).toEqual(['Passed on.']);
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

it('keeps a toast with an action while a screen reader is on', () => {
  useScreenReaderStore.setState({ isEnabled: true });
  render(<ToastHost />);
  act(() => showToast({ message: 'Time is up.', action: { label: 'Retry', onPress() {} } }));

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
