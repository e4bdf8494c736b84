import { screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { defineRefusal } from '@test/api/handler';
import { roomHandlers } from '@test/api/roomHandlers';
import { acquireLock } from '@test/api/turnHandlers';
import { pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

it('lists an open room with its seed line, progress and last activity', async () => {
  const server = new FakeServer();
  const lastSentenceAt = new Date(Date.now() - 120_000).toISOString();
  server.addRoom({
    seedText: 'A goose runs for mayor.',
    sentenceCount: 4,
    cap: 10,
    lastSentenceAt,
  });

  await renderApp({ server });

  const name = 'A goose runs for mayor. 4 of 10 sentences. 2 min ago';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('counts only the rooms that the user could write in', async () => {
  const server = new FakeServer();
  server.addRoom();
  server.addRoom();
  acquireLock(server.addRoom(), server.addUser());

  await renderApp({ server });

  expect(screen.getByText('2 stories are waiting for a stranger.')).toBeOnTheScreen();
});

it('pins the prompt of the day above the other rooms, once', async () => {
  const server = new FakeServer();
  server.addRoom({ seedText: 'Seed of a stranger.' });
  server.addRoom({ seedText: 'Seed of the day.', kind: 'daily' });

  await renderApp({ server });

  const seedLines = screen.getAllByText(/^Seed of/).map(({ props }) => props.children);
  expect(seedLines).toEqual(['Seed of the day.', 'Seed of a stranger.']);
});

it('starts a turn with the narrator when no room is open', async () => {
  await renderApp();
  expect(screen.getByText('No open stories, start one.')).toBeOnTheScreen();

  await pressControl('Write with the narrator');

  expect(await screen.findByLabelText('Your sentence')).toBeOnTheScreen();
});

it('offers the narrator when every listed room is busy', async () => {
  const server = new FakeServer();
  acquireLock(server.addRoom(), server.addUser());

  await renderApp({ server });

  expect(screen.getByRole('button', { name: 'Write with the narrator' })).toBeOnTheScreen();
});

it('starts a turn in an open room on Write next', async () => {
  const server = new FakeServer();
  const room = server.addRoom();
  await renderApp({ server });

  await pressControl('Write next');

  expect(room.lock?.holderId).toBe(server.user.id);
});

it('keeps the how-it-works card dismissed after a restart', async () => {
  const { restartApp } = await renderApp();
  await pressControl('Dismiss how it works');

  await restartApp();

  expect(screen.queryByText('How it works')).toBeNull();
});

it('disables writing and creating while offline', async () => {
  const { setConnected } = await renderApp();

  await setConnected(false);

  expect(screen.getByRole('button', { name: 'Write next' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Create room' })).toBeDisabled();
});

it('loads the list again after an error', async () => {
  const server = new FakeServer([defineRefusal('get', '/rooms', 429, 'RATE_LIMITED')]);
  const room = server.addRoom();
  await renderApp({ server });
  server.addHandlers(...roomHandlers);

  await pressControl('Try again');

  expect(screen.getByText(room.seedText)).toBeOnTheScreen();
});

it('offers the narrator while rooms are open too', async () => {
  const server = new FakeServer();
  server.addRoom();

  await renderApp({ server });

  expect(screen.getByRole('button', { name: 'Write with the narrator' })).toBeEnabled();
});

it('shows cached rooms at a warm start before the server answers', async () => {
  const server = new FakeServer();
  const room = server.addRoom();
  const { restartApp, services } = await renderApp({ server });
  services.network.fetch = () => new Promise(() => {});

  await restartApp();

  expect(screen.getByText(room.seedText)).toBeOnTheScreen();
});
