import {
  lock,
  LONGEST_SENTENCE,
  longestRoom,
  longestSentences,
  openRoom,
  specialSentences,
  story,
} from '../samples';
import { createRequestScenes, type Scene } from '../scene';
import {
  disconnectNetwork,
  dropLongTimeouts,
  fillField,
  pressControl,
  waitForText,
  type Step,
} from '../steps';
import { leavePending, patchBody, sendBody, sendPage, sendProblem, type Stubs } from '../stubs';

const openTurn = pressControl('Write next');
const openFirstRoom = pressControl(new RegExp(`^${openRoom.seedText}`));
const typeSentence = fillField('Your sentence', story.sentences[4]?.text ?? '');
const submitSentence = [typeSentence, pressControl('Submit')];

function createTurnScene(stubs: Stubs, steps: Step[] = []): Scene {
  return { stubs: { 'GET /rooms/*': sendBody(openRoom), ...stubs }, steps: [openTurn, ...steps] };
}

function stubLock(fields: Partial<typeof lock>): Stubs {
  return { 'POST /rooms/lock-random': sendBody({ ...lock, ...fields }) };
}

function createRefusalScene(
  code: 'ROOM_LOCKED' | 'CONSECUTIVE_AUTHOR' | 'ROOM_NOT_OPEN',
  room: typeof openRoom,
): Scene {
  return {
    stubs: {
      'GET /rooms': sendPage([openRoom], { waitingCount: 1 }),
      'GET /rooms/*': sendBody(room),
      'POST /rooms/*/lock': sendProblem(409, code),
    },
    steps: [openFirstRoom],
  };
}

export const WRITE_SCENES: Record<string, Scene> = {
  'write-first-launch': {},
  write: { steps: [pressControl('Dismiss how it works')] },
  ...createRequestScenes('write', 'GET /rooms', {}),
  'write-offline-cached': {
    steps: [
      pressControl('Dismiss how it works'),
      waitForText('Prompt of the day'),
      disconnectNetwork,
    ],
  },
  'write-empty': {
    stubs: {
      'GET /rooms': sendPage([], { waitingCount: 0 }),
      'GET /rooms/daily': sendBody({ room: null }),
    },
    steps: [pressControl('Dismiss how it works')],
  },
  'write-longest': {
    stubs: { 'GET /rooms': sendPage([longestRoom], { waitingCount: 100 }) },
    anchorText: '47 writers',
  },
  // A room without `writerNames` makes its card throw.
  crash: { stubs: { 'GET /rooms': sendPage([{ ...openRoom, writerNames: null }]) } },

  turn: createTurnScene({}, [typeSentence]),
  'turn-loading': createTurnScene({ 'POST /rooms/lock-random': leavePending }),
  'turn-first': createTurnScene(
    stubLock({ sentenceCount: 1, sentences: story.sentences.slice(0, 1) }),
  ),
  'turn-ending': createTurnScene(
    stubLock({
      sentenceCount: lock.cap - 1,
      remainingMs: 28_000,
      sentences: specialSentences.slice(1, 4),
    }),
  ),
  'turn-longest': createTurnScene(
    {
      ...stubLock({ cap: 50, sentences: longestSentences.slice(0, 4) }),
      'GET /rooms/*': sendBody(longestRoom),
    },
    [fillField('Your sentence', `${LONGEST_SENTENCE} And so on.`)],
  ),
  'turn-rejected': createTurnScene(
    { 'POST /rooms/*/sentences': sendProblem(422, 'CONTENT_REJECTED') },
    submitSentence,
  ),
  'turn-offline': createTurnScene({}, [typeSentence, disconnectNetwork]),
  'turn-expired': createTurnScene(stubLock({ remainingMs: 500 }), [waitForText('Time’s up')]),
  'turn-passed': createTurnScene(
    {
      'POST /rooms/*/sentences': sendBody({
        id: story.id,
        index: 4,
        wordCount: 9,
        sentenceCount: 5,
        isStoryComplete: false,
      }),
    },
    [dropLongTimeouts(1000), ...submitSentence],
  ),
  'turn-no-room': createTurnScene({
    'POST /rooms/lock-random': sendProblem(404, 'NO_ROOM_AVAILABLE'),
  }),
  'turn-error': createTurnScene({
    'POST /rooms/lock-random': sendProblem(503, 'SERVICE_UNAVAILABLE'),
  }),
  'turn-locked': createRefusalScene('ROOM_LOCKED', { ...openRoom, status: 'locked' }),
  'turn-consecutive': createRefusalScene('CONSECUTIVE_AUTHOR', { ...openRoom, isLastAuthor: true }),
  'turn-free': createRefusalScene('ROOM_LOCKED', openRoom),
  'turn-finished': createRefusalScene('ROOM_NOT_OPEN', story),
  'turn-rules-sheet': createTurnScene(
    { 'GET /me': patchBody({ hasAcceptedRules: false }) },
    submitSentence,
  ),
  'turn-report-sheet': createTurnScene({}, [pressControl('Report sentence 4')]),
};
