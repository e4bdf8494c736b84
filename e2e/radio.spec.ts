import { expect } from '@playwright/test';

import { getButton, test } from './support/fixtures';
import { createGuest, createRoom, getBody } from './support/guest';

const SONG_TIMEOUT_MS = 150_000;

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
  await expect.poll(fetchTitle, { timeout: SONG_TIMEOUT_MS }).toBeDefined();
  const title = await fetchTitle();
  const page = await openDevice({ token: listener.token, path: '/radio' });

  await getButton(page, `Play ${title}`).last().click();
  await getButton(page, `Open the player: ${title}`).click();

  // The position comes from the browser's decoder, so it advances only if the audio plays.
  const seekBar = page.getByRole('slider', { name: 'Position in the song' });
  await expect
    .poll(async () => Number(await seekBar.getAttribute('aria-valuenow')))
    .toBeGreaterThanOrEqual(2);
});
