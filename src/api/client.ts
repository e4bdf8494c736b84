import createClient, { type Client } from 'openapi-fetch';

import type { Session } from '@/auth/session';
import type { Services } from '@/services/services';

import { createResponseError } from './failure';
import type { paths } from './schema';
import { sendAuthorized, sendRequest } from './transport';

export type ApiClient = Client<paths>;

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Without `session`, the client sends no token. */
export function createApiClient({ apiUrl, network }: Services, session?: Session): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    fetch(request) {
      if (!session) return sendRequest(network, request);
      return sendAuthorized(session, (authorization) => {
        request.headers.set('Authorization', authorization);
        return sendRequest(network, request);
      });
    },
  });
}

/** Resolves to the body of a successful response, and otherwise rejects with an `ApiError`. */
export async function unwrapResponse<Data>(pending: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await pending;
  if (!response.ok) throw createResponseError(response.status, error);
  return data as Data;
}
