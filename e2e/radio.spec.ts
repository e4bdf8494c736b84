import { expect } from '@playwright/test';

import { expectAudioProgress, getButton, test } from './support/fixtures';
import { createGuest, createRoom, GENERATION_TIMEOUT_MS, getBody } from './support/guest';

test('a finished story plays on the radio', async ({ openDevice }) => {
  const room = await createRoom({ seedText: 'An octopus audits an aquarium.', cap: 5 }, [
    'She counted every teapot twice.',
    'The cactus had no receipts.',
    'The manager hid behind the coral.',
    'Everyone was fined one shrimp.',
  ]);
  const listener = await createGuest();
  async function fetchTitle() {
    const { items } = await getBody(
      listener.api.GET('/radio', { params: { query: { sort: 'new' } } }),
    );
    return items.find((track) => track.roomId === room.id)?.title;
  }
  await expect.poll(fetchTitle, { timeout: GENERATION_TIMEOUT_MS }).toBeDefined();
  const title = await fetchTitle();
  const page = await openDevice({ token: listener.token, path: '/radio' });

  await getButton(page, `Play ${title}`).last().click();
  await getButton(page, `Open the player: ${title}`).click();

  await expectAudioProgress(page);
});
