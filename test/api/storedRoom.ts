import { randomUUID } from 'node:crypto';

import type { Room, Sentence, User } from '@/api/types';

export const LOCK_DURATION_MS = 180_000;

export interface StoredSentence extends Sentence {
  authorId: string | null;
}

/** `status` is never `locked`: like the real server, the stand-in derives that from `lock`. */
export interface StoredRoom extends Room {
  sentences: StoredSentence[];
  creatorId: string | null;
  participantIds: string[];
  lock: { holderId: string; expiresAtMs: number } | null;
}

/** Without `author`, the sentence is the narrator's. */
export function appendSentence(room: StoredRoom, text: string, author?: User): StoredSentence {
  const index = room.sentences.length;
  const narratorKind = index === 0 ? 'opener' : 'continuation';
  const sentence: StoredSentence = {
    id: randomUUID(),
    index,
    kind: author ? 'human' : narratorKind,
    text,
    wordCount: text.split(' ').length,
    isTwist: false,
    isRemoved: false,
    authorId: author?.id ?? null,
    author: {
      displayName: author?.displayName ?? 'The narrator',
      isCurrentUser: false,
      isBlocked: false,
    },
  };
  room.sentences.push(sentence);
  if (author && !room.participantIds.includes(author.id)) room.participantIds.push(author.id);
  return sentence;
}

export function buildStoredRoom(overrides: Partial<StoredRoom>): StoredRoom {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    kind: 'standard',
    code: 'K7M4QX',
    inviteUrl: 'https://balladry.test/join/K7M4QX',
    seedType: 'prompt',
    seedText: 'A lighthouse keeper is billed for every ship that did not sink.',
    seedMediaUrl: null,
    seedLink: null,
    cap: 20,
    visibleCount: 2,
    narratorOn: true,
    visibility: 'open',
    isPublished: false,
    status: 'open',
    sentenceCount: 0,
    participantCount: 0,
    writerCount: 0,
    writerNames: [],
    isCreator: false,
    isParticipant: false,
    isLockHolder: false,
    isLastAuthor: false,
    hasUnreadReveal: false,
    notifyOnReveal: false,
    notifyOnTurn: false,
    title: null,
    mood: null,
    thumbnailUrl: null,
    placeholderHash: null,
    lastSentenceAt: now,
    createdAt: now,
    sentences: [],
    ownSentenceIndexes: [],
    creatorId: null,
    participantIds: [],
    lock: null,
    ...overrides,
  };
}

export function getLiveLock({ lock }: StoredRoom): StoredRoom['lock'] {
  return lock && lock.expiresAtMs > Date.now() ? lock : null;
}

/** The room as the API shows it to `user`. */
export function presentRoom(storedRoom: StoredRoom, user: User): Room {
  const { creatorId, participantIds, lock, ...room } = storedRoom;
  const holderId = getLiveLock(storedRoom)?.holderId;
  const isParticipant = participantIds.includes(user.id);
  const humanSentences = room.sentences.filter(({ kind }) => kind === 'human');
  const writerNames = [...new Set(humanSentences.map(({ author }) => author.displayName))];
  const sentences = room.sentences.map(({ authorId, ...sentence }) => ({
    ...sentence,
    author: { ...sentence.author, isCurrentUser: authorId === user.id },
  }));
  const context = holderId === user.id ? sentences.slice(-room.visibleCount) : [];

  return {
    ...room,
    status: holderId ? 'locked' : room.status,
    code: isParticipant ? room.code : null,
    inviteUrl: isParticipant ? room.inviteUrl : null,
    sentenceCount: sentences.length,
    participantCount: participantIds.length,
    writerCount: writerNames.length,
    writerNames: writerNames.slice(0, 4),
    isCreator: creatorId === user.id,
    isParticipant,
    isLockHolder: holderId === user.id,
    isLastAuthor: room.sentences.at(-1)?.authorId === user.id,
    sentences: room.status === 'revealed' ? sentences : context,
    ownSentenceIndexes: sentences
      .filter(({ author }) => author.isCurrentUser)
      .map(({ index }) => index),
  };
}
