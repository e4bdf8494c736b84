import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { getButton, test } from './support/fixtures';
import { createGuest, createRoom, writeSentence } from './support/guest';

const EMAIL = 'ada@example.com';

/** The dev server prints its mail. */
function readEmailedCodes(): string[] {
  const log = readFileSync(process.env.E2E_API_LOG_PATH ?? '', 'utf8');
  return log.match(new RegExp(`(?<=Mail to ${EMAIL}: )\\d{6}`, 'g')) ?? [];
}

async function signIn(page: Page): Promise<void> {
  const codeIndex = readEmailedCodes().length;
  await getButton(page, 'Sign in with email').click();
  await page.getByLabel('Email', { exact: true }).fill(EMAIL);
  await getButton(page, 'Send me a code').click();
  await expect.poll(readEmailedCodes).toHaveLength(codeIndex + 1);
  await page.getByLabel('Six-digit code').fill(readEmailedCodes()[codeIndex] ?? '');
  await expect(getButton(page, 'Sign out')).toBeVisible();
}

test('an emailed code joins the guests of two phones in one account', async ({ openDevice }) => {
  const room = await createRoom({ seedText: 'A postman delivers a letter to himself.' });
  const [firstGuest, secondGuest] = [await createGuest(), await createGuest()];
  await writeSentence(firstGuest, room.id, 'He did not recognise the handwriting.');
  await writeSentence(secondGuest, room.id, 'He signed for it anyway.');
  const firstPhone = await openDevice({ token: firstGuest.token, path: '/profile' });
  const secondPhone = await openDevice({ token: secondGuest.token, path: '/profile' });

  await signIn(firstPhone);
  await signIn(secondPhone);

  await expect(secondPhone.getByTestId('statistic-sentences')).toHaveText('2Sentences');
});
