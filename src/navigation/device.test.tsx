import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Appearance } from 'react-native';

import { useThemeStore } from '@/theme';
import { FakeServer } from '@test/api/fakeServer';
import {
  deliverEvent,
  enterText,
  getAnnouncements,
  pressAndroidBack,
  pressControl,
} from '@test/interactions';
import { advanceTime, getCurrentRouteName, renderApp } from '@test/renderApp';

describe('Android back', () => {
  it('returns from another tab to Write', async () => {
    await renderApp({ route: { name: 'Tabs', params: { screen: 'Profile' } } });

    await pressAndroidBack();

    expect(getCurrentRouteName()).toBe('Write');
  });

  it('does not discard a typed prompt', async () => {
    await renderApp({ route: { name: 'CreateRoom' } });
    await enterText('Your prompt', 'A lighthouse resigns.');

    await pressAndroidBack();

    expect(getCurrentRouteName()).toBe('CreateRoom');
  });
});

describe('a sheet', () => {
  async function renderProgress(isInviteOpen: boolean) {
    const server = new FakeServer();
    const room = server.addRoom({ creatorId: server.user.id, participantIds: [server.user.id] });
    return renderApp({
      server,
      route: { name: 'Progress', params: { roomId: room.id, isInviteOpen } },
    });
  }
  const queryInviteSheet = () =>
    screen.queryByTestId('invite-code', { includeHiddenElements: true });

  it('closes when its toast opens another screen', async () => {
    const { server } = await renderProgress(false);
    const otherRoom = server.addRoom({ status: 'revealed' });
    await pressControl('Invite writers');
    await deliverEvent(server, { type: 'room.revealed', roomId: otherRoom.id });

    await pressControl('Read it');

    expect(queryInviteSheet()).toBeNull();
  });

  it('does not open above a screen that has covered its own', async () => {
    await renderProgress(true);

    await pressControl('Take your turn');
    await advanceTime(1000);

    expect(queryInviteSheet()).toBeNull();
  });
});

describe('the theme', () => {
  beforeEach(() => void useThemeStore.setState({ preference: 'dark' }));

  it.each([
    ['dark', 'light'],
    ['light', 'dark'],
  ] as const)('%s has a %s status bar', async (preference, style) => {
    await renderApp();

    act(() => void useThemeStore.setState({ preference }));

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(style);
  });

  it.each([
    ['light', 'light'],
    ['system', 'unspecified'],
  ] as const)('%s sets the native scheme to %s', async (preference, scheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderApp();

    act(() => void useThemeStore.setState({ preference }));

    expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
  });
});

it('announces going offline once, however many screens are mounted', async () => {
  const { setConnected } = await renderApp({ route: { name: 'CreateRoom' } });

  await setConnected(false);

  expect(getAnnouncements()).toEqual([expect.stringContaining('offline')]);
});
