import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createNewsFetcher } from '../../src/news/newsFetcher.js';

const ALLOWED_ADDRESS = '127.0.0.1';
const PAGE = '<title>Goat wins</title>';
// The timeout is long, so that a loaded machine cannot turn a success into `null`.
const fetcher = createNewsFetcher({ allowedAddresses: [ALLOWED_ADDRESS], timeoutMs: 60_000 });

async function startServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, ALLOWED_ADDRESS);
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return new URL(`http://${ALLOWED_ADDRESS}:${(server.address() as AddressInfo).port}/`);
}

function respondWith(body: string | Buffer, headers = {}, status = 200) {
  return vi.fn<RequestListener>((_request, response) => {
    response.writeHead(status, { 'Content-Type': 'text/html', ...headers }).end(body);
  });
}

function createEncodedPage(titleHex: string, head = '') {
  return Buffer.concat([
    Buffer.from(`${head}<title>`),
    Buffer.from(titleHex, 'hex'),
    Buffer.from('</title>'),
  ]);
}

describe('fetchHeadline', () => {
  it('follows a redirect to the page', async () => {
    const pageLink = await startServer(respondWith(PAGE));
    const link = await startServer(respondWith('', { Location: pageLink.href }, 302));

    expect(await fetcher.fetchHeadline(link)).toBe('Goat wins');
  });

  it('decodes Windows-1251 named in the header', async () => {
    const headers = { 'Content-Type': 'text/html; charset=windows-1251' };
    const link = await startServer(respondWith(createEncodedPage('caeee7e0'), headers));

    expect(await fetcher.fetchHeadline(link)).toBe('Коза');
  });

  it('decodes Shift_JIS named in the page', async () => {
    const link = await startServer(
      respondWith(createEncodedPage('8384834d', '<meta charset="Shift_JIS">')),
    );

    expect(await fetcher.fetchHeadline(link)).toBe('ヤギ');
  });

  it('decodes a page without a charset as UTF-8', async () => {
    const link = await startServer(respondWith('<title>Chèvre</title>'));

    expect(await fetcher.fetchHeadline(link)).toBe('Chèvre');
  });

  it.each([
    ['before', PAGE + ' '.repeat(3_000_000), 'Goat wins'],
    ['after', ' '.repeat(3_000_000) + PAGE, null],
  ])(
    'reads only 2 MB of a compressed page whose title is %s the limit',
    async (_position, html, expected) => {
      const link = await startServer(respondWith(gzipSync(html), { 'Content-Encoding': 'gzip' }));

      expect(await fetcher.fetchHeadline(link)).toBe(expected);
    },
  );

  it.each([
    ['an error status', respondWith(PAGE, {}, 404)],
    ['a type other than HTML', respondWith(PAGE, { 'Content-Type': 'application/pdf' })],
    ['a redirect loop', respondWith('', { Location: '/' }, 302)],
    ['corrupt compression', respondWith(PAGE, { 'Content-Encoding': 'gzip' })],
  ])('returns null for %s', async (_description, listener) => {
    expect(await fetcher.fetchHeadline(await startServer(listener))).toBeNull();
  });

  it.each<[string, RequestListener]>([
    ['headers', () => {}],
    ['body', (_request, response) => response.write('<title>')],
  ])('returns null at the timeout while waiting for the %s', async (_part, listener) => {
    const link = await startServer(listener);
    const shortTimeoutFetcher = createNewsFetcher({
      allowedAddresses: [ALLOWED_ADDRESS],
      timeoutMs: 200,
    });

    expect(await shortTimeoutFetcher.fetchHeadline(link)).toBeNull();
  });

  it('closes the connection of a response that it does not read', async () => {
    const onClose = vi.fn();
    const link = await startServer((_request, response) => {
      response.on('close', onClose).writeHead(500).write('unfinished');
    });

    await fetcher.fetchHeadline(link);

    await vi.waitFor(() => expect(onClose).toHaveBeenCalled(), { timeout: 10_000 });
  });

  it.each([ALLOWED_ADDRESS, 'localhost'])('sends no request to %s by default', async (hostname) => {
    const listener = respondWith(PAGE);
    const link = Object.assign(await startServer(listener), { hostname });

    expect(await createNewsFetcher().fetchHeadline(link)).toBeNull();
    expect(listener).not.toHaveBeenCalled();
  });

  it('checks the address again after a redirect', async () => {
    // Not every system has a second loopback address, so the first hop revokes the only one.
    const allowedAddresses = [ALLOWED_ADDRESS];
    const listener = respondWith(PAGE);
    const blockedLink = await startServer(listener);
    const link = await startServer((_request, response) => {
      allowedAddresses.pop();
      response.writeHead(302, { Location: blockedLink.href }).end();
    });

    expect(await createNewsFetcher({ allowedAddresses }).fetchHeadline(link)).toBeNull();
    expect(allowedAddresses).toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });
});
