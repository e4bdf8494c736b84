import { CommonActions } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { createApp } from '@/createApp';
import { createEmitter } from '@/lib/createEmitter';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/navigation/routes';
import type { Services } from '@/services/services';

import { FakeServer } from './api/fakeServer';
import { createTestServices } from './createTestServices';
import { deliverUrl } from './fakeLinking';

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

interface RenderOptions {
  server?: FakeServer;
  /** Replaces some of the test services. */
  services?: Partial<Services>;
  /** Opened above the tabs once the app has started. */
  route?: Route;
  /** The link that launches the app. */
  initialUrl?: string;
  /** Defaults to the token of `server.user`. `null` is a fresh install. */
  storedToken?: string | null;
}

interface RenderedApp {
  server: FakeServer;
  services: Services;
  /** Changes what the device reports, and whether `server` is reachable. */
  setConnected(isConnected: boolean | null): Promise<void>;
  /** Starts the app again with the same device storage. */
  restartApp(): Promise<void>;
}

/** Longer than the throttle of the persisted cache. */
const CACHE_WRITE_DELAY_MS = 3000;

/** Advances Jest's fake clock, and runs the requests and renders that follow. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getCurrentRouteName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}

async function launchApp(services: Services): Promise<void> {
  const App = createApp(services);
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await advanceTime(100);
}

/** Renders the whole app against an in-memory server. */
export async function renderApp({
  server = new FakeServer(),
  services: serviceOverrides,
  route,
  initialUrl,
  storedToken = server.user.id,
}: RenderOptions = {}): Promise<RenderedApp> {
  const connectivity = createEmitter<boolean | null>();
  const services = {
    ...createTestServices(server, storedToken, connectivity.subscribe),
    ...serviceOverrides,
  };
  if (initialUrl) deliverUrl(initialUrl);

  await launchApp(services);
  if (route) {
    act(() => navigationRef.dispatch(CommonActions.navigate(route.name, route.params)));
    await advanceTime(100);
  }

  return {
    server,
    services,
    async setConnected(isConnected) {
      server.isReachable = isConnected !== false;
      act(() => connectivity.emit(isConnected));
      await advanceTime(100);
    },
    async restartApp() {
      await advanceTime(CACHE_WRITE_DELAY_MS);
      screen.unmount();
      await launchApp(services);
    },
  };
}
