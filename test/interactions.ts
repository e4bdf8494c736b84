import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Dimensions,
  Modal,
  Platform,
  type AppStateStatus,
} from 'react-native';

import type { SocketEvent } from '@/api/types';

import type { FakeServer } from './api/fakeServer';
import { advanceTime } from './renderApp';

const SETTLE_DURATION_MS = 100;

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(SETTLE_DURATION_MS);
}

export async function deliverEvent(server: FakeServer, event: SocketEvent): Promise<void> {
  act(() => server.emitEvent(event));
  await advanceTime(SETTLE_DURATION_MS);
}

/** Fires the callback that iOS sends once a sheet has left the screen. */
export async function finishSheetDismissal(): Promise<void> {
  await act(async () =>
    screen.UNSAFE_getAllByType(Modal).forEach(({ props }) => props.onDismiss?.()),
  );
}

/** Fires the event for every current subscriber of the preset's `AppState` mock. */
export async function changeAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_call, index) => results[index]?.value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(state)));
  await advanceTime(SETTLE_DURATION_MS);
}

/** What the screen reader was asked to say, oldest first. */
export function getAnnouncements(): string[] {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  const announce =
    Platform.OS === 'ios' ? announceForAccessibilityWithOptions : announceForAccessibility;
  return jest.mocked(announce).mock.calls.map(([message]) => message);
}

/** Applies to the next `renderApp`. */
export function enableScreenReader(): void {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
}

/** Sets the system's text size, where 2 is 200%. Call it before rendering. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

/** Calls the newest `BackHandler` listener, which is React Navigation's. */
export async function pressAndroidBack(): Promise<void> {
  const [, listener] = jest.mocked(BackHandler.addEventListener).mock.lastCall ?? [];
  act(() => void listener?.({ type: 'hardwareBackPress', timeStamp: Date.now() }));
  await advanceTime(SETTLE_DURATION_MS);
}
