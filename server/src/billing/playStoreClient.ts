import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';
import type { ServiceAccount } from '../notifications/config.js';
import {
  getAccessEndTime,
  STORE_TIMEOUT_MS,
  type StoreClient,
  type StoreReport,
} from './storeClient.js';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** A token is one path segment, and never `.` or `..`. */
const PURCHASE_TOKEN = /^[\w-][\w.-]*$/;
/** A malformed token or another app's, an unknown one, and one that expired over 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];
/** A cancelled subscription has access until it expires. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

function toStoreReport(token: string, body: unknown): StoreReport | null {
  const { subscriptionState, linkedPurchaseToken, lineItems } = purchaseSchema.parse(body);
  const item = lineItems.find(({ expiryTime }) => expiryTime);
  // A purchase whose first payment is pending has no expiry time.
  if (!item?.expiryTime) return null;
  const hasAccess = STATES_WITH_ACCESS.includes(subscriptionState);
  return {
    storeId: token,
    replacedStoreId: linkedPurchaseToken,
    planId: item.productId,
    expiresAt: getAccessEndTime(hasAccess, item.expiryTime.getTime()),
    willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
  };
}

/** A receipt is the purchase token, which also identifies the subscription. */
export function createPlayStoreClient(
  account: ServiceAccount,
  packageName: string,
  fetchImplementation: typeof fetch = fetch,
): StoreClient {
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: PUBLISHER_SCOPE,
    transporterOptions: { fetchImplementation, timeout: STORE_TIMEOUT_MS },
  });

  async function fetchReport(token: string): Promise<StoreReport | null> {
    if (!PURCHASE_TOKEN.test(token)) return null;
    // Refused credentials also answer 400, which must not be read as an invalid token.
    await client.getAccessToken();
    try {
      const url = `${API_URL}/applications/${packageName}/purchases/subscriptionsv2/tokens/${token}`;
      return toStoreReport(token, (await client.request({ url })).data);
    } catch (error) {
      const status = error instanceof gaxios.GaxiosError ? error.status : undefined;
      if (status && INVALID_TOKEN_STATUSES.includes(status)) return null;
      throw error;
    }
  }

  return { verifyReceipt: fetchReport, fetchReport };
}
