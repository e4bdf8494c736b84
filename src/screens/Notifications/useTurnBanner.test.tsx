import { screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { appendSentence, type StoredRoom } from '@test/api/storedRoom';
import { deliverEvent, pressControl } from '@test/interactions';
import { getCurrentRouteName, renderApp } from '@test/renderApp';

const BANNER = 'It’s your turn in one of your stories.';

function addOwnRoom(server: FakeServer, visibility: StoredRoom['visibility']): StoredRoom {
  return server.addRoom({ visibility, participantIds: [server.user.id] });
}

function deliverProgress(server: FakeServer, room: StoredRoom): Promise<void> {
  const sentenceCount = room.sentences.length;
  return deliverEvent(server, {
    type: 'room.progress',
    roomId: room.id,
    status: 'open',
    sentenceCount,
  });
}

async function receiveSentence(visibility: StoredRoom['visibility']): Promise<void> {
  const server = new FakeServer();
  const room = addOwnRoom(server, visibility);
  await renderApp({ server });
  appendSentence(room, 'A gull arrived.', server.addUser());
  room.lastSentenceAt = new Date().toISOString();
  await deliverProgress(server, room);
}

it('leads to an invite-only room once a friend has written', async () => {
  await receiveSentence('invite');

  await pressControl('Open');

  expect(getCurrentRouteName()).toBe('Progress');
});

it('is shown for a new room of the group', async () => {
  const { server } = await renderApp();

  await deliverProgress(server, addOwnRoom(server, 'invite'));

  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

it('is not shown for an open room', async () => {
  await receiveSentence('open');

  expect(screen.queryByText(BANNER)).toBeNull();
});

it('is not shown for an event without a new sentence', async () => {
  const server = new FakeServer();
  const room = addOwnRoom(server, 'invite');
  await renderApp({ server });
  room.participantIds.push(server.addUser().id);

  await deliverProgress(server, room);

  expect(screen.queryByText(BANNER)).toBeNull();
});
