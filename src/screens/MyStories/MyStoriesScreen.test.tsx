import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { FakeServer } from '@test/api/fakeServer';
import { defineHandler, defineRefusal } from '@test/api/handler';
import {
  addCompleteRoom,
  addRevealedStory,
  revealStory,
  STORY_TITLE,
} from '@test/api/revealedStory';
import { revealHandlers } from '@test/api/revealHandlers';
import { presentRoom } from '@test/api/storedRoom';
import { deliverEvent, pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName, renderApp } from '@test/renderApp';

let server: FakeServer;
beforeEach(() => {
  server = new FakeServer();
});

function addOwnRoom(seedText: string) {
  return server.addRoom({ seedText, visibility: 'invite', participantIds: [server.user.id] });
}

async function openMyStories() {
  const app = await renderApp({ server });
  await pressControl(/^My Stories/, 'tab');
  return app;
}

describe('the lists', () => {
  it('opens the progress of an unfinished story', async () => {
    addOwnRoom('A goose runs for office.');
    await openMyStories();

    await pressControl('A goose runs for office.');

    expect(getCurrentRouteName()).toBe('Progress');
  });

  it('opens the Reveal of a revealed story', async () => {
    addRevealedStory(server);
    await openMyStories();

    await pressControl('Revealed', 'radio');
    await pressControl(STORY_TITLE);

    expect(getCurrentRouteName()).toBe('Reveal');
  });

  it('leads from the empty state to Write', async () => {
    await openMyStories();

    await pressControl('Find a story');

    expect(getCurrentRouteName()).toBe('Write');
  });

  it('loads on "Try again" after a server error', async () => {
    addOwnRoom('A goose runs for office.');
    server.addHandlers(defineRefusal('get', '/me/rooms', 500, 'INTERNAL_ERROR'));
    await openMyStories();
    await advanceTime(5000);

    server.addHandlers(...revealHandlers);
    await pressControl('Try again');

    expect(screen.getByText('A goose runs for office.')).toBeOnTheScreen();
  });

  it('requests the next page at the end of the list', async () => {
    for (let index = 0; index < 25; index += 1) addOwnRoom(`Story ${index}`);
    await openMyStories();

    fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1)!, 'endReached');
    await advanceTime(100);

    expect(server.getRequests('GET /me/rooms').at(-1)?.query.get('cursor')).toBe('20');
  });

  it('mounts only a window of 1,000 stories', async () => {
    const items = Array.from({ length: 1000 }, (_, index) =>
      presentRoom(addOwnRoom(`Story ${index}`), server.user),
    );
    server.addHandlers(
      defineHandler('get', '/me/rooms', () => ({ items, nextCursor: null, unreadCount: 0 })),
    );

    await openMyStories();

    expect(screen.getAllByText(/^Story \d+$/).length).toBeLessThan(50);
  });

  it('shows cached stories offline after a restart', async () => {
    addOwnRoom('A goose runs for office.');
    const app = await renderApp({ server });
    await app.setConnected(false);
    await app.restartApp();

    await pressControl('My Stories', 'tab');

    expect(screen.getByText('A goose runs for office.')).toBeOnTheScreen();
  });
});

describe('unread reveals', () => {
  it('adds a badge to the tab when a story is revealed', async () => {
    const room = addCompleteRoom(server);
    await renderApp({ server });

    revealStory(room);
    room.hasUnreadReveal = true;
    await deliverEvent(server, { type: 'room.revealed', roomId: room.id });

    expect(screen.getByRole('tab', { name: 'My Stories, 1 new' })).toBeOnTheScreen();
  });

  it('returns to the Revealed list when a story was revealed meanwhile', async () => {
    const room = addCompleteRoom(server);
    await openMyStories();
    await pressControl('Write', 'tab');
    revealStory(room);
    room.hasUnreadReveal = true;
    await deliverEvent(server, { type: 'room.revealed', roomId: room.id });

    await pressControl(/^My Stories/, 'tab');

    expect(screen.getByRole('radio', { name: 'Revealed · 1 new' })).toBeChecked();
  });

  it('clears the badge once the story has been opened', async () => {
    addRevealedStory(server, { room: { hasUnreadReveal: true } });
    await openMyStories();

    await pressControl(`${STORY_TITLE}, New`);
    await pressControl('Back');

    expect(screen.queryByRole('tab', { name: /new$/ })).toBeNull();
  });
});
