import { once } from 'node:events';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createContext } from '../../src/context.js';
import type { Room } from '../../src/rooms/schemas.js';
import { startServer } from '../../src/server.js';
import { startLockSweep } from '../../src/turns/lockSweep.js';
import type { TestUser } from '../support/apiClient.js';
import { createCompleteStory, createOpenRoom, expireLock, takeTurn } from '../support/game.js';
import { openSocket } from '../support/socket.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
let creator: TestUser;
let stranger: TestUser;
let room: Room;

beforeEach(async () => {
  creator = await server.createUser();
  stranger = await server.createUser();
  room = await createOpenRoom(server, creator);
});

describe('GET /ws', () => {
  it('refuses an unknown token', async () => {
    await expect(openSocket(server, { token: 'unknown' })).rejects.toThrow('401');
  });

  it('sends room.progress to a participant on another instance', async () => {
    const { config, generator } = server.context;
    const otherInstance = await startServer(createContext(config, { generator }));
    onTestFinished(otherInstance.stop);
    const { waitForEvent } = await openSocket(
      { url: `http://127.0.0.1:${otherInstance.port}` },
      creator,
    );

    await takeTurn(stranger, room.id);

    await waitForEvent({
      type: 'room.progress',
      roomId: room.id,
      status: 'open',
      sentenceCount: 2,
    });
  });

  it('sends room.revealed to a participant', async () => {
    const story = await createCompleteStory(server);
    const { waitForEvent } = await openSocket(server, story.writer);

    await server.jobs.runDue();

    await waitForEvent({ type: 'room.revealed', roomId: story.room.id });
  });

  it('sends lock.expired to the holder without any request', async () => {
    const { waitForEvent } = await openSocket(server, stranger);
    await stranger.post(`/rooms/${room.id}/lock`);
    onTestFinished(startLockSweep(server.context));

    await expireLock(server, room.id);

    await waitForEvent({ type: 'lock.expired', roomId: room.id, wasLockHolder: true });
  });

  it('tells a refused stranger when the room is free', async () => {
    await creator.post(`/rooms/${room.id}/lock`);
    await stranger.post(`/rooms/${room.id}/lock`).expect(409);
    const { waitForEvent } = await openSocket(server, stranger);

    await creator.delete(`/rooms/${room.id}/lock`);

    await waitForEvent({ type: 'room.progress', roomId: room.id, status: 'open' });
  });

  it('reaches the last of more recipients than one notification holds', async () => {
    const { waitForEvent } = await openSocket(server, creator);
    const otherIds = Array.from({ length: 500 }, () => crypto.randomUUID());

    server.context.events.publishEvent([...otherIds, creator.id], {
      type: 'reveal.updated',
      roomId: room.id,
    });

    await waitForEvent({ type: 'reveal.updated' });
  });

  it('closes a socket that sends an oversize frame', async () => {
    const { socket } = await openSocket(server, creator);

    socket.send(Buffer.alloc(2048));

    await expect(once(socket, 'close')).resolves.toBeDefined();
  });
});
