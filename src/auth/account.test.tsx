import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName, renderApp } from '@test/renderApp';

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
