import { act, screen } from '@testing-library/react-native';

import { fakeExpoAudio, getFakeAudioPlayer } from '@test/fakeAudio';
import { changeAppState, pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName } from '@test/renderApp';
import { finishTrack, getAudibleSong, playNewTrack, renderRadio } from '@test/renderRadio';

async function startListening({ isPro }: { isPro: boolean }) {
  const app = await renderRadio({ isPro });
  await playNewTrack('Song 1');
  expect(getAudibleSong()).toBe('song-1');
  return app;
}

test('acceptance check 10: audio pauses when a free user backgrounds the app', async () => {
  await startListening({ isPro: false });

  await changeAppState('background');

  expect(getAudibleSong()).toBeNull();
});

test('acceptance check 10: a Pro user continues to hear audio in the background', async () => {
  await startListening({ isPro: true });

  await changeAppState('background');

  expect(getAudibleSong()).toBe('song-1');
});

test.each([true, false])('sets shouldPlayInBackground to pro (%s)', async (isPro) => {
  await renderRadio({ isPro });

  expect(fakeExpoAudio.setAudioModeAsync).toHaveBeenLastCalledWith({
    shouldPlayInBackground: isPro,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
});

test('advances the queue in the background for Pro', async () => {
  await startListening({ isPro: true });
  await changeAppState('background');

  await finishTrack();

  expect(getAudibleSong()).toBe('song-2');
});

test('shows the next track on the lock screen for Pro', async () => {
  await startListening({ isPro: true });
  await changeAppState('background');

  await finishTrack();

  expect(getFakeAudioPlayer().lockScreenMetadata).toMatchObject({
    title: 'Song 2',
    artist: 'by 4 writers',
    artworkUrl: 'https://balladry.test/media/cover.jpg',
  });
});

test('advances the queue in the background although a request has failed', async () => {
  const { server } = await startListening({ isPro: true });
  await changeAppState('background');
  server.isReachable = false;
  server.closeSockets();

  await finishTrack();

  expect(getAudibleSong()).toBe('song-2');
});

test('restores the audio mode when a song resumes, since a clip may have changed it', async () => {
  await startListening({ isPro: true });
  await pressControl('Pause');
  fakeExpoAudio.setAudioModeAsync.mockClear();

  await pressControl('Play');

  expect(fakeExpoAudio.setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test('restores the audio mode before the screen locks', async () => {
  await startListening({ isPro: true });
  fakeExpoAudio.setAudioModeAsync.mockClear();

  await changeAppState('inactive');

  expect(fakeExpoAudio.setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test('stays paused for a free user when expo-audio resumes on return', async () => {
  await startListening({ isPro: false });
  act(() => getFakeAudioPlayer().pause());
  await changeAppState('background');

  getFakeAudioPlayer().play();
  await changeAppState('active');

  expect(getAudibleSong()).toBeNull();
});

test('gives a free user no lock-screen controls', async () => {
  await startListening({ isPro: false });

  expect(getFakeAudioPlayer().lockScreenMetadata).toBeNull();
});

test('keeps playing for a free user while the app is only inactive', async () => {
  await startListening({ isPro: false });

  await changeAppState('inactive');

  expect(getAudibleSong()).toBe('song-1');
});

test('pauses again if a headset resumes playback in the background for a free user', async () => {
  await startListening({ isPro: false });
  await changeAppState('background');

  getFakeAudioPlayer().play();
  await advanceTime(500);

  expect(getAudibleSong()).toBeNull();
});

test('offers Pro to a free user who returns to paused audio', async () => {
  await startListening({ isPro: false });
  await changeAppState('background');

  await changeAppState('active');
  await pressControl('See Pro');

  expect(getCurrentRouteName()).toBe('Paywall');
});

test('shows the paused state after the system pauses for a call', async () => {
  await startListening({ isPro: true });

  act(() => getFakeAudioPlayer().pause());

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
