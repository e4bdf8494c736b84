import { gaxios, JWT } from 'google-auth-library';
import type { ServiceAccount } from './config.js';
import type { PushMessage, PushSender } from './pushMessage.js';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const REQUEST_TIMEOUT_MS = 10_000;
/** A malformed message has the status INVALID_ARGUMENT too, but no `errorCode` detail. */
const INVALID_TOKEN_ERROR_CODES = ['UNREGISTERED', 'INVALID_ARGUMENT'];

interface ErrorBody {
  error?: { details?: { errorCode?: string }[] };
}

function isInvalidTokenError(error: unknown): boolean {
  if (!(error instanceof gaxios.GaxiosError)) return false;
  const details = (error.response?.data as ErrorBody | undefined)?.error?.details ?? [];
  return details.some(({ errorCode = '' }) => INVALID_TOKEN_ERROR_CODES.includes(errorCode));
}

/** The app creates one Android notification channel per type, with the type as its id. */
function toFcmMessage(token: string, message: PushMessage): object {
  const { title, body, data, collapseId, timeToLiveSec } = message;
  return {
    token,
    notification: { title, body },
    data,
    android: {
      priority: 'HIGH',
      ttl: `${timeToLiveSec}s`,
      notification: { channel_id: data.type, tag: collapseId },
    },
  };
}

export function createFcmSender(
  account: ServiceAccount,
  fetchImplementation: typeof fetch = fetch,
): PushSender {
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: MESSAGING_SCOPE,
    transporterOptions: { fetchImplementation, timeout: REQUEST_TIMEOUT_MS },
  });
  return {
    async sendPush(token, message) {
      try {
        await client.request({
          method: 'POST',
          url: `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`,
          data: { message: toFcmMessage(token, message) },
        });
        return 'sent';
      } catch (error) {
        if (isInvalidTokenError(error)) return 'invalidToken';
        throw error;
      }
    },
  };
}
