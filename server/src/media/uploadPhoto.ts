import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { AppContext } from '../context.js';
import type { PhotoRejectionReason } from '../generator/generator.js';
import { ApiError, type ErrorCode } from '../http/problem.js';
import { MAX_PHOTO_BYTES } from '../text/limits.js';
import { getMediaUrl, saveMedia } from './mediaStorage.js';
import { uploads } from './tables.js';

const ERROR_CODE_BY_REJECTION: Record<PhotoRejectionReason, ErrorCode> = {
  unsupportedFormat: 'PHOTO_UNSUPPORTED_FORMAT',
  corrupt: 'PHOTO_CORRUPT',
  tooManyPixels: 'PHOTO_TOO_MANY_PIXELS',
  explicit: 'PHOTO_EXPLICIT',
};

export const PHOTO_ERROR_CODES: ErrorCode[] = [
  'PHOTO_TOO_LARGE',
  ...Object.values(ERROR_CODE_BY_REJECTION),
];

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } }).single('file'),
);

export async function readUploadedFile(request: Request, response: Response): Promise<Uint8Array> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('PHOTO_TOO_LARGE', `file exceeds ${MAX_PHOTO_BYTES} bytes`);
    }
    throw new ApiError('REQUEST_INVALID', 'Expected a multipart body with one part, named file');
  }
  if (!request.file) throw new ApiError('REQUEST_INVALID', 'file: required');
  return request.file.buffer;
}

export async function uploadPhoto(
  { generator, mediaStorage, database }: AppContext,
  userId: string,
  image: Uint8Array,
): Promise<{ id: string; url: string }> {
  const photo = await generator.preparePhoto({ image });
  if (!photo.isAccepted) {
    throw new ApiError(ERROR_CODE_BY_REJECTION[photo.reason], `file was rejected: ${photo.reason}`);
  }
  const mediaId = await saveMedia(mediaStorage, photo.image, 'jpg');
  await database.insert(uploads).values({ mediaId, ownerId: userId });
  return { id: mediaId, url: getMediaUrl(mediaId) };
}
