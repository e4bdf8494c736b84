import { z } from 'zod';
import { assetKindSchema } from '../assets/schemas.js';
import { roomStatusSchema } from '../rooms/schemas.js';

export const socketEventSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('room.progress'),
      roomId: z.uuid(),
      status: roomStatusSchema,
      sentenceCount: z.int(),
    }),
    z.object({ type: z.literal('room.revealed'), roomId: z.uuid() }),
    z.object({ type: z.literal('lock.expired'), roomId: z.uuid(), wasLockHolder: z.boolean() }),
    z.object({ type: z.literal('reveal.updated'), roomId: z.uuid() }),
    z.object({
      type: z.literal('credits.refunded'),
      roomId: z.uuid(),
      kind: assetKindSchema,
      amount: z.int(),
    }),
  ])
  .meta({ id: 'SocketEvent' });

export type SocketEvent = z.infer<typeof socketEventSchema>;
