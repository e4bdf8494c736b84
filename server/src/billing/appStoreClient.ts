import { setTimeout } from 'node:timers/promises';
import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { getAccessEndTime, STORE_TIMEOUT_MS, type StoreClient } from './storeClient.js';

/** App Review and TestFlight buy in the sandbox, with the production build and server. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

export interface AppStoreCredentials {
  privateKey: string;
  keyId: string;
  issuerId: string;
  appleId: number;
  rootCertificate: string;
  bundleId: string;
}

/** Apple's client has no timeout option. */
async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(STORE_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`The App Store request exceeded ${STORE_TIMEOUT_MS} ms`);
}

function createEnvironmentClient(
  { privateKey, keyId, issuerId, appleId, rootCertificate, bundleId }: AppStoreCredentials,
  environment: Environment,
  ApiClient: typeof AppStoreServerAPIClient,
): StoreClient {
  const api = new ApiClient(privateKey, keyId, issuerId, bundleId, environment);
  // Revocation checks are off: the status comes from Apple over TLS, never from the receipt.
  const rootCertificates = [Buffer.from(rootCertificate)];
  const verifier = new SignedDataVerifier(rootCertificates, false, environment, bundleId, appleId);
  const storeIdPrefix = `${environment}:`;

  async function fetchLastTransaction(id: string): Promise<LastTransactionsItem | undefined> {
    try {
      const { data: groups = [] } = await Promise.race([
        api.getAllSubscriptionStatuses(id),
        rejectAfterTimeout(),
      ]);
      return groups
        .flatMap(({ lastTransactions = [] }) => lastTransactions)
        .find(({ originalTransactionId }) => originalTransactionId === id);
    } catch (error) {
      if (error instanceof APIException && error.httpStatusCode === 404) return undefined;
      throw error;
    }
  }

  const fetchReport: StoreClient['fetchReport'] = async (storeId) => {
    if (!storeId.startsWith(storeIdPrefix)) return null;
    const item = await fetchLastTransaction(storeId.slice(storeIdPrefix.length));
    if (!item?.signedTransactionInfo || !item.signedRenewalInfo) return null;

    const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
    const isInGracePeriod = item.status === Status.BILLING_GRACE_PERIOD;
    const expiryTimeMs = isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
    if (!transaction.productId || expiryTimeMs === undefined) return null;
    return {
      storeId,
      planId: transaction.productId,
      expiresAt: getAccessEndTime(isInGracePeriod || item.status === Status.ACTIVE, expiryTimeMs),
      willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    };
  };

  return {
    fetchReport,
    async verifyReceipt(receipt) {
      const transaction = await verifier.verifyAndDecodeTransaction(receipt).catch((error) => {
        if (error instanceof VerificationException) return null;
        throw error;
      });
      return transaction && fetchReport(storeIdPrefix + transaction.originalTransactionId);
    },
  };
}

/** A receipt is StoreKit's signed transaction, because a bare transaction id can be guessed. */
export function createAppStoreClient(
  credentials: AppStoreCredentials,
  ApiClient = AppStoreServerAPIClient,
): StoreClient {
  const clients = ENVIRONMENTS.map((environment) =>
    createEnvironmentClient(credentials, environment, ApiClient),
  );
  // A receipt or an id names its environment, so at most one client sends a request.
  const queryClients = (method: keyof StoreClient) => async (input: string) => {
    const reports = await Promise.all(clients.map((client) => client[method](input)));
    return reports.find((report) => report !== null) ?? null;
  };
  return { verifyReceipt: queryClients('verifyReceipt'), fetchReport: queryClients('fetchReport') };
}
