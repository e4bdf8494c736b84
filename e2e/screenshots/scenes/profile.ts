import { CURRENT_TIME, LONGEST_NAME, story } from '../samples';
import { createRequestScenes, type Scene } from '../scene';
import { fillField, pressControl } from '../steps';
import { patchBody, sendBody, sendNoContent, sendPage, sendProblem } from '../stubs';

const path = '/profile';
const openHistory = pressControl('Credit history');
const openBlocks = pressControl('Blocked writers');
const openSignIn = pressControl('Sign in with email');
const sendCode = pressControl('Send me a code');
const requestCode = [openSignIn, fillField('Email', 'ada@example.com'), sendCode];
const signInStubs = {
  'POST /auth/email/request': sendNoContent,
  'POST /auth/email/verify': sendProblem(422, 'EMAIL_CODE_INVALID'),
};
const longestStubs = {
  'GET /me': patchBody({
    pro: true,
    isGuest: false,
    credits: 1250,
    displayName: LONGEST_NAME,
    email: 'wilhelmina.wollstonecraft@correspondence.example.com',
  }),
  'GET /me/statistics': sendBody({
    sentenceCount: 12_345,
    storyCount: 1234,
    likeCount: 23_456,
    awardCounts: { gold: 123, silver: 234, bronze: 345 },
  }),
};
const ledger = Object.entries({
  refund: 20,
  video: -20,
  illustration: -5,
  remix: -10,
  monthly: 250,
}).map(([reason, delta]) => ({ id: reason, reason, delta, createdAt: CURRENT_TIME }));
const blocks = [LONGEST_NAME, ...story.writerNames].map((displayName) => ({
  id: displayName,
  displayName,
  createdAt: CURRENT_TIME,
}));

export const PROFILE_SCENES: Record<string, Scene> = {
  profile: { path },
  'profile-longest': { path, stubs: longestStubs },
  'profile-settings': { path, anchorText: 'Appearance' },
  'profile-account': { path, stubs: longestStubs, anchorText: 'Delete my data' },
  ...createRequestScenes('profile', 'GET /me', { path }),
  'profile-banned': { path, stubs: { 'GET /me': sendProblem(403, 'BANNED') } },
  'profile-name-sheet': { path, steps: [pressControl('Change name')] },
  'profile-sign-out-sheet': { path, stubs: longestStubs, steps: [pressControl('Sign out')] },
  'profile-delete-sheet': { path, stubs: longestStubs, steps: [pressControl('Delete my data')] },

  history: { path, stubs: { 'GET /me/ledger': sendPage(ledger) }, steps: [openHistory] },
  ...createRequestScenes('history', 'GET /me/ledger', { path, steps: [openHistory] }),
  'history-empty': { path, stubs: { 'GET /me/ledger': sendPage([]) }, steps: [openHistory] },

  blocks: { path, stubs: { 'GET /me/blocks': sendPage(blocks) }, steps: [openBlocks] },
  ...createRequestScenes('blocks', 'GET /me/blocks', { path, steps: [openBlocks] }),
  'blocks-empty': { path, steps: [openBlocks] },

  'sign-in': { path, steps: [openSignIn] },
  'sign-in-invalid': { path, steps: [openSignIn, fillField('Email', 'ada'), sendCode] },
  'sign-in-code': { path, stubs: signInStubs, steps: requestCode },
  'sign-in-code-invalid': {
    path,
    stubs: signInStubs,
    steps: [...requestCode, fillField('Six-digit code', '123456')],
  },

  'legal-rules': { path, steps: [pressControl('Community rules')] },
  'legal-terms': { path, steps: [pressControl('Terms of use')] },
  'legal-privacy': { path, steps: [pressControl('Privacy')] },
  'legal-credits': { path, steps: [pressControl('Open-source credits')] },
};
