import { beforeEach, describe, expect, it } from 'vitest';
import { banUser, unbanUser } from '../../src/operator/userActions.js';
import { redeemReceipt, setUpBillingServer } from '../billing/support/fakeStore.js';
import type { TestUser } from '../support/apiClient.js';
import { createOpenRoom } from '../support/game.js';

const EMAIL = 'ada@example.com';

const server = await setUpBillingServer();
let bannedUser: TestUser;
let guest: TestUser;
let receipt: string;

const createRequest = ({ id }: TestUser) => ({ targetId: id, operator: 'on-call', note: 'Spam' });

async function attemptSignIn() {
  const code = await server.requestCode(guest, EMAIL);
  return guest.post('/auth/email/verify', { email: EMAIL, code });
}

// The banned user has an address, a subscription and an open room.
beforeEach(async () => {
  await server.query('delete from retained_bans');
  bannedUser = await server.createAccount(EMAIL);
  receipt = server.store.sellSubscription();
  await redeemReceipt(bannedUser, receipt).expect(200);
  await createOpenRoom(server, bannedUser);
  await banUser(server.context, createRequest(bannedUser));
  guest = await server.createUser();
});

describe('a banned user', () => {
  it('can delete their data', async () => {
    await bannedUser.delete('/me').expect(204);

    expect(await server.query('select id from users')).toEqual([{ id: guest.id }]);
  });

  it('cannot restore the subscription on another account', async () => {
    expect((await redeemReceipt(guest, receipt)).body.code).toBe('BANNED');
  });
});

describe('after a banned user deletes their data', () => {
  beforeEach(async () => {
    await bannedUser.delete('/me').expect(204);
  });

  it('the address is stored as a hash only', async () => {
    const [ban] = await server.query('select * from retained_bans');

    expect(JSON.stringify(ban)).not.toContain(EMAIL);
  });

  it('the address cannot sign in', async () => {
    expect((await attemptSignIn()).body.code).toBe('BANNED');
  });

  it('the subscription cannot be restored', async () => {
    expect((await redeemReceipt(guest, receipt)).body.code).toBe('BANNED');
  });

  it('a payment for a later period is honoured', async () => {
    await server.advanceDays(40);
    server.store.setExpiry(receipt, 30);

    expect((await redeemReceipt(guest, receipt)).body.pro).toBe(true);
  });

  it('their open room is still not offered', async () => {
    expect((await guest.get('/rooms')).body.items).toEqual([]);
  });

  it('an operator can lift the ban', async () => {
    await unbanUser(server.context, createRequest(bannedUser));

    expect((await attemptSignIn()).status).toBe(200);
  });
});

describe('a banned guest who deletes their data', () => {
  it('leaves no record', async () => {
    await banUser(server.context, createRequest(guest));

    await guest.delete('/me').expect(204);

    expect(await server.query('select from retained_bans')).toEqual([]);
  });
});
