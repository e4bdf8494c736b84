import { FakeServer } from '@test/api/fakeServer';
import { createTestServices } from '@test/createTestServices';

import { useConnectionStore } from './connectionStore';
import { sendRequest } from './transport';

const NETWORK_ERROR = { failure: { kind: 'network' } };

/** Sends a request whose headers arrive, and whose body is the result of `readBody`. */
function sendWithBody(readBody: () => Promise<string>): Promise<Response> {
  const { network } = createTestServices(new FakeServer(), null, () => () => {});
  network.fetch = async () => Object.assign(new Response(), { text: readBody });
  return sendRequest(network, new Request('https://balladry.test/me'));
}

it('reports a body that breaks off as a network failure', async () => {
  const response = sendWithBody(() => Promise.reject(new Error('Connection reset')));

  await expect(response).rejects.toMatchObject(NETWORK_ERROR);
});

it('times out a body that never settles', async () => {
  const result = sendWithBody(() => new Promise(() => {})).catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject(NETWORK_ERROR);
});

it('stays online when a request times out after a later one was answered', async () => {
  const stalledRequest = sendWithBody(() => new Promise(() => {})).catch(() => {});
  await sendWithBody(async () => '');

  await jest.advanceTimersByTimeAsync(15_000);
  await stalledRequest;

  expect(useConnectionStore.getState().isServerUnreachable).toBe(false);
});
