import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { HOUR_SEC, MINUTE_SEC, type RateLimit } from '../http/rateLimiter.js';
import { defineRoute, idParamsSchema, type Route } from '../http/route.js';
import { getTodaysHeadlines } from '../news/headlines.js';
import { createRoom, createSoloRoom } from './createRoom.js';
import { findDailyRoom } from './dailyRoom.js';
import { joinRoom, listParticipants, removeParticipant, updateMembership } from './membership.js';
import { listOpenRooms, listOwnRooms } from './roomLists.js';
import { getRoom } from './roomView.js';
import {
  createRoomSchema,
  openRoomPageSchema,
  ownRoomPageSchema,
  ownRoomsQuerySchema,
  participantSchema,
  roomSchema,
} from './schemas.js';
import { generateNarratorPrompt } from './screening.js';

const roomCreationLimits: RateLimit[] = [
  { name: 'room', scope: 'user', maxCount: 30, durationSec: HOUR_SEC },
  { name: 'roomByAddress', scope: 'address', maxCount: 300, durationSec: HOUR_SEC },
];

export const roomRoutes: Route[] = [
  defineRoute({
    operationId: 'listOpenRooms',
    summary: 'List the open rooms that need a sentence',
    method: 'get',
    path: '/rooms',
    query: pageQuerySchema,
    response: { status: 200, schema: openRoomPageSchema },
    handle: ({ context, user, query }) => listOpenRooms(context, user.id, query.cursor),
  }),
  defineRoute({
    operationId: 'listOwnRooms',
    summary: 'List the rooms that the current user created, joined or wrote in',
    method: 'get',
    path: '/me/rooms',
    query: ownRoomsQuerySchema,
    response: { status: 200, schema: ownRoomPageSchema },
    handle: ({ context, user, query }) => listOwnRooms(context, user.id, query),
  }),
  defineRoute({
    operationId: 'createRoom',
    summary: 'Create a room. It is `generating` until the narrator has written the opener',
    method: 'post',
    path: '/rooms',
    body: createRoomSchema,
    acceptsIdempotencyKey: true,
    rateLimits: roomCreationLimits,
    response: { status: 201, schema: roomSchema },
    errors: ['SEED_INVALID', 'LINK_INVALID', 'CONTENT_REJECTED'],
    handle: ({ context, user, body, idempotencyKey }) =>
      createRoom(context, user.id, body, idempotencyKey),
  }),
  defineRoute({
    operationId: 'createSoloRoom',
    summary: 'Create a private room in which the narrator answers each sentence',
    method: 'post',
    path: '/rooms/solo',
    acceptsIdempotencyKey: true,
    rateLimits: roomCreationLimits,
    response: { status: 201, schema: roomSchema },
    handle: ({ context, user, idempotencyKey }) => createSoloRoom(context, user.id, idempotencyKey),
  }),
  defineRoute({
    operationId: 'getDailyRoom',
    summary: "Get today's prompt of the day",
    method: 'get',
    path: '/rooms/daily',
    response: { status: 200, schema: z.object({ room: z.union([roomSchema, z.null()]) }) },
    handle: async ({ context, user }) => ({ room: await findDailyRoom(context, user.id) }),
  }),
  defineRoute({
    operationId: 'joinRoom',
    summary: 'Join a room by its code, its invite link or a whole invite message',
    method: 'post',
    path: '/rooms/join',
    body: z.object({ code: z.string() }),
    rateLimits: [
      { name: 'join', scope: 'user', maxCount: 20, durationSec: 10 * MINUTE_SEC },
      { name: 'joinByAddress', scope: 'address', maxCount: 200, durationSec: 10 * MINUTE_SEC },
    ],
    response: { status: 200, schema: roomSchema },
    errors: ['INVITE_CODE_INVALID', 'NOT_FOUND'],
    handle: ({ context, user, body }) => joinRoom(context, user.id, body.code),
  }),
  defineRoute({
    operationId: 'getRoom',
    summary: 'Get a room with the sentences that the current user may read',
    method: 'get',
    path: '/rooms/:id',
    params: idParamsSchema,
    response: { status: 200, schema: roomSchema },
    handle: ({ context, user, params }) => getRoom(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'updateMembership',
    summary: "Set the current user's notifications and read state for a room",
    method: 'patch',
    path: '/rooms/:id/membership',
    params: idParamsSchema,
    body: z
      .object({
        notifyOnReveal: z.boolean(),
        notifyOnTurn: z.boolean(),
        hasSeenReveal: z.boolean(),
      })
      .partial(),
    response: { status: 200, schema: roomSchema },
    errors: ['PARTICIPANT_REQUIRED', 'INVITE_ONLY_REQUIRED'],
    handle: ({ context, user, params, body }) =>
      updateMembership(context, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'listParticipants',
    summary: "List a room's participants",
    method: 'get',
    path: '/rooms/:id/participants',
    params: idParamsSchema,
    response: { status: 200, schema: createPageSchema(participantSchema) },
    errors: ['PARTICIPANT_REQUIRED'],
    handle: async ({ context, user, params }) => ({
      items: await listParticipants(context, user.id, params.id),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'removeParticipant',
    summary: 'Remove a participant from an invite-only room and change its code',
    method: 'delete',
    path: '/rooms/:id/participants/:participantId',
    params: idParamsSchema.extend({ participantId: z.uuid() }),
    response: { status: 200, schema: roomSchema },
    errors: ['CREATOR_REQUIRED', 'INVITE_ONLY_REQUIRED'],
    handle: ({ context, user, params }) =>
      removeParticipant(context, user.id, params.id, params.participantId),
  }),
  defineRoute({
    operationId: 'generatePrompt',
    summary: 'Ask the narrator for a prompt',
    method: 'get',
    path: '/prompts/random',
    rateLimits: [{ name: 'prompt', scope: 'user', maxCount: 120, durationSec: MINUTE_SEC }],
    response: { status: 200, schema: z.object({ text: z.string() }) },
    handle: ({ context }) => generateNarratorPrompt(context),
  }),
  defineRoute({
    operationId: 'listHeadlines',
    summary: "List today's invented headlines",
    method: 'get',
    path: '/headlines',
    response: { status: 200, schema: createPageSchema(z.string()) },
    handle: async () => ({ items: getTodaysHeadlines(new Date()), nextCursor: null }),
  }),
];
