import { act, screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { RADIO_PAGE_SIZE } from '@test/api/radioHandlers';
import { addRevealedStory } from '@test/api/revealedStory';
import {
  BROKEN_AUDIO_WORD,
  fakeExpoAudio,
  getFakeAudioPlayer,
  SLOW_AUDIO_WORD,
} from '@test/fakeAudio';
import { pressControl } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { finishTrack, getAudibleSong, playNewTrack, renderRadio } from '@test/renderRadio';

import { onHeadphonesDisconnected } from '../../modules/audio-route';
import { usePlayerStore } from './playerStore';

jest.mock('../../modules/audio-route', () => ({
  onHeadphonesDisconnected: jest.fn(() => () => {}),
}));

const BROKEN_TRACK = { audioUrl: `/media/${BROKEN_AUDIO_WORD}.m4a` };
const SLOW_TRACK = { audioUrl: `/media/${SLOW_AUDIO_WORD}.m4a` };

function getPlayReports(server: FakeServer) {
  return server.getRequests('POST /tracks/{id}/plays').map(({ body }) => body);
}

describe('queue', () => {
  test('continues with the rest of the list', async () => {
    await renderRadio();
    await playNewTrack('Song 2');

    await finishTrack();

    expect(getAudibleSong()).toBe('song-3');
  });

  test('continues beyond the pages that the list has loaded', async () => {
    await renderRadio({ tracks: Array(RADIO_PAGE_SIZE + 1).fill({}) });
    await playNewTrack(`Song ${RADIO_PAGE_SIZE}`);

    await pressControl('Next song');

    expect(getAudibleSong()).toBe(`song-${RADIO_PAGE_SIZE + 1}`);
  });

  test('stops at the start of the last track when the list ends', async () => {
    await renderRadio();
    await playNewTrack('Song 3');

    await finishTrack();

    expect(getFakeAudioPlayer()).toMatchObject({ paused: true, currentTime: 0 });
  });

  test('disables Next on the last track', async () => {
    await renderRadio();

    await playNewTrack('Song 3');

    expect(screen.getByRole('button', { name: 'Next song' })).toBeDisabled();
  });

  test('preloads the next track', async () => {
    await renderRadio();

    await playNewTrack('Song 1');

    expect(fakeExpoAudio.preload.mock.calls).toEqual([['https://balladry.test/media/song-2.m4a']]);
  });

  test('does not notify its subscribers of progress', async () => {
    await renderRadio();
    await playNewTrack('Song 1');
    const listener = jest.fn();
    const unsubscribe = usePlayerStore.subscribe(listener);

    await advanceTime(5000);
    unsubscribe();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  test('skips a track that fails to load, with a toast', async () => {
    await renderRadio({ tracks: [BROKEN_TRACK, {}] });

    await playNewTrack('Song 1');

    expect(getAudibleSong()).toBe('song-2');
    expect(screen.getByText('“Song 1” wouldn’t load, so we skipped it.')).toBeOnTheScreen();
  });

  test('stays paused, with a toast, when the system refuses to play', async () => {
    await renderRadio();
    await playNewTrack('Song 1');
    await pressControl('Pause');
    jest.spyOn(getFakeAudioPlayer(), 'play').mockImplementation(() => {
      throw new Error('Session activation failed');
    });

    await pressControl('Play');

    expect(screen.getByText(/^Something else is using the sound/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('stops skipping after three failures in a row', async () => {
    await renderRadio({ tracks: [BROKEN_TRACK, BROKEN_TRACK, BROKEN_TRACK, {}] });

    await playNewTrack('Song 1');

    expect(getAudibleSong()).toBeNull();
    expect(screen.getByText('“Song 3” wouldn’t load. Press play to try again.')).toBeOnTheScreen();
  });
});

describe('buffering', () => {
  test('keeps a pause that the listener pressed while the next track was loading', async () => {
    await renderRadio({ tracks: [{}, SLOW_TRACK] });
    await playNewTrack('Song 1');
    await pressControl('Next song');
    await pressControl('Pause');

    act(() => getFakeAudioPlayer().finishBuffering());

    expect(getAudibleSong()).toBeNull();
  });

  test('shows the paused state after the system paused a loading track', async () => {
    await renderRadio({ tracks: [SLOW_TRACK] });
    await playNewTrack('Song 1');
    act(() => getFakeAudioPlayer().pause());

    act(() => getFakeAudioPlayer().finishBuffering());

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('holds the audio focus after a stall', async () => {
    await renderRadio();
    await playNewTrack('Song 1');
    act(() => getFakeAudioPlayer().startBuffering());

    act(() => getFakeAudioPlayer().finishBuffering());

    expect(getFakeAudioPlayer().hasAudioFocus).toBe(true);
  });
});

describe('offline', () => {
  test('plays on', async () => {
    const { setConnected } = await renderRadio();
    await playNewTrack('Song 1');

    await setConnected(false);

    expect(getAudibleSong()).toBe('song-1');
  });

  test('disables the other tracks', async () => {
    const { setConnected } = await renderRadio();
    await playNewTrack('Song 1');

    await setConnected(false);

    expect(screen.getByRole('button', { name: 'Next song' })).toBeDisabled();
    expect(screen.getAllByRole('button', { name: 'Play Song 2', disabled: true })).toHaveLength(2);
  });

  test('stops at the end of the current track', async () => {
    const { setConnected } = await renderRadio();
    await playNewTrack('Song 1');
    await setConnected(false);

    await finishTrack();

    expect(getAudibleSong()).toBeNull();
  });
});

describe('reports', () => {
  test('reports the start and the end of a full play', async () => {
    const { server } = await renderRadio({ tracks: [{}] });
    await playNewTrack('Song 1');

    await finishTrack();

    expect(getPlayReports(server)).toEqual([
      { event: 'started', isAutoDjPick: false },
      { event: 'completed', listenedSec: expect.closeTo(30, 0) },
    ]);
  });

  test('reports a skip with the time heard, less seeks', async () => {
    const { server } = await renderRadio();
    await playNewTrack('Song 1');
    await getFakeAudioPlayer().seekTo(22);
    await advanceTime(2500);

    await pressControl('Next song');

    expect(getPlayReports(server)).toContainEqual({
      event: 'skipped',
      listenedSec: expect.closeTo(3, 0),
    });
  });
});

test('keeps the mini player when the tab changes', async () => {
  await renderRadio();
  await playNewTrack('Song 1');

  await pressControl('Write', 'tab');

  expect(screen.getByTestId('mini-player')).toHaveTextContent(/Song 1/);
});

test('pauses when the headphones are unplugged', async () => {
  await renderRadio();
  await playNewTrack('Song 1');

  act(() => jest.mocked(onHeadphonesDisconnected).mock.lastCall?.[0]());

  expect(getAudibleSong()).toBeNull();
});

test('stops and hides the player when the account changes', async () => {
  const { server } = await renderRadio();
  await playNewTrack('Song 1');
  server.users.delete(server.user.id);

  await pressControl('Next song');
  await advanceTime(500);

  expect(getAudibleSong()).toBeNull();
  expect(screen.queryByTestId('mini-player')).toBeNull();
});

test('plays the song of a Reveal with its lyrics', async () => {
  const server = new FakeServer();
  const { room } = addRevealedStory(server);
  await renderApp({ server, route: { name: 'Reveal', params: { roomId: room.id } } });

  await pressControl('Play Original song');

  expect(getAudibleSong()).toBe('song');
  expect(await screen.findByText('Eight arms and a clipboard')).toBeOnTheScreen();
});
