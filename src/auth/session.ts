import { createEmitter } from '@/lib/createEmitter';
import type { TokenStorage } from '@/services/tokenStorage';

/** `tokenMissing` is a launch without a stored token, and `tokenRejected` is a 401. */
export type AccountChange = 'tokenMissing' | 'tokenRejected' | 'signedIn' | 'signedOut';

export interface Session {
  /** Returns the bearer token. Creates a guest if none is stored, once for concurrent callers. */
  getToken(): Promise<string>;
  /** Discards `token` after a 401, unless it has already been replaced. */
  rejectToken(token: string): void;
  /** Replaces the token with that of another account. */
  signIn(token: string): Promise<void>;
  /** Discards the token. The next request creates a guest. */
  signOut(): Promise<void>;
  /** Returns a function that unsubscribes. */
  onAccountChange(listener: (change: AccountChange) => void): () => void;
}

export function createSession(
  tokenStorage: TokenStorage,
  requestGuestToken: () => Promise<string>,
): Session {
  const accountChanges = createEmitter<AccountChange>();
  /** `undefined` until the storage has been read, and `null` while there is no account. */
  let currentToken: string | null | undefined;
  let pendingToken: Promise<string> | null = null;

  async function loadToken(): Promise<string> {
    if (currentToken === undefined) {
      currentToken = await tokenStorage.readToken();
      if (currentToken === null) accountChanges.emit('tokenMissing');
    }
    if (currentToken) return currentToken;

    const guestToken = await requestGuestToken();
    // A sign-in that finished during the request takes precedence.
    if (currentToken) return currentToken;
    await tokenStorage.writeToken(guestToken);
    currentToken = guestToken;
    return guestToken;
  }

  async function getToken(): Promise<string> {
    if (currentToken) return currentToken;
    pendingToken ??= loadToken().finally(() => {
      pendingToken = null;
    });
    return pendingToken;
  }

  return {
    getToken,

    rejectToken(token) {
      if (token !== currentToken) return;
      currentToken = null;
      // The new guest's token overwrites the stored one. Deleting it here would race with that write.
      accountChanges.emit('tokenRejected');
    },

    async signIn(token) {
      await tokenStorage.writeToken(token);
      currentToken = token;
      accountChanges.emit('signedIn');
    },

    async signOut() {
      await tokenStorage.deleteToken();
      currentToken = null;
      accountChanges.emit('signedOut');
    },

    onAccountChange: accountChanges.subscribe,
  };
}
