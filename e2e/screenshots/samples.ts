import type { Lock, Room, Schemas, Sentence, Track } from '@/api/types';

import { readSamples } from './sampleStore';

export const { token, story, reveal, track, stories, tracks } = readSamples();

export const LONGEST_NAME = 'Wilhelmina Wollstonecraf';
export const LONGEST_TITLE = 'The Unauthorized Memoirs of a Lighthouse Keeper';
export const LONGEST_SEED =
  'A retired lighthouse keeper receives an itemized invoice for every ship that did not sink during her forty years of service, and must track down each surviving captain before Thursday to collect a signed statement that they would have been perfectly fine without any of her help.';
export const LONGEST_SENTENCE =
  'Notwithstanding everything the harbormaster had previously guaranteed, seventeen extraordinarily disappointed penguins disembarked immediately afterwards, demanding compensation, accommodation, refreshments, and somebody sufficiently important to apologize for the weather all week.';

export const CURRENT_TIME = new Date().toISOString();

/** `story` as its creator saw it two sentences before the cap. */
export const openRoom: Room = {
  ...story,
  status: 'open',
  code: 'K7M4QX',
  inviteUrl: 'https://balladry.example/join/K7M4QX',
  sentenceCount: story.cap - 2,
  isCreator: true,
  isParticipant: true,
  notifyOnReveal: true,
  title: null,
  mood: null,
  thumbnailUrl: null,
  sentences: [],
  ownSentenceIndexes: [story.cap - 4],
};

export const longestRoom: Room = {
  ...openRoom,
  seedType: 'photo',
  seedText: LONGEST_SEED,
  seedMediaUrl: reveal.artworkUrl,
  status: 'locked',
  cap: 50,
  sentenceCount: 48,
  writerCount: 47,
  writerNames: [LONGEST_NAME, ...story.writerNames],
};

export const longestTrack: Track = {
  ...track,
  title: LONGEST_TITLE,
  styleName: 'Sea shanty',
  plays: 123_456,
  writerCount: 47,
};

export const longestSentences: Sentence[] = story.sentences.map((sentence) => ({
  ...sentence,
  text: LONGEST_SENTENCE,
  author: { ...sentence.author, displayName: LONGEST_NAME },
}));

/** A twist, a removed sentence and a sentence by a blocked writer, after the opener. */
export const specialSentences: Sentence[] = story.sentences.map((sentence, index) => {
  if (index === 1) return { ...sentence, kind: 'twist', isTwist: true };
  if (index === 2) return { ...sentence, text: '', isRemoved: true };
  return { ...sentence, author: { ...sentence.author, isBlocked: index === 3 } };
});

export const lock: Lock = {
  roomId: story.id,
  roomKind: 'standard',
  remainingMs: 150_000,
  cap: story.cap,
  sentenceCount: 4,
  sentences: story.sentences.slice(2, 4),
};

export function createAsset(fields: Partial<Schemas['Asset']>): Schemas['Asset'] {
  return {
    id: `${fields.kind}-${fields.status}`,
    kind: 'remix',
    style: null,
    status: 'ready',
    isRequester: true,
    url: null,
    posterUrl: null,
    images: [],
    createdAt: CURRENT_TIME,
    ...fields,
  };
}
