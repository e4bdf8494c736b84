import { expect } from '@playwright/test';

import { getButton, getRoomCard, submitSentence, test } from './support/fixtures';
import { createGuest, createRoom, writeSentence } from './support/guest';

test('an invite link opens an invite-only room on a fresh install', async ({ openDevice }) => {
  const room = await createRoom({
    seedText: 'A secret society forgets its secret.',
    visibility: 'invite',
  });

  const page = await openDevice({ path: `/join/${room.code}` });

  await expect(page.getByTestId('progress-screen')).toContainText(room.seedText);
});

test('a refused writer sees live that the room is free', async ({ openDevice }) => {
  const room = await createRoom({ seedText: 'A queue forms outside an empty shop.' });
  const holder = await createGuest();
  await holder.api.POST('/rooms/{id}/lock', { params: { path: { id: room.id } } });
  const page = await openDevice();
  await getRoomCard(page, room).click();
  await expect(page.getByRole('heading', { name: "Someone's writing" })).toBeVisible();

  await writeSentence(holder, room.id, 'Nobody wanted to be the first to leave.');

  await expect(page.getByRole('heading', { name: 'The room is free' })).toBeVisible();
});

test('the narrator answers in a solo room and hands the turn back', async ({ openDevice }) => {
  const guest = await createGuest();
  const page = await openDevice(guest);
  await page.route('**/rooms/lock-random', (route) =>
    route.fulfill({
      status: 404,
      json: { code: 'NO_ROOM_AVAILABLE' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await getButton(page, 'Write next').click();
  await page
    .getByTestId('turn-screen')
    .getByRole('button', { name: 'Write with the narrator' })
    .click();

  await submitSentence(page, 'The goose demanded to see the manager.');

  await expect(page.getByText(/^Sentence 4 of/)).toBeVisible();
});
