import { screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { defineRefusal } from '@test/api/handler';
import {
  addCompleteRoom,
  addRevealedStory,
  buildStoryTrack,
  revealStory,
  STORY_TITLE,
} from '@test/api/revealedStory';
import { revealHandlers } from '@test/api/revealHandlers';
import { getFakeAudioPlayer } from '@test/fakeAudio';
import { deliverEvent, pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName, renderApp } from '@test/renderApp';
import { renderReveal } from '@test/renderReveal';

let server: FakeServer;
beforeEach(() => {
  server = new FakeServer();
});

describe('a ready reveal', () => {
  it('acceptance check 6: shows all sentences, the cover, the recap, three awards and the song', async () => {
    const { room } = addRevealedStory(server);

    await renderReveal(server, room.id);

    expect(screen.getAllByText(/^Sentence \d\.$/)).toHaveLength(5);
    expect(screen.getByLabelText(`Cover art for ${STORY_TITLE}`)).toBeOnTheScreen();
    expect(screen.getByText('Nobody paid.')).toBeOnTheScreen();
    expect(screen.getAllByText(/^For (nerve|timing|attending)\.$/)).toHaveLength(3);
    expect(screen.getByText('Original song')).toBeOnTheScreen();
  });

  it('plays the song in the player from the card after the recap', async () => {
    const { room } = addRevealedStory(server);
    await renderReveal(server, room.id);

    await pressControl('Now hear it sung');

    expect(getCurrentRouteName()).toBe('Player');
    expect(getFakeAudioPlayer().playing).toBe(true);
  });

  it('shows markup and template syntax in a title as literal text', async () => {
    const title = '<b>{{title}}</b> $t(common.back) $&';
    const { room } = addRevealedStory(server, { reveal: { title } });

    await renderReveal(server, room.id);

    expect(screen.getByLabelText(`Cover art for ${title}`)).toBeOnTheScreen();
  });

  it('opens from a story link on a cold start, above the tabs', async () => {
    const { room } = addRevealedStory(server);
    await renderApp({ server, initialUrl: `https://balladry.test/stories/${room.id}` });
    await screen.findByText(STORY_TITLE);

    await pressControl('Back');

    expect(getCurrentRouteName()).toBe('Write');
  });

  it('stays readable offline after a restart', async () => {
    const { room } = addRevealedStory(server);
    const app = await renderReveal(server, room.id);
    await app.setConnected(false);
    await app.restartApp();

    await pressControl('My Stories', 'tab');
    await pressControl('Revealed', 'radio');
    await pressControl(STORY_TITLE);

    expect(screen.getByText('Sentence 5.')).toBeOnTheScreen();
  });
});

describe('while composing', () => {
  it('shows "Composing…" for the cover, the song and the story', async () => {
    const room = addCompleteRoom(server);

    await renderReveal(server, room.id);

    expect(screen.getAllByText('Composing…')).toHaveLength(3);
  });

  it('shows the story when room.revealed arrives', async () => {
    const room = addCompleteRoom(server);
    await renderReveal(server, room.id);

    revealStory(room);
    await deliverEvent(server, { type: 'room.revealed', roomId: room.id });

    expect(screen.getByText(STORY_TITLE)).toBeOnTheScreen();
  });

  it('shows the story to a reader who receives no event', async () => {
    const room = addCompleteRoom(server);
    await renderReveal(server, room.id);

    revealStory(room);
    await advanceTime(5000);

    expect(await screen.findByText(STORY_TITLE)).toBeOnTheScreen();
  });

  it('replaces "Composing…" with the song once it is ready', async () => {
    const { room, reveal } = addRevealedStory(server, {
      reveal: { status: 'pending', songStatus: 'pending', tracks: [] },
    });
    await renderReveal(server, room.id);
    expect(screen.getByText('Composing…')).toBeOnTheScreen();

    Object.assign(reveal, {
      status: 'ready',
      songStatus: 'ready',
      tracks: [buildStoryTrack(room.id)],
    });
    await deliverEvent(server, { type: 'reveal.updated', roomId: room.id });

    expect(screen.queryByText('Composing…')).toBeNull();
    expect(screen.getByText('Original song')).toBeOnTheScreen();
  });
});

describe('when the song fails', () => {
  const failedSong = { status: 'partialFailed', songStatus: 'failed' } as const;

  it('shows the story with "Song retrying"', async () => {
    const { room } = addRevealedStory(server, { reveal: { songStatus: 'retrying', tracks: [] } });

    await renderReveal(server, room.id);

    expect(screen.getByText('Song retrying')).toBeOnTheScreen();
    expect(screen.getByText('Sentence 5.')).toBeOnTheScreen();
  });

  it('lets a participant request it again', async () => {
    const { room } = addRevealedStory(server, { reveal: { ...failedSong, tracks: [] } });
    await renderReveal(server, room.id);

    await pressControl('Request the song again');

    expect(screen.getByText('Composing…')).toBeOnTheScreen();
  });

  it('offers a mere reader no request', async () => {
    const { room } = addRevealedStory(server, { reveal: { ...failedSong, tracks: [] } });
    room.participantIds = [];

    await renderReveal(server, room.id);

    expect(screen.getByText('No song yet')).toBeOnTheScreen();
    expect(screen.queryByText('Request the song again')).toBeNull();
  });
});

describe('without a story to show', () => {
  it('leads from an unfinished story to its progress', async () => {
    const room = server.addRoom({ sentenceCount: 3 });
    await renderReveal(server, room.id);

    await pressControl('See progress');

    expect(getCurrentRouteName()).toBe('Progress');
  });

  it('hides a cached story once the server no longer shows it', async () => {
    const { room } = addRevealedStory(server);
    await renderReveal(server, room.id);

    server.rooms.delete(room.id);
    await deliverEvent(server, { type: 'reveal.updated', roomId: room.id });

    expect(screen.getByText('This story isn’t here')).toBeOnTheScreen();
    expect(screen.queryByText('Sentence 5.')).toBeNull();
  });

  it('loads on "Try again" after a server error', async () => {
    const { room } = addRevealedStory(server);
    server.addHandlers(defineRefusal('get', '/rooms/{id}/reveal', 500, 'INTERNAL_ERROR'));
    await renderReveal(server, room.id);
    await advanceTime(5000);

    server.addHandlers(...revealHandlers);
    await pressControl('Try again');

    expect(screen.getByText(STORY_TITLE)).toBeOnTheScreen();
  });
});
