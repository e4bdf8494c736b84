import { ConfigError, type Config } from '../config.js';
import { ApiError } from '../http/problem.js';
import type { StoreClient } from './storeClient.js';
import type { Store } from './tables.js';

export type ReceiptVerifier = Record<Store, StoreClient>;

/** Imports the store's library and creates its client. */
type ClientLoader = () => Promise<StoreClient>;

function createAppStoreLoader(config: Config): ClientLoader | undefined {
  const {
    APP_STORE_PRIVATE_KEY: privateKey,
    APP_STORE_KEY_ID: keyId,
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_APPLE_ID: appleId,
    APP_STORE_ROOT_CERTIFICATE: rootCertificate,
    APP_STORE_BUNDLE_ID: bundleId,
  } = config;
  if (!privateKey && !keyId && !issuerId && !appleId && !rootCertificate) return undefined;
  if (!privateKey || !keyId || !issuerId || !appleId || !rootCertificate) {
    throw new ConfigError(
      'APP_STORE_PRIVATE_KEY, APP_STORE_KEY_ID, APP_STORE_ISSUER_ID, APP_STORE_APPLE_ID and ' +
        'APP_STORE_ROOT_CERTIFICATE must be set together.',
    );
  }
  const credentials = { privateKey, keyId, issuerId, appleId, rootCertificate, bundleId };
  return async () => (await import('./appStoreClient.js')).createAppStoreClient(credentials);
}

function createPlayStoreLoader(config: Config): ClientLoader | undefined {
  const { PLAY_SERVICE_ACCOUNT: account, PLAY_PACKAGE_NAME: packageName } = config;
  if (!account) return undefined;
  return async () =>
    (await import('./playStoreClient.js')).createPlayStoreClient(account, packageName);
}

function createLazyClient(store: Store, loadClient: ClientLoader | undefined): StoreClient {
  let client: Promise<StoreClient> | undefined;
  async function getClient(): Promise<StoreClient> {
    if (!loadClient) {
      throw new ApiError('BILLING_UNAVAILABLE', `The server has no credentials for store ${store}`);
    }
    return (client ??= loadClient());
  }
  return {
    verifyReceipt: async (receipt) => (await getClient()).verifyReceipt(receipt),
    fetchReport: async (storeId) => (await getClient()).fetchReport(storeId),
  };
}

/** A store without credentials is never contacted, and its library is never loaded. */
export function createReceiptVerifier(config: Config): ReceiptVerifier {
  return {
    appStore: createLazyClient('appStore', createAppStoreLoader(config)),
    playStore: createLazyClient('playStore', createPlayStoreLoader(config)),
  };
}
