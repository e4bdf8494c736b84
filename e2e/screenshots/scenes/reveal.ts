import type { Room, Schemas } from '@/api/types';

import {
  createAsset,
  LONGEST_TITLE,
  longestSentences,
  longestTrack,
  openRoom,
  reveal,
  specialSentences,
  story,
  track,
  tracks,
} from '../samples';
import { createRequestScenes, type Scene } from '../scene';
import {
  disconnectNetwork,
  dropLongTimeouts,
  pressControl,
  waitForText,
  type Step,
} from '../steps';
import { patchBody, sendBody, sendPage, sendProblem } from '../stubs';

interface RevealOverrides extends Scene {
  room?: Partial<Room>;
  reveal?: Partial<Schemas['Reveal']>;
  credits?: number;
}

const path = `/stories/${story.id}`;

/** The story as one of its writers sees it, with Pro. */
function createRevealScene({
  room: roomFields,
  reveal: revealFields,
  credits = 250,
  ...scene
}: RevealOverrides): Scene {
  const sendRoom = sendBody({ ...story, isParticipant: true, isCreator: true, ...roomFields });
  return {
    path,
    stubs: {
      'GET /me': patchBody({ pro: true, credits }),
      'GET /rooms/*': sendRoom,
      'PATCH /rooms/*/membership': sendRoom,
      'GET /rooms/*/reveal': sendBody({ ...reveal, ...revealFields }),
    },
    ...scene,
  };
}

function createSheetScene(step: Step, overrides: RevealOverrides = {}): Scene {
  return createRevealScene({ ...overrides, steps: [step] });
}

/** The first view, stopped after `sentenceCount` sentences. It opens from the list of stories. */
function createFirstViewScene(sentenceCount: number, ...steps: Step[]): Scene {
  const room = { ...story, hasUnreadReveal: true };
  const showSentences = story.sentences.slice(0, sentenceCount).map(() => pressControl('Next'));
  return {
    path: '/my-stories',
    hasMotion: true,
    stubs: {
      ...createRevealScene({ room }).stubs,
      'GET /me/rooms': sendPage([room], { unreadCount: 1 }),
    },
    steps: [
      pressControl(/^Revealed/, 'radio'),
      dropLongTimeouts(1000),
      pressControl(`${story.title}, New`),
      ...showSentences,
      ...steps,
    ],
  };
}

const withoutMedia = { coverUrl: null, artworkUrl: null, tracks: [] };
const privateRoom = { visibility: 'invite', isPublished: false } as const;
const readyAssets = {
  tracks: [track, { ...longestTrack, id: 'remix', title: track.title }],
  assets: [
    createAsset({
      kind: 'illustration',
      images: tracks.map(({ coverUrl }, index) => ({
        url: coverUrl ?? '',
        caption: story.sentences[index]?.text ?? '',
      })),
    }),
    createAsset({ kind: 'video', url: track.audioUrl, posterUrl: reveal.artworkUrl }),
  ],
};

export const REVEAL_SCENES: Record<string, Scene> = {
  reveal: { path },
  'reveal-awards': { path, anchorText: 'Awards' },
  'reveal-recap': createRevealScene({ anchorText: 'The narrator’s recap' }),
  'reveal-actions': createRevealScene({ room: privateRoom, anchorText: 'Report this story' }),
  ...createRequestScenes('reveal', 'GET /rooms/*', { path }),
  'reveal-offline-cached': { path, steps: [waitForText('Original song'), disconnectNetwork] },
  'reveal-unavailable': { path, stubs: { 'GET /rooms/*': sendProblem(404, 'NOT_FOUND') } },
  'reveal-unfinished': createRevealScene({ room: openRoom }),
  'reveal-playing': { path, steps: [pressControl('Play Original song')] },
  'reveal-first-view': createFirstViewScene(0),
  'reveal-first-sentences': createFirstViewScene(3),
  'reveal-first-awards': createFirstViewScene(story.sentences.length, pressControl('Awards')),
  'reveal-composing': createRevealScene({
    room: { status: 'complete' },
    reveal: { ...withoutMedia, status: 'pending', title: null },
  }),
  'reveal-composing-media': createRevealScene({
    reveal: { ...withoutMedia, status: 'pending', coverStatus: 'pending', songStatus: 'retrying' },
  }),
  'reveal-failed': createRevealScene({
    reveal: {
      ...withoutMedia,
      status: 'partialFailed',
      coverStatus: 'failed',
      songStatus: 'failed',
    },
  }),
  'reveal-longest': createRevealScene({
    room: { sentences: longestSentences, sentenceCount: 50, cap: 50, writerCount: 47 },
    reveal: { title: LONGEST_TITLE },
  }),
  'reveal-longest-awards': createRevealScene({
    room: { sentences: longestSentences },
    reveal: { title: LONGEST_TITLE },
    anchorText: 'Awards',
  }),
  'reveal-special-sentences': createRevealScene({
    room: { sentences: specialSentences },
    anchorText: 'Removed by a moderator',
  }),
  'reveal-assets-composing': createRevealScene({
    reveal: {
      assets: [
        createAsset({ kind: 'video', status: 'failed' }),
        createAsset({ kind: 'remix', status: 'pending' }),
      ],
    },
    anchorText: 'Your remix',
  }),
  'reveal-illustrations': createRevealScene({ reveal: readyAssets, anchorText: 'Illustrations' }),
  'reveal-clips': createRevealScene({ reveal: readyAssets, anchorText: 'Share the video clip' }),
  'reveal-share-sheet': createSheetScene(pressControl('Share'), { reveal: readyAssets }),
  'reveal-remix-sheet': createSheetScene(pressControl(/^Remix, /)),
  'reveal-illustrate-sheet': createSheetScene(pressControl(/^Illustrate, /)),
  'reveal-insufficient-sheet': createSheetScene(pressControl(/^Video clip, /), { credits: 5 }),
  'reveal-publish-sheet': createSheetScene(pressControl('On the radio', 'switch'), {
    room: privateRoom,
  }),
  'reveal-report-sheet': createSheetScene(pressControl('Report this story')),
};
