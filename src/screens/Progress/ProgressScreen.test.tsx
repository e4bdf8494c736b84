import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { FakeServer } from '@test/api/fakeServer';
import { appendSentence, type StoredRoom } from '@test/api/storedRoom';
import { deliverEvent, finishSheetDismissal, pressControl } from '@test/interactions';
import { getCurrentRouteName, renderApp } from '@test/renderApp';

async function renderProgress(overrides: Partial<StoredRoom> = {}) {
  const server = new FakeServer();
  const friend = server.addUser({ displayName: 'Brisk Otter' });
  const participantIds = [server.user.id, friend.id];
  const room = server.addRoom({ creatorId: server.user.id, participantIds, ...overrides });
  const app = await renderApp({ server, route: { name: 'Progress', params: { roomId: room.id } } });

  function emitProgress() {
    const { id: roomId, status, sentences } = room;
    return deliverEvent(server, {
      type: 'room.progress',
      roomId,
      status,
      sentenceCount: sentences.length,
    });
  }
  return { ...app, room, friend, emitProgress };
}

it('shows the progress and the participant count, but no sentence', async () => {
  await renderProgress({ sentenceCount: 3 });

  expect(screen.getByLabelText('3 of 20 sentences')).toBeOnTheScreen();
  expect(screen.getByText('4 writers')).toBeOnTheScreen();
  expect(screen.queryByText(/Sentence \d/)).toBeNull();
});

it('follows new sentences live', async () => {
  const { room, friend, emitProgress } = await renderProgress();

  appendSentence(room, 'A gull arrived.', friend);
  await emitProgress();

  expect(screen.getByText('18 to the reveal')).toBeOnTheScreen();
});

it('offers no turn to the last writer', async () => {
  const { server, room, emitProgress } = await renderProgress();

  appendSentence(room, 'A gull arrived.', server.user);
  await emitProgress();

  expect(screen.getByText('Waiting for the next sentence')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take your turn' })).toBeNull();
});

it('moves on to the Reveal when the story is complete', async () => {
  const { room, emitProgress } = await renderProgress();

  room.status = 'complete';
  await emitProgress();

  expect(getCurrentRouteName()).toBe('Reveal');
});

it('stops showing a room that the user can no longer see', async () => {
  const { server, room, emitProgress } = await renderProgress();

  server.rooms.delete(room.id);
  await emitProgress();

  expect(screen.getByText('This story isn’t here')).toBeOnTheScreen();
});

it('explains a failed opener', async () => {
  await renderProgress({ status: 'failed' });

  expect(screen.getByText('This story never started')).toBeOnTheScreen();
});

it('lets the creator remove a writer, and shows the new code', async () => {
  await renderProgress({ visibility: 'invite' });

  await pressControl('Remove Brisk Otter');
  await pressControl('Remove');

  expect(screen.queryByText('Brisk Otter')).toBeNull();
  expect(screen.getByText('N3WC0D')).toBeOnTheScreen();
});

it('offers removal to the creator only', async () => {
  await renderProgress({ visibility: 'invite', creatorId: null });

  expect(screen.getByText('Brisk Otter')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove Brisk Otter' })).toBeNull();
});

it('copies the invite code', async () => {
  await renderProgress();

  await pressControl('Copy');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7M4QX');
});

it('shares the code and link once the sheet has closed', async () => {
  const { services } = await renderProgress();
  await pressControl('Invite writers');

  await pressControl('Share invite');
  await finishSheetDismissal();

  expect(jest.mocked(services.sharing.shareText).mock.calls).toEqual([
    ['Add a sentence to my story on Balladry. Code: K7M4QX\nhttps://balladry.test/join/K7M4QX'],
  ]);
});
