import { expect } from '@playwright/test';

import {
  expectAudioProgress,
  getButton,
  getRoomCard,
  submitSentence,
  test,
} from './support/fixtures';
import {
  createApiClient,
  createGuest,
  createRoom,
  fetchRoom,
  GENERATION_TIMEOUT_MS,
  getBody,
} from './support/guest';

const ERROR_COLOR = 'rgb(255, 107, 107)';
const SENTENCES = [
  'The keeper paid the first invoice in buttons.',
  'A gull arrived on Tuesday with a clipboard.',
  'It counted the waves twice and frowned.',
  'The gull refused to leave without a signature.',
  'So Marta signed with the name of a ship she had never met.',
];

test('acceptance check 1: a fresh install shows Write home and creates a guest', async ({
  openDevice,
}) => {
  const page = await openDevice();

  await page.getByRole('tab', { name: 'Write' }).click();

  await expect(getButton(page, 'Write next')).toBeEnabled();
  const readToken = () => page.evaluate(() => localStorage.getItem('balladry.token') ?? undefined);
  await expect.poll(readToken).toBeDefined();
  expect(await getBody(createApiClient(await readToken()).GET('/me'))).toMatchObject({
    isGuest: true,
  });
});

test('acceptance check 2: 31 words turn the count red and disable Submit', async ({
  openDevice,
}) => {
  const room = await createRoom({ seedText: 'A librarian is fined for whispering.' });
  const page = await openDevice();
  await getRoomCard(page, room).click();

  await page.getByLabel('Your sentence').fill('word '.repeat(31));

  await expect(page.getByTestId('word-count')).toHaveText('31 / 30 words');
  await expect(page.getByTestId('word-count')).toHaveCSS('color', ERROR_COLOR);
  await expect(getButton(page, 'Submit')).toBeDisabled();
});

test('acceptance check 3: a writer sees exactly sentences 5 and 6 of 6', async ({ openDevice }) => {
  const room = await createRoom(
    { seedText: 'A lighthouse is audited.', visibleCount: 2 },
    SENTENCES,
  );
  const page = await openDevice();

  await getRoomCard(page, room).click();

  await expect(page.getByText('Sentence 7 of 20')).toBeVisible();
  await expect(page.getByTestId('context-sentence')).toHaveText(SENTENCES.slice(-2));
});

test('acceptance check 4: of two devices that tap at once, one writes and one is offered another room', async ({
  openDevice,
}) => {
  const room = await createRoom({ seedText: 'Two wizards book the same tower.' });
  const pages = [await openDevice(), await openDevice()];
  await Promise.all(pages.map((page) => getRoomCard(page, room).waitFor()));

  await Promise.all(pages.map((page) => getRoomCard(page, room).click()));

  const outcomes = await Promise.all(
    pages.map(async (page) => {
      const refusal = page.getByRole('heading', { name: "Someone's writing" });
      await page.getByLabel('Your sentence').or(refusal).waitFor();
      return (await getButton(page, 'Try another room').isVisible()) ? 'refused' : 'writing';
    }),
  );
  expect(outcomes.sort()).toEqual(['refused', 'writing']);
});

test('acceptance check 5: the last writer is told to let someone else go', async ({
  openDevice,
}) => {
  const room = await createRoom({ seedText: 'A robot opens a bakery on Mars.' });
  const page = await openDevice(await createGuest());
  await getRoomCard(page, room).click();
  await submitSentence(page, 'The first loaf achieved orbit.');
  await expect(page.getByTestId('turn-screen')).toBeHidden();

  await getRoomCard(page, room).click();

  await expect(page.getByRole('heading', { name: 'Let someone else go' })).toBeVisible();
});

test('acceptance check 6: the fifth of five sentences leads to a complete reveal', async ({
  openDevice,
}) => {
  const seedText = 'A lighthouse keeper is billed for every ship that did not sink.';
  const room = await createRoom({ seedText, cap: 5 }, SENTENCES.slice(0, 3));
  const guest = await createGuest();
  const page = await openDevice(guest);
  await getRoomCard(page, room).click();

  await submitSentence(page, 'That night the ship knocked and asked for its name back.');

  const fetchReveal = () =>
    guest.api.GET('/rooms/{id}/reveal', { params: { path: { id: room.id } } });
  await expect
    .poll(async () => (await fetchReveal()).data?.status, { timeout: GENERATION_TIMEOUT_MS })
    .toBe('ready');
  const reveal = await getBody(fetchReveal());
  const { sentences } = await fetchRoom(guest, room.id);
  expect(sentences).toHaveLength(5);
  for (const { text } of sentences) await expect(page.getByText(text).first()).toBeVisible();
  await expect(page.getByText(reveal.recap ?? 'missing recap')).toBeVisible();
  await expect(page.locator(`img[src$="${reveal.artworkUrl}"]`).first()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  for (const award of ['Gold', 'Silver', 'Bronze']) {
    await expect(page.getByText(award, { exact: true }).first()).toBeVisible();
  }
  const humanIds = sentences.filter(({ kind }) => kind === 'human').map(({ id }) => id);
  expect(humanIds).toEqual(expect.arrayContaining(Object.values(reveal.awards)));
  await page.getByRole('button', { name: /^Play/ }).first().click();
  await expectAudioProgress(page);
});

test('acceptance check 7: a pasted news link becomes a fictional opener with an invite code', async ({
  openDevice,
}) => {
  // The server refuses to fetch loopback addresses, so the opener comes from the pasted text.
  const news = `Angela Merkel opens a bridge for geese ${process.env.E2E_WEB_URL}/news/geese`;
  const page = await openDevice(await createGuest());
  await getButton(page, 'Create room').click();
  const form = page.getByTestId('create-room-screen');
  await form.getByRole('radio', { name: 'News link' }).click();
  await page.evaluate((text) => navigator.clipboard.writeText(text), news);
  await getButton(page, 'Paste').click();
  await expect(form.getByLabel('News link or headline')).toHaveValue(news);

  await form.getByRole('button', { name: 'Create room' }).click();

  await expect(page.getByTestId('invite-code')).toHaveText(/^[0-9A-Z]{6}$/, {
    timeout: GENERATION_TIMEOUT_MS,
  });
  await getButton(page, 'Close').click();
  await getButton(page, 'Take your turn').click();
  await expect(page.getByTestId('context-sentence')).toContainText(/bridge|geese|goose/i);
  await expect(page.getByTestId('turn-screen')).not.toContainText(/angela|merkel|http/i);
});
