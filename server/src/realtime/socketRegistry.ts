import type { WebSocket } from 'ws';
import type { ChannelMessage } from './eventPublisher.js';

const MAX_BUFFERED_BYTES = 256 * 1024;
const MAX_SOCKETS_PER_USER = 10;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

export interface SocketRegistry {
  addSocket(userId: string, socket: WebSocket): void;
  deliverMessage(message: ChannelMessage): void;
}

export function createSocketRegistry(): SocketRegistry {
  const socketsByUserId = new Map<string, WebSocket[]>();

  function removeSocket(userId: string, socket: WebSocket): void {
    const remainingSockets = socketsByUserId.get(userId)?.filter((other) => other !== socket) ?? [];
    if (remainingSockets.length > 0) socketsByUserId.set(userId, remainingSockets);
    else socketsByUserId.delete(userId);
  }

  return {
    addSocket(userId, socket) {
      const sockets = [...(socketsByUserId.get(userId) ?? []), socket];
      if (sockets.length > MAX_SOCKETS_PER_USER) sockets.shift()?.terminate();
      socketsByUserId.set(userId, sockets);
      socket.on('close', () => removeSocket(userId, socket));
    },
    deliverMessage({ userIds, event }) {
      const frame = JSON.stringify(event);
      for (const socket of userIds.flatMap((userId) => socketsByUserId.get(userId) ?? [])) {
        if (event === 'disconnect') socket.close(POLICY_VIOLATION_CLOSE_CODE);
        else if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
        else socket.send(frame);
      }
    },
  };
}
