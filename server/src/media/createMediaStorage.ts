import { ConfigError, type Config } from '../config.js';
import { ApiError } from '../http/problem.js';
import { createDirectoryStorage } from './directoryStorage.js';
import type { MediaStorage } from './mediaStorage.js';
import { createS3Storage } from './s3Storage.js';

function createConfiguredStorage(config: Config): MediaStorage {
  const { MEDIA_DIRECTORY, S3_BUCKET_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = config;
  if (MEDIA_DIRECTORY && !S3_BUCKET_URL) return createDirectoryStorage(MEDIA_DIRECTORY);
  if (MEDIA_DIRECTORY || !S3_BUCKET_URL) {
    throw new ConfigError('Set exactly one of MEDIA_DIRECTORY and S3_BUCKET_URL.');
  }
  if (!S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY) {
    throw new ConfigError('S3_BUCKET_URL requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }
  return createS3Storage({
    bucketUrl: S3_BUCKET_URL,
    region: config.S3_REGION,
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
  });
}

function throwMediaUnavailable(cause: unknown): never {
  throw Object.assign(new ApiError('MEDIA_UNAVAILABLE', 'Media storage is unavailable'), { cause });
}

/** Every failure of the result is `MEDIA_UNAVAILABLE`. */
export function createMediaStorage(config: Config): MediaStorage {
  const storage = createConfiguredStorage(config);
  return {
    putObject: (mediaId, content) =>
      storage.putObject(mediaId, content).catch(throwMediaUnavailable),
    getObjectSize: (mediaId) => storage.getObjectSize(mediaId).catch(throwMediaUnavailable),
    openObject: (mediaId, range) => storage.openObject(mediaId, range).catch(throwMediaUnavailable),
    deleteObject: (mediaId) => storage.deleteObject(mediaId).catch(throwMediaUnavailable),
  };
}
