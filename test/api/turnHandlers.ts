import type { Lock, User } from '@/api/types';
import { parseSentence } from '@rules/sentence';

import { defineHandler, Refusal } from './handler';
import { isWaitingForUser, listOpenRooms } from './roomHandlers';
import {
  appendSentence,
  getLiveLock,
  LOCK_DURATION_MS,
  presentRoom,
  type StoredRoom,
} from './storedRoom';

export function acquireLock(room: StoredRoom, user: User): Lock {
  const liveLock = getLiveLock(room);
  if (room.status !== 'open') throw new Refusal(409, 'ROOM_NOT_OPEN');
  if (presentRoom(room, user).isLastAuthor) throw new Refusal(409, 'CONSECUTIVE_AUTHOR');
  if (liveLock && liveLock.holderId !== user.id) throw new Refusal(409, 'ROOM_LOCKED');

  room.lock = liveLock ?? { holderId: user.id, expiresAtMs: Date.now() + LOCK_DURATION_MS };
  const { id, kind, cap, sentenceCount, sentences } = presentRoom(room, user);
  const remainingMs = room.lock.expiresAtMs - Date.now();
  return { roomId: id, roomKind: kind, cap, sentenceCount, sentences, remainingMs };
}

export const turnHandlers = [
  defineHandler('post', '/rooms/lock-random', ({ server, user }) => {
    const room = listOpenRooms(server, user).find(isWaitingForUser);
    if (!room) throw new Refusal(404, 'NO_ROOM_AVAILABLE');
    return acquireLock(server.getRoom(room.id), user);
  }),

  defineHandler('post', '/rooms/{id}/lock', ({ server, user, params }) =>
    acquireLock(server.getRoom(params.id), user),
  ),

  defineHandler('delete', '/rooms/{id}/lock', ({ server, user, params }) => {
    const room = server.getRoom(params.id);
    if (room.lock?.holderId === user.id) room.lock = null;
    return undefined;
  }),

  defineHandler('post', '/rooms/{id}/sentences', ({ server, user, params, body }) => {
    const room = server.getRoom(params.id);
    const { text, violation } = parseSentence(body.text);
    if (violation) throw new Refusal(422, 'SENTENCE_INVALID');
    if (getLiveLock(room)?.holderId !== user.id) throw new Refusal(409, 'LOCK_NOT_HELD');

    const { id, index, wordCount } = appendSentence(room, text, user);
    const isStoryComplete = room.sentences.length === room.cap;
    room.lock = null;
    if (isStoryComplete) room.status = 'complete';
    else if (room.kind === 'solo') appendSentence(room, 'The narrator had seen this coming.');
    return { id, index, wordCount, sentenceCount: room.sentences.length, isStoryComplete };
  }),
];
