import type { Room, User } from '@/api/types';

import type { FakeServer } from './fakeServer';
import { defineHandler, Refusal } from './handler';
import { presentRoom, type StoredRoom } from './storedRoom';

export function listOpenRooms(server: FakeServer, user: User): Room[] {
  return [...server.rooms.values()]
    .filter(({ status, visibility }) => status === 'open' && visibility === 'open')
    .map((room) => presentRoom(room, user));
}

export function isWaitingForUser(room: Room): boolean {
  return room.status === 'open' && !room.isLastAuthor;
}

function addOwnRoom(server: FakeServer, user: User, settings: Partial<StoredRoom>): Room {
  const room = server.addRoom({ ...settings, creatorId: user.id, participantIds: [user.id] });
  return presentRoom(room, user);
}

export const roomHandlers = [
  defineHandler('get', '/rooms', ({ server, user }) => {
    const items = listOpenRooms(server, user);
    return { items, nextCursor: null, waitingCount: items.filter(isWaitingForUser).length };
  }),

  defineHandler('get', '/rooms/daily', ({ server, user }) => {
    const room = [...server.rooms.values()].find(({ kind }) => kind === 'daily');
    return { room: room ? presentRoom(room, user) : null };
  }),

  defineHandler('get', '/rooms/{id}', ({ server, user, params }) =>
    presentRoom(server.getRoom(params.id), user),
  ),

  defineHandler('post', '/rooms', ({ server, user, body }) => {
    const { seedType, cap, visibleCount, narratorOn, visibility = 'open' } = body;
    const seedText = body.seedText ?? '';
    const settings = { seedType, seedText, cap, visibleCount, narratorOn, visibility };
    return { ...addOwnRoom(server, user, settings), status: 'generating' as const };
  }),

  defineHandler('post', '/rooms/solo', ({ server, user }) =>
    addOwnRoom(server, user, { kind: 'solo', visibility: 'invite', code: null, inviteUrl: null }),
  ),

  defineHandler('post', '/rooms/join', ({ server, user, body }) => {
    const room = [...server.rooms.values()].find(({ code }) => code === body.code);
    if (!room) throw new Refusal(404, 'NOT_FOUND');
    if (!room.participantIds.includes(user.id)) room.participantIds.push(user.id);
    return presentRoom(room, user);
  }),

  defineHandler('get', '/rooms/{id}/participants', ({ server, user, params }) => {
    const room = server.getRoom(params.id);
    const items = room.participantIds.map((id) => ({
      id,
      displayName: server.users.get(id)?.displayName ?? 'a stranger',
      isCurrentUser: id === user.id,
      isCreator: id === room.creatorId,
      hasWritten: room.sentences.some(({ authorId }) => authorId === id),
    }));
    return { items, nextCursor: null };
  }),

  defineHandler(
    'delete',
    '/rooms/{id}/participants/{participantId}',
    ({ server, user, params }) => {
      const room = server.getRoom(params.id);
      room.participantIds = room.participantIds.filter((id) => id !== params.participantId);
      room.code = 'N3WC0D';
      return presentRoom(room, user);
    },
  ),

  defineHandler('get', '/prompts/random', () => ({ text: 'A goose files a complaint.' })),

  defineHandler('get', '/headlines', () => ({
    items: ['Town elects a goose to the harbour board', 'Moon asks for a day off'],
    nextCursor: null,
  })),
];
