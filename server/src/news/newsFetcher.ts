import type { Readable } from 'node:stream';
import { MIMEType } from 'node:util';
import type { AxiosResponse } from 'axios';
import { decodeBuffer } from 'encoding-sniffer';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';
import { extractHeadline } from './pageHeadline.js';
import { isPublicAddress } from './publicAddress.js';

const DEFAULT_TIMEOUT_MS = 5000;
/** Counted after decompression. The rest of a longer page is never read. */
const MAX_PAGE_BYTES = 2 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;
/** Real pages declare their charset later than the standard's first 1,024 bytes. */
const CHARSET_SCAN_BYTES = 16 * 1024;
const HTML_TYPES = ['text/html', 'application/xhtml+xml'];

export interface NewsFetcher {
  /** Resolves to `null` on any failure. */
  fetchHeadline(link: URL): Promise<string | null>;
}

interface NewsFetcherOptions {
  /** IP addresses that may be reached although they are not public. */
  allowedAddresses?: readonly string[];
  /** Covers the whole request: DNS, redirects and body. */
  timeoutMs?: number;
}

async function readPageStart(body: Readable): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= MAX_PAGE_BYTES) break;
  }
  return Buffer.concat(chunks, Math.min(byteCount, MAX_PAGE_BYTES));
}

async function readHeadline({
  status,
  headers,
  data,
}: AxiosResponse<Readable>): Promise<string | null> {
  const type = new MIMEType(String(headers['content-type'] ?? 'text/html'));
  if (status !== 200 || !HTML_TYPES.includes(type.essence)) return null;
  const html = decodeBuffer(await readPageStart(data), {
    transportLayerEncodingLabel: type.params.get('charset') ?? undefined,
    defaultEncoding: 'utf-8',
    maxBytes: CHARSET_SCAN_BYTES,
  });
  return extractHeadline(html);
}

export function createNewsFetcher({
  allowedAddresses = [],
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: NewsFetcherOptions = {}): NewsFetcher {
  // The agents check the resolved address of every connection, so redirects are checked too.
  const agentOptions: RequestFilteringAgentOptions = {
    allowPrivateIPAddress: true,
    filter: (address) => isPublicAddress(address) || allowedAddresses.includes(address),
  };
  const httpAgent = new RequestFilteringHttpAgent(agentOptions);
  const httpsAgent = new RequestFilteringHttpsAgent(agentOptions);

  async function requestPage(link: URL): Promise<AxiosResponse<Readable>> {
    const { default: axios } = await import('axios');
    return axios.get(link.href, {
      httpAgent,
      httpsAgent,
      // Through a proxy, the agents would check the proxy's address instead of the page's.
      proxy: false,
      maxRedirects: MAX_REDIRECT_COUNT,
      responseType: 'stream',
      validateStatus: null,
      headers: {
        Accept: HTML_TYPES.join(', '),
        'User-Agent': 'Mozilla/5.0 (compatible; Balladry)',
      },
      signal: AbortSignal.timeout(timeoutMs),
    });
  }

  return {
    async fetchHeadline(link) {
      if (!['http:', 'https:'].includes(link.protocol)) return null;
      try {
        const response = await requestPage(link);
        return await readHeadline(response).finally(() => response.request.destroy());
      } catch {
        return null;
      }
    },
  };
}
