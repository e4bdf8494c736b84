import type { Session } from '@/auth/session';
import type { NetworkService } from '@/services/network';

import { useConnectionStore } from './connectionStore';
import { ApiError } from './failure';

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

let responseCount = 0;

/** Whether a proxy answered for a server that is down. The server itself answers with JSON. */
function isGatewayFailure({ status, headers }: Response): boolean {
  return GATEWAY_STATUSES.includes(status) && !headers.get('Content-Type')?.includes('json');
}

/** `fetch` resolves with the headers, and the body can still stall or break off. */
async function fetchCompleteResponse(
  network: NetworkService,
  request: Request,
  signal: AbortSignal,
): Promise<Response> {
  const response = await network.fetch(request, signal);
  const body = await response.text();
  return new Response(body || null, { status: response.status, headers: response.headers });
}

/** Sends `request` with a timeout, and records whether the server was reachable. */
export async function sendRequest(network: NetworkService, request: Request): Promise<Response> {
  const initialResponseCount = responseCount;
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await new Promise<Response>((resolve, reject) => {
      // On Android, `text()` of expo/fetch never settles after an abort or a broken connection.
      controller.signal.addEventListener('abort', reject);
      fetchCompleteResponse(network, request, controller.signal).then(resolve, reject);
    });
    responseCount += 1;
    useConnectionStore.setState({ isServerUnreachable: isGatewayFailure(response) });
    return response;
  } catch {
    // A request sent during an outage can time out long after the server has answered others.
    const hasNewerResponse = responseCount > initialResponseCount;
    if (!hasNewerResponse) useConnectionStore.setState({ isServerUnreachable: true });
    throw new ApiError({ kind: 'network' });
  } finally {
    clearTimeout(timeout);
  }
}

/**
 * Calls `sendWithHeader` with the value of the Authorization header. A 401 discards the token.
 * The request is not repeated, since it would then act on a different account.
 */
export async function sendAuthorized(
  session: Session,
  sendWithHeader: (authorization: string) => Promise<Response>,
): Promise<Response> {
  const token = await session.getToken();
  const response = await sendWithHeader(`Bearer ${token}`);
  if (response.status === 401) session.rejectToken(token);
  return response;
}
