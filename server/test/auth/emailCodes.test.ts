import { beforeEach, describe, expect, it } from 'vitest';
import { setUpAccountServer } from '../support/accounts.js';
import type { TestUser } from '../support/apiClient.js';

const EMAIL = 'ada@example.com';

const server = await setUpAccountServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });
let guest: TestUser;

beforeEach(async () => {
  guest = await server.createUser();
});

const verifyCode = (code: string, user = guest, email = EMAIL) =>
  user.post('/auth/email/verify', { email, code });

function guessConcurrently(code: string, guessCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: guessCount }, () => verifyCode(wrongCode).expect(422)));
}

const ageCodes = (interval: string) =>
  server.query('update email_codes set expires_at = expires_at - $1::interval', [interval]);

describe('POST /auth/email/request', () => {
  it('stores no plain code', async () => {
    const code = await server.requestCode(guest, EMAIL);

    const [row] = await server.query('select salt, code_hash from email_codes');
    expect(JSON.stringify(row)).not.toContain(code);
  });

  it('sends the same message whether or not the address has an account', async () => {
    await server.createAccount(EMAIL);

    const knownCode = await server.requestCode(guest, EMAIL);
    const unknownCode = await server.requestCode(guest, 'bob@example.com');

    const [known, unknown] = server.messages.slice(-2);
    expect(known!.text.replace(knownCode, '')).toBe(unknown!.text.replace(unknownCode, ''));
  });

  it('names the field of a malformed address', async () => {
    const { body } = await guest.post('/auth/email/request', { email: 'ada@' }).expect(400);

    expect(body.detail).toBe('email: Expected one email address');
  });

  it('limits one network address across users and recipients', async () => {
    await server.requestCode(guest, EMAIL);
    await server.query(
      `update rate_limits set points = 120 where key like 'emailRequestByAddress:%'`,
    );
    const neighbor = await server.createUser();

    await neighbor.post('/auth/email/request', { email: 'bob@example.com' }).expect(429);
  });

  it('keeps no email address in a rate limit key', async () => {
    await server.requestCode(guest, EMAIL);

    expect(JSON.stringify(await server.query('select key from rate_limits'))).not.toContain(EMAIL);
  });
});

describe('POST /auth/email/verify', () => {
  it('accepts the address and the code as people type them', async () => {
    const code = await server.requestCode(guest, ' Ada@Example.com ');

    const { body } = await verifyCode(
      `${code.slice(0, 3)} ${code.slice(3)}`,
      guest,
      'ADA@example.COM',
    );

    expect(body.user.email).toBe(EMAIL);
  });

  it('accepts the right code on the fifth attempt', async () => {
    const code = await server.requestCode(guest, EMAIL);
    await guessConcurrently(code, 4);

    await verifyCode(code).expect(200);
  });

  it('rejects the right code after five concurrent wrong ones', async () => {
    const code = await server.requestCode(guest, EMAIL);
    await guessConcurrently(code, 5);

    expect((await verifyCode(code)).body.code).toBe('EMAIL_CODE_INVALID');
  });

  it('accepts a code after 9 minutes', async () => {
    const code = await server.requestCode(guest, EMAIL);
    await ageCodes('9 minutes');

    await verifyCode(code).expect(200);
  });

  it('rejects a code after 10 minutes', async () => {
    const code = await server.requestCode(guest, EMAIL);
    await ageCodes('10 minutes');

    await verifyCode(code).expect(422);
  });

  it('accepts a code once among concurrent requests', async () => {
    const code = await server.requestCode(guest, EMAIL);

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it('rejects a used code', async () => {
    const code = await server.requestCode(guest, EMAIL);
    const { body } = await verifyCode(code).expect(200);

    await verifyCode(code).auth(body.token, { type: 'bearer' }).expect(422);
  });

  it('gives a new code new attempts', async () => {
    await guessConcurrently(await server.requestCode(guest, EMAIL), 5);

    await verifyCode(await server.requestCode(guest, EMAIL)).expect(200);
  });

  it('rejects a code that was sent to another address', async () => {
    const code = await server.requestCode(guest, 'bob@example.com');

    await verifyCode(code).expect(422);
  });

  it('rejects a code that another user requested', async () => {
    const code = await server.requestCode(guest, EMAIL);

    await verifyCode(code, await server.createUser()).expect(422);
  });
});

describe('deleteExpiredEmailCodes', () => {
  it('deletes expired codes only', async () => {
    await server.requestCode(guest, EMAIL);
    await ageCodes('10 minutes');
    await server.requestCode(await server.createUser(), 'bob@example.com');

    await server.jobs.runScheduled('deleteExpiredEmailCodes');

    expect(await server.query('select email from email_codes')).toEqual([
      { email: 'bob@example.com' },
    ]);
  });
});
