import { createSession } from './session';

function createFixture(storedToken: string | null) {
  const storage = {
    readToken: jest.fn(async () => storedToken),
    writeToken: jest.fn(async () => {}),
    deleteToken: jest.fn(async () => {}),
  };
  const requestGuestToken = jest.fn(async () => 'guest-token');
  return { storage, requestGuestToken, session: createSession(storage, requestGuestToken) };
}

it('creates one guest for concurrent callers', async () => {
  const { session, requestGuestToken } = createFixture(null);

  await Promise.all([session.getToken(), session.getToken(), session.getToken()]);

  expect(requestGuestToken).toHaveBeenCalledTimes(1);
});

it('creates no guest when the storage cannot be read, and reads again later', async () => {
  const { session, storage, requestGuestToken } = createFixture('stored-token');
  storage.readToken.mockRejectedValueOnce(new Error('Keychain is locked.'));

  await expect(session.getToken()).rejects.toThrow('Keychain is locked.');

  expect(await session.getToken()).toBe('stored-token');
  expect(requestGuestToken).not.toHaveBeenCalled();
});

it('ignores a late 401 for a token that was already replaced', async () => {
  const { session } = createFixture('old-token');
  await session.getToken();
  await session.signIn('new-token');

  session.rejectToken('old-token');

  expect(await session.getToken()).toBe('new-token');
});

it('keeps a sign-in that finishes while a guest is being created', async () => {
  const { session, storage, requestGuestToken } = createFixture(null);
  requestGuestToken.mockImplementation(async () => {
    await session.signIn('account-token');
    return 'guest-token';
  });

  expect(await session.getToken()).toBe('account-token');
  expect(storage.writeToken).toHaveBeenLastCalledWith('account-token');
});

it('continues as a new guest after sign-out', async () => {
  const { session } = createFixture('stored-token');

  await session.signOut();

  expect(await session.getToken()).toBe('guest-token');
});
