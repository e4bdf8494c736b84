import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { AwsClient } from 'aws4fetch';
import type { MediaStorage } from './mediaStorage.js';

const REQUEST_TIMEOUT_MS = 60_000;

export interface S3Settings {
  /** The bucket's address, in path or virtual-host style. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Storage({ bucketUrl, ...credentials }: S3Settings): MediaStorage {
  // Jobs and clients retry, and aws4fetch's own backoff would hold a request for a minute.
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
  const baseUrl = bucketUrl.replace(/\/+$/, '');

  async function sendRequest(
    mediaId: string,
    init: RequestInit & { method: string },
    toleratedStatus?: number,
  ): Promise<Response> {
    const response = await client.fetch(`${baseUrl}/${mediaId}`, init);
    if (response.ok || response.status === toleratedStatus) return response;
    await response.body?.cancel();
    throw new Error(`S3 ${init.method} failed with status ${response.status}`);
  }

  const createTimeout = (): AbortSignal => AbortSignal.timeout(REQUEST_TIMEOUT_MS);

  return {
    async putObject(mediaId, content) {
      const body = new Uint8Array(content);
      await sendRequest(mediaId, { method: 'PUT', body, signal: createTimeout() });
    },
    async getObjectSize(mediaId) {
      const response = await sendRequest(mediaId, { method: 'HEAD', signal: createTimeout() }, 404);
      return response.ok ? Number(response.headers.get('Content-Length')) : null;
    },
    // No timeout: a slow listener may read the body for as long as the song lasts.
    async openObject(mediaId, range) {
      const headers = range && { Range: `bytes=${range.start}-${range.end}` };
      const { body } = await sendRequest(mediaId, { method: 'GET', headers });
      return body ? Readable.fromWeb(body as ReadableStream) : Readable.from([]);
    },
    async deleteObject(mediaId) {
      await sendRequest(mediaId, { method: 'DELETE', signal: createTimeout() }, 404);
    },
  };
}
