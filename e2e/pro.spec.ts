import { expect } from '@playwright/test';

import { getButton, test } from './support/fixtures';
import {
  createGuest,
  createRoom,
  GENERATION_TIMEOUT_MS,
  getBody,
  writeSentence,
} from './support/guest';

// Otherwise the Pro actions appear only after every sentence has had its reading time.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('acceptance check 8: Remix opens the Paywall, and a Jazz remix leaves 240 credits', async ({
  openDevice,
}) => {
  // Two songs are rendered.
  test.slow();
  const room = await createRoom({ seedText: 'A goose opens a jazz club.', cap: 5 }, [
    'The piano was mostly bread.',
    'A swan complained about the noise.',
    'Nobody paid for the drinks.',
  ]);
  const guest = await createGuest();
  await writeSentence(guest, room.id, 'The encore lasted until spring.');
  async function fetchTrackStyles() {
    const params = { path: { id: room.id } };
    const { data } = await guest.api.GET('/rooms/{id}/reveal', { params });
    return data?.tracks.map(({ style }) => style);
  }
  await expect.poll(fetchTrackStyles, { timeout: GENERATION_TIMEOUT_MS }).toEqual(['original']);
  const page = await openDevice({ token: guest.token, path: `/stories/${room.id}` });

  await getButton(page, 'Remix, 10 credits').click();
  await page.getByTestId('paywall-screen').getByRole('button', { name: 'Get Pro for' }).click();
  await page.getByRole('radio', { name: 'Jazz' }).click();
  await getButton(page, 'Remix for 10 credits').click();

  await expect(page.getByText('240 credits', { exact: true })).toBeVisible();
  await expect
    .poll(fetchTrackStyles, { timeout: GENERATION_TIMEOUT_MS })
    .toEqual(['original', 'jazz']);
  await expect(page.getByText('Jazz remix').first()).toBeVisible();
  expect(await getBody(guest.api.GET('/me'))).toMatchObject({ pro: true, credits: 240 });
});
