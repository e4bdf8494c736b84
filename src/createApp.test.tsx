import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { defineHandler, defineRefusal } from '@test/api/handler';
import { deliverEvent, pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName, renderApp } from '@test/renderApp';

const OFFLINE_BANNER = /You’re offline/;

describe('account', () => {
  it('acceptance check 1: a fresh install shows Write home and creates one guest', async () => {
    const { server, services } = await renderApp({ storedToken: null });

    await pressControl('Write', 'tab');

    expect(screen.getByRole('button', { name: 'Write next' })).toBeEnabled();
    expect(server.getRequests('POST /auth/guest')).toHaveLength(1);
    expect(server.users.get((await services.tokenStorage.readToken()) ?? '')?.isGuest).toBe(true);
  });

  it('creates exactly one guest when several requests get a 401', async () => {
    const server = new FakeServer();
    const room = server.addRoom();

    await renderApp({ server, storedToken: 'unknown-token' });

    expect(await screen.findByText(room.seedText)).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/guest')).toHaveLength(1);
  });

  it('offers sign-in when an account with an email loses its token', async () => {
    const server = new FakeServer();
    server.user.email = 'marta@example.com';
    await renderApp({ server, route: { name: 'CreateRoom' } });

    server.users.delete(server.user.id);
    server.closeSockets();
    await advanceTime(1500);
    await pressControl('Sign in');

    expect(getCurrentRouteName()).toBe('SignIn');
  });

  it('drops the previous account’s responses when the account changes', async () => {
    const server = new FakeServer();
    const room = server.addRoom({ visibility: 'invite', seedText: 'A private matter.' });
    await renderApp({ server, route: { name: 'Progress', params: { roomId: room.id } } });
    await advanceTime(2000);

    server.users.delete(server.user.id);
    server.rooms.clear();
    server.closeSockets();
    await advanceTime(5000);

    expect(await AsyncStorage.getItem('balladry.queryCache')).not.toContain(room.seedText);
  });
});

describe('connection', () => {
  it('does not treat unknown connectivity as offline', async () => {
    const { setConnected } = await renderApp();

    await setConnected(null);

    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('goes offline when the server is unreachable, and recovers unaided', async () => {
    const { server } = await renderApp();
    server.isReachable = false;
    server.closeSockets();
    await advanceTime(1500);
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();

    server.isReachable = true;
    await advanceTime(3500);

    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('stays online when the server itself answers 503', async () => {
    await renderApp({
      server: new FakeServer([defineRefusal('get', '/rooms', 503, 'SERVICE_UNAVAILABLE')]),
    });

    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('refetches after the socket reconnects', async () => {
    const { server } = await renderApp();
    const room = server.addRoom();

    server.closeSockets();
    await advanceTime(1500);

    expect(await screen.findByText(room.seedText)).toBeOnTheScreen();
  });

  it('shows cached stories after a restart without a connection', async () => {
    const server = new FakeServer();
    const room = server.addRoom();
    const { restartApp } = await renderApp({ server });
    server.isReachable = false;

    await restartApp();

    expect(screen.getByText(room.seedText)).toBeOnTheScreen();
  });
});

describe('reveal banner', () => {
  it('opens the story that was revealed', async () => {
    const server = new FakeServer();
    const room = server.addRoom({ status: 'revealed' });
    await renderApp({ server });

    await deliverEvent(server, { type: 'room.revealed', roomId: room.id });
    await pressControl('Read it');

    expect(getCurrentRouteName()).toBe('Reveal');
  });

  it('is not shown on the Reveal of that story', async () => {
    const server = new FakeServer();
    const room = server.addRoom({ status: 'complete' });
    await renderApp({ server, route: { name: 'Reveal', params: { roomId: room.id } } });

    await deliverEvent(server, { type: 'room.revealed', roomId: room.id });

    expect(screen.queryByRole('button', { name: 'Read it' })).toBeNull();
  });
});

it('reports a render error and shows the crash screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const malformedPage = JSON.parse('{ "items": [{}], "nextCursor": null, "waitingCount": 1 }');
  const server = new FakeServer();
  const { services } = await renderApp({ server });

  server.addHandlers(defineHandler('get', '/rooms', () => malformedPage));
  act(() => server.closeSockets());
  await advanceTime(1500);

  expect(await screen.findByText('Balladry lost the plot.')).toBeOnTheScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(Error));
  consoleError.mockRestore();
});
