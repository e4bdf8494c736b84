import { screen } from '@testing-library/react-native';

import { changeAppState } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';

it('replaces a socket that the system dropped while the app was suspended', async () => {
  const { server } = await renderApp();
  await changeAppState('background');
  server.sockets.clear();

  await changeAppState('active');

  expect(server.sockets.size).toBe(1);
});

it('keeps the socket through a permission prompt', async () => {
  const { server } = await renderApp();
  const [socket] = server.sockets;

  await changeAppState('inactive');
  await changeAppState('active');

  expect(server.sockets.has(socket!)).toBe(true);
});

it('clears an offline banner from the suspension at once', async () => {
  const { server } = await renderApp();
  await changeAppState('background');
  server.isReachable = false;
  server.closeSockets();
  await advanceTime(1500);
  server.isReachable = true;

  await changeAppState('active');

  expect(screen.queryByText(/You’re offline/)).toBeNull();
});

it('goes online when the connection returned during the suspension without an event', async () => {
  const { server, setConnected } = await renderApp();
  await setConnected(false);
  await changeAppState('background');
  server.isReachable = true;

  await changeAppState('active');

  expect(screen.queryByText(/You’re offline/)).toBeNull();
});
