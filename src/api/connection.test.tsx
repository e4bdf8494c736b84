import { screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { defineRefusal } from '@test/api/handler';
import { advanceTime, renderApp } from '@test/renderApp';

const OFFLINE_BANNER = /You’re offline/;

it('does not treat unknown connectivity as offline', async () => {
  const { setConnected } = await renderApp();

  await setConnected(null);

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

async function renderServerOutage(): Promise<FakeServer> {
  const { server } = await renderApp();
  server.isReachable = false;
  server.closeSockets();
  await advanceTime(1500);
  return server;
}

it('goes offline when the server is unreachable', async () => {
  await renderServerOutage();

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

it('goes online unaided when the server returns', async () => {
  const server = await renderServerOutage();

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
