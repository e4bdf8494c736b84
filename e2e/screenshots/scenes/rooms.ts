import type { Room } from '@/api/types';

import {
  LONGEST_NAME,
  LONGEST_SEED,
  LONGEST_TITLE,
  longestRoom,
  openRoom,
  reveal,
  stories,
  story,
} from '../samples';
import { createRequestScenes, type Scene } from '../scene';
import {
  choosePhoto,
  disconnectNetwork,
  dropLongTimeouts,
  fillField,
  pressControl,
  type Step,
} from '../steps';
import { leavePending, sendBody, sendPage, sendProblem, type Stubs } from '../stubs';

const openForm = pressControl('Create room');
const openPhotoForm = [openForm, pressControl('Photo', 'radio')];
const openNewsForm = [openForm, pressControl('News link', 'radio')];
const fillPrompt = [
  openForm,
  fillField('Your prompt', 'A town elects a goose to the harbor board.'),
];
const submitForm = [...fillPrompt, dropLongTimeouts(4000), pressControl('Create room')];
const showRevealed = pressControl(/^Revealed/, 'radio');

const participants = [...story.writerNames, LONGEST_NAME].map((displayName, index) => ({
  id: String(index),
  displayName,
  isCurrentUser: index === 0,
  isCreator: index === 0,
  hasWritten: index < 2,
}));

function stubOwnRooms(rooms: Room[], unreadCount = 0): Stubs {
  const items = rooms.map((room, index) => (index === 0 ? room : { ...room, id: String(index) }));
  return { 'GET /me/rooms': sendPage(items, { unreadCount }) };
}

function createProgressScene(room: Room, steps: Step[] = []): Scene {
  return {
    path: '/my-stories',
    stubs: {
      ...stubOwnRooms([openRoom]),
      'GET /rooms/*': sendBody(room),
      'GET /rooms/*/participants': sendPage(participants),
    },
    steps: [pressControl(openRoom.seedText), ...steps],
  };
}

const inviteOnlyRoom: Room = { ...openRoom, visibility: 'invite', isLastAuthor: true };

export const ROOM_SCENES: Record<string, Scene> = {
  create: { steps: fillPrompt },
  'create-invalid': { steps: [openForm, pressControl('Create room')] },
  'create-longest': { steps: [openForm, fillField('Your prompt', `${LONGEST_SEED} Again.`)] },
  'create-settings': {
    steps: [openForm, pressControl('Invite-only', 'radio')],
    anchorText: 'Only people with',
  },
  'create-photo-empty': { steps: openPhotoForm },
  'create-photo': { steps: [...openPhotoForm, choosePhoto('Choose a photo', reveal.artworkUrl)] },
  'create-news': { steps: openNewsForm },
  'create-headlines-sheet': { steps: [...openNewsForm, pressControl(/^Today.s headlines/)] },
  'create-composing': { stubs: { 'POST /rooms': leavePending }, steps: submitForm },
  'create-failed': {
    stubs: { 'POST /rooms': sendProblem(422, 'SEED_INVALID') },
    steps: submitForm,
  },
  'create-offline': { steps: [...fillPrompt, disconnectNetwork] },
  'create-discard-sheet': { steps: [...fillPrompt, pressControl('Back')] },

  join: { path: '/join' },
  'join-error': {
    path: '/join',
    steps: [fillField('Invite code', 'K7M4QX'), pressControl('Join')],
  },

  progress: createProgressScene({ ...openRoom, status: 'locked' }),
  ...createRequestScenes('progress', 'GET /rooms/*', createProgressScene(openRoom)),
  'progress-composing': createProgressScene({
    ...openRoom,
    status: 'generating',
    sentenceCount: 0,
    writerCount: 0,
    writerNames: [],
    ownSentenceIndexes: [],
  }),
  'progress-failed': createProgressScene({ ...openRoom, status: 'failed' }),
  'progress-longest': createProgressScene(longestRoom),
  'progress-participants': { ...createProgressScene(inviteOnlyRoom), anchorText: 'In this room' },
  'progress-remove-sheet': createProgressScene(inviteOnlyRoom, [
    pressControl(`Remove ${LONGEST_NAME}`),
  ]),
  'progress-invite-sheet': createProgressScene(openRoom, [pressControl('Invite writers')]),

  stories: {
    path: '/my-stories',
    stubs: stubOwnRooms([
      openRoom,
      { ...longestRoom, visibility: 'invite' },
      { ...inviteOnlyRoom, status: 'complete' },
      { ...openRoom, status: 'failed' },
    ]),
  },
  'stories-revealed': {
    path: '/my-stories',
    stubs: stubOwnRooms([{ ...story, title: LONGEST_TITLE, hasUnreadReveal: true }, ...stories], 1),
    steps: [showRevealed],
  },
  ...createRequestScenes('stories', 'GET /me/rooms', { path: '/my-stories' }),
  'stories-empty': { path: '/my-stories' },
  'stories-revealed-empty': { path: '/my-stories', steps: [showRevealed] },
};
