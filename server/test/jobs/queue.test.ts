import { expect, it } from 'vitest';
import { createRevealedStory, makePro } from '../support/game.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

it("runs a user's first job ahead of another user's backlog", async () => {
  const { room, creator, writer } = await createRevealedStory(server);
  await Promise.all([makePro(server, creator), makePro(server, writer)]);
  server.generator.generateSong.mockClear();
  const remixRequest = { roomId: room.id, kind: 'remix', style: 'jazz' };
  for (let index = 0; index < 3; index++) await creator.post('/credits/spend', remixRequest);
  await writer.post('/credits/spend', { ...remixRequest, style: 'metal' });

  await server.jobs.drain();

  const styles = server.generator.generateSong.mock.calls.map(([{ style }]) => style);
  expect(styles.indexOf('metal')).toBeLessThanOrEqual(1);
});
