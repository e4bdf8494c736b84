import { screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { defineHandler, defineRefusal } from '@test/api/handler';
import { addRevealedStory, getSentence } from '@test/api/revealedStory';
import type { StoredRoom } from '@test/api/storedRoom';
import { pressControl } from '@test/interactions';
import { renderReveal } from '@test/renderReveal';

let server: FakeServer;
let room: StoredRoom;
beforeEach(async () => {
  server = new FakeServer([defineHandler('post', '/reports', () => undefined)]);
  ({ room } = addRevealedStory(server));
  await renderReveal(server, room.id);
});

it('reports a sentence with the chosen reason', async () => {
  await pressControl('Report sentence 2');

  await pressControl('Spam', 'radio');
  await pressControl('Send report');

  expect(server.getRequests('POST /reports')).toMatchObject([
    { body: { targetType: 'sentence', targetId: getSentence(room, 2).id, reason: 'spam' } },
  ]);
  expect(screen.getByText('Reported. Thank you.')).toBeOnTheScreen();
});

it('reports a story by its room id', async () => {
  await pressControl('Report this story');

  await pressControl('Hateful', 'radio');
  await pressControl('Send report');

  expect(server.getRequests('POST /reports')).toMatchObject([
    { body: { targetType: 'story', targetId: room.id } },
  ]);
});

it('disables sending until a reason is chosen', async () => {
  await pressControl('Report sentence 2');

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it('keeps the reason when the report fails', async () => {
  server.addHandlers(defineRefusal('post', '/reports', 429, 'RATE_LIMITED'));
  await pressControl('Report sentence 2');
  await pressControl('Spam', 'radio');

  await pressControl('Send report');

  expect(screen.getByRole('radio', { name: 'Spam' })).toBeChecked();
});

it('collapses the sentence of a writer who was just blocked', async () => {
  const { author } = getSentence(room, 2);
  server.addHandlers(
    defineHandler('post', '/me/blocks', () => {
      author.isBlocked = true;
      return undefined;
    }),
  );
  await pressControl('Report sentence 2');

  await pressControl(`Block ${author.displayName}`);

  expect(screen.getByText('From a writer you blocked.')).toBeOnTheScreen();
});

it('does not offer to block the narrator', async () => {
  await pressControl('Report sentence 1');

  expect(screen.queryByRole('button', { name: /^Block/ })).toBeNull();
});
