import { longestTrack, track, tracks } from '../samples';
import { createRequestScenes, type Scene } from '../scene';
import { disconnectNetwork, pressControl, waitForText, type Step } from '../steps';
import { patchBody, sendPage } from '../stubs';

const path = '/radio';
const playTrack = pressControl(`Play ${track.title}`);
const openPlayer = pressControl(/^Open the player/);
const openFavorites = pressControl('Favorites');
const longestStubs = {
  'GET /radio': sendPage([longestTrack, ...tracks.filter(({ id }) => id !== track.id)]),
  'GET /tracks/*': patchBody({ ...longestTrack, isFavorite: true }),
};

/** Any position after 0:00, since a busy machine can miss a given second. */
const waitForPlayback = waitForText(/^0:(?!00)/);

/** Seeks past the introduction, to where a line is being sung. */
const seekToLyrics: Step = (page) =>
  page.getByRole('slider', { name: 'Position in the song' }).click();

function createPlayerScene(...steps: Step[]): Scene {
  return { path, steps: [playTrack, openPlayer, ...steps] };
}

export const RADIO_SCENES: Record<string, Scene> = {
  radio: { path },
  'radio-playing': { path, steps: [playTrack], anchorText: 'Auto-DJ' },
  'radio-pro': { path, stubs: { 'GET /me': patchBody({ pro: true }) } },
  ...createRequestScenes('radio', 'GET /radio', { path }),
  'radio-empty': { path, stubs: { 'GET /radio': sendPage([]) } },
  'radio-longest': {
    path,
    stubs: longestStubs,
    steps: [pressControl(`Play ${longestTrack.title}`)],
  },
  'radio-taste-sheet': {
    path,
    stubs: {
      'GET /me': patchBody({
        tasteVector: { happy: 0.6, dark: 0.3, absurd: 2.4, tender: 1.2, epic: 1, chill: 0.8 },
      }),
    },
    steps: [pressControl('Your taste')],
  },

  favorites: { path, stubs: { 'GET /me/favorites': sendPage(tracks) }, steps: [openFavorites] },
  ...createRequestScenes('favorites', 'GET /me/favorites', { path, steps: [openFavorites] }),
  'favorites-empty': { path, steps: [openFavorites] },

  player: createPlayerScene(waitForPlayback, seekToLyrics),
  ...createRequestScenes('player', 'GET /tracks/*', createPlayerScene()),
  'player-offline-cached': createPlayerScene(waitForPlayback, disconnectNetwork),
  'player-paused': createPlayerScene(waitForPlayback, pressControl('Pause')),
  'player-lyrics': createPlayerScene(
    waitForPlayback,
    seekToLyrics,
    pressControl('Show all lyrics'),
  ),
  'player-longest': {
    path,
    stubs: longestStubs,
    steps: [pressControl(`Play ${longestTrack.title}`), openPlayer],
  },
  'player-empty': createPlayerScene(
    pressControl('More'),
    pressControl('Stop and close the player'),
    waitForText('Trending'),
    (page) => page.goForward(),
    waitForText('Nothing is playing'),
  ),
  'player-menu-sheet': createPlayerScene(pressControl('More')),
  'player-versions-sheet': createPlayerScene(pressControl(/^Versions/)),
};
