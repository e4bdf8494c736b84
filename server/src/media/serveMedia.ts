import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import { ApiError } from '../http/problem.js';
import { DAY_SEC } from '../http/rateLimiter.js';
import type { ByteRange, MediaStorage } from './mediaStorage.js';

const UNSATISFIABLE_RANGE = -1;
/** Express calls a suffix longer than the object unsatisfiable, but RFC 9110 selects all of it. */
const SUFFIX_RANGE = /^bytes=-[1-9]\d*$/;

/** RFC 9110 lets a server ignore a malformed or multiple range and send the whole object. */
function parseRange(request: Request, size: number): ByteRange | undefined {
  const ranges = request.range(size, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE && !SUFFIX_RANGE.test(request.get('Range') ?? '')) {
    throw new ApiError('RANGE_NOT_SATISFIABLE', `The object has ${size} bytes`, {
      'Content-Range': `bytes */${size}`,
    });
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

export async function serveMedia(
  storage: MediaStorage,
  mediaId: string,
  request: Request,
  response: Response,
): Promise<void> {
  const size = await storage.getObjectSize(mediaId);
  if (size === null) throw new ApiError('NOT_FOUND', 'No media has this id');
  const range = parseRange(request, size);
  const content = await storage.openObject(mediaId, range);

  response.type(path.extname(mediaId)).set({
    'Accept-Ranges': 'bytes',
    // A day, so that a removal takes effect.
    'Cache-Control': `public, max-age=${DAY_SEC}`,
    'Content-Length': range ? range.end - range.start + 1 : size,
  });
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
  await pipeline(content, response);
}
