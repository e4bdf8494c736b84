import { fireEvent, screen } from '@testing-library/react-native';

import type { Track } from '@/api/types';

import { FakeServer } from './api/fakeServer';
import { addRadioTrack } from './api/radioHandlers';
import { FAKE_AUDIO_DURATION_SEC, getFakeAudioPlayer } from './fakeAudio';
import { pressControl } from './interactions';
import { advanceTime, renderApp } from './renderApp';

const START_DELAY_MS = 500;

interface RadioOptions {
  server?: FakeServer;
  /** One entry of overrides per track, newest first. */
  tracks?: Partial<Track>[];
  isPro?: boolean;
}

export async function renderRadio({
  server = new FakeServer(),
  tracks = [{}, {}, {}],
  isPro = false,
}: RadioOptions = {}) {
  server.user.pro = isPro;
  tracks.forEach((overrides) => addRadioTrack(server, overrides));
  return renderApp({ server, route: { name: 'Tabs', params: { screen: 'Radio' } } });
}

/** Presses the track's row in New, which follows its tile in Trending. */
export async function playNewTrack(title: string): Promise<void> {
  const controls = await screen.findAllByRole('button', { name: `Play ${title}` });
  fireEvent.press(controls.at(-1)!);
  await advanceTime(START_DELAY_MS);
}

/** Plays "Song 1" and opens the full player. */
export async function renderPlayer(options?: RadioOptions) {
  const app = await renderRadio(options);
  await playNewTrack('Song 1');
  await pressControl('Open the player: Song 1');
  return app;
}

/** Plays the rest of a track that started less than a second ago, and the start of the next. */
export function finishTrack(): Promise<void> {
  return advanceTime(FAKE_AUDIO_DURATION_SEC * 1000 + START_DELAY_MS);
}

/** The name of the audio file that is playing, such as `song-1`, or null during silence. */
export function getAudibleSong(): string | null {
  const player = getFakeAudioPlayer();
  return player?.url && player.playing ? player.url.replace(/^.*\/|\.m4a$/g, '') : null;
}
