import { FakeServer } from '@test/api/fakeServer';
import { createTestServices } from '@test/createTestServices';

import { createBackend } from './backend';
import { connectSocket } from './socket';

function connectToUnreachableServer() {
  const server = new FakeServer();
  server.isReachable = false;
  const services = createTestServices(server, server.user.id, () => () => {});
  const attemptTimesMs: number[] = [];
  const closeSocket = connectSocket(services, createBackend(services).session, {
    onOpen: jest.fn(),
    onEvent: jest.fn(),
    onRetry: () => attemptTimesMs.push(Date.now()),
  });
  return { attemptTimesMs, closeSocket };
}

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

it('doubles the delay between attempts up to 15 seconds', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { attemptTimesMs } = connectToUnreachableServer();

  await jest.advanceTimersByTimeAsync(50_000);

  const delaysSec = attemptTimesMs
    .slice(1)
    .map((timeMs, index) => Math.round((timeMs - (attemptTimesMs[index] ?? 0)) / 1000));
  expect(delaysSec).toEqual([2, 4, 8, 15, 15]);
});

it('stops reconnecting once closed', async () => {
  const { attemptTimesMs, closeSocket } = connectToUnreachableServer();
  await jest.advanceTimersByTimeAsync(100);

  closeSocket();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attemptTimesMs).toEqual([]);
});
