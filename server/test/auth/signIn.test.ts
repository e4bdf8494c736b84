import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { seedTestLogins } from '../../dev/standIns.js';
import { setUpAccountServer } from '../support/accounts.js';
import { createOpenRoom } from '../support/game.js';
import { openSocket } from '../support/socket.js';

const EMAIL = 'ada@example.com';

const server = await setUpAccountServer();

const banUser = (id: string) =>
  server.query('update users set banned_at = now() where id = $1', [id]);

describe('signing in', () => {
  it('links a new address to the guest', async () => {
    const guest = await server.createUser();

    const account = await server.signIn(guest, EMAIL);

    expect((await account.get('/me')).body).toMatchObject({
      id: guest.id,
      displayName: guest.displayName,
      email: EMAIL,
      isGuest: false,
    });
  });

  it('revokes the previous token', async () => {
    const guest = await server.createUser();

    await server.signIn(guest, EMAIL);

    await guest.get('/me').expect(401);
  });

  it('keeps the account signed in on its other device', async () => {
    const firstDevice = await server.createAccount(EMAIL);

    const secondDevice = await server.createAccount(EMAIL);

    expect((await firstDevice.get('/me')).body.id).toBe(secondDevice.id);
  });

  it('gives one account to two guests who verify a new address at once', async () => {
    const guests = [await server.createUser(), await server.createUser()];
    const codes = [
      await server.requestCode(guests[0]!, EMAIL),
      await server.requestCode(guests[1]!, EMAIL),
    ];

    await Promise.all(
      guests.map((guest, index) =>
        guest.post('/auth/email/verify', { email: EMAIL, code: codes[index] }).expect(200),
      ),
    );

    expect(await server.query('select email from users')).toEqual([{ email: EMAIL }]);
  });

  it.each([
    ['an existing', 'bob@example.com'],
    ['a new', 'cy@example.com'],
  ])('switches a signed-in user to %s account without moving anything', async (_kind, email) => {
    await server.createAccount('bob@example.com');
    const ada = await server.createAccount(EMAIL);
    await createOpenRoom(server, ada);

    await server.signIn(ada, email);

    const creators = await server.query(
      'select email from users join rooms on creator_id = users.id',
    );
    expect(creators).toEqual([{ email: EMAIL }]);
  });

  it('refuses a banned account and keeps the guest', async () => {
    await banUser((await server.createAccount(EMAIL)).id);
    const guest = await server.createUser();
    const code = await server.requestCode(guest, EMAIL);

    const { body } = await guest.post('/auth/email/verify', { email: EMAIL, code });

    expect(body.code).toBe('BANNED');
    expect((await guest.get('/me')).body.isGuest).toBe(true);
  });

  it('refuses a banned guest who holds a valid code', async () => {
    await server.createAccount(EMAIL);
    const guest = await server.createUser();
    const code = await server.requestCode(guest, EMAIL);
    await banUser(guest.id);

    await guest.post('/auth/email/verify', { email: EMAIL, code }).expect(403);
  });

  it.each([
    ['free@balladry.test', { pro: false, credits: 25 }],
    ['pro@balladry.test', { pro: true, credits: 250 }],
  ])('reaches the dev login %s through the same flow', async (email, expected) => {
    await seedTestLogins(server.context);

    const account = await server.createAccount(email);

    expect((await account.get('/me')).body).toMatchObject(expected);
  });
});

describe('POST /auth/sign-out', () => {
  it("revokes this device's token only", async () => {
    const firstDevice = await server.createAccount(EMAIL);
    const secondDevice = await server.createAccount(EMAIL);

    await firstDevice.post('/auth/sign-out').expect(204);

    await firstDevice.get('/me').expect(401);
    await secondDevice.get('/me').expect(200);
  });

  it('closes the socket', async () => {
    const account = await server.createAccount(EMAIL);
    const closing = once((await openSocket(server, account)).socket, 'close');

    await account.post('/auth/sign-out');

    expect((await closing)[0]).toBe(1008);
  });
});
