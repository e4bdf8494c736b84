import type { Config } from '../config.js';
import { createDirectoryStorage } from './directoryStorage.js';
import type { MediaStorage } from './mediaStorage.js';

export function createMediaStorage(config: Config): MediaStorage {
  return createDirectoryStorage(config.MEDIA_DIRECTORY);
}
