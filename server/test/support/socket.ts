import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import type { SocketEvent } from '../../src/realtime/schemas.js';

const EVENT_TIMEOUT_MS = 20_000;

export async function openSocket(server: { url: string }, user: { token: string }) {
  const socket = new WebSocket(`${server.url}/ws`, ['bearer', user.token]);
  const events: SocketEvent[] = [];
  socket.on('message', (frame) => events.push(JSON.parse(String(frame))));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  const waitForEvent = (expected: Partial<SocketEvent>) =>
    vi.waitFor(() => expect(events).toContainEqual(expect.objectContaining(expected)), {
      timeout: EVENT_TIMEOUT_MS,
      interval: 10,
    });
  return { socket, events, waitForEvent };
}
