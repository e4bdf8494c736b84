import { z } from 'zod';
import { HOUR_SEC } from '../http/rateLimiter.js';
import { definePublicRoute, defineRoute, type Route } from '../http/route.js';
import { MEDIA_ID_PATTERN } from './mediaStorage.js';
import { serveMedia } from './serveMedia.js';
import { PHOTO_ERROR_CODES, readUploadedFile, uploadPhoto } from './uploadPhoto.js';

export const mediaRoutes: Route[] = [
  defineRoute({
    operationId: 'uploadPhoto',
    summary: 'Upload a seed photo: JPEG, PNG, WebP or HEIC, up to 15 MB and 50 megapixels',
    method: 'post',
    path: '/media',
    multipartBody: z.object({ file: z.string().meta({ format: 'binary' }) }),
    rateLimits: [
      { name: 'upload', scope: 'user', maxCount: 20, durationSec: HOUR_SEC },
      { name: 'uploadByAddress', scope: 'address', maxCount: 200, durationSec: HOUR_SEC },
    ],
    response: { status: 201, schema: z.object({ id: z.string(), url: z.string() }) },
    errors: PHOTO_ERROR_CODES,
    handle: async ({ context, user, request, response }) =>
      uploadPhoto(context, user.id, await readUploadedFile(request, response)),
  }),
  definePublicRoute({
    operationId: 'getMedia',
    summary: 'Download a media object, or one byte range of it (206)',
    method: 'get',
    path: '/media/:id',
    params: z.object({ id: z.string().regex(MEDIA_ID_PATTERN) }),
    response: { status: 200, contentType: '*/*' },
    errors: ['RANGE_NOT_SATISFIABLE'],
    handle: ({ context, params, request, response }) =>
      serveMedia(context.mediaStorage, params.id, request, response),
  }),
];
