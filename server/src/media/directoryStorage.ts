import { mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStorage } from './mediaStorage.js';

const SHARD_PREFIX_LENGTH = 2;

export function createDirectoryStorage(mediaDirectory: string): MediaStorage {
  const getFilePath = (mediaId: string): string =>
    path.join(mediaDirectory, mediaId.slice(0, SHARD_PREFIX_LENGTH), mediaId);

  return {
    async putObject(mediaId, content) {
      const filePath = getFilePath(mediaId);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content, { flush: true });
    },
    async getObjectSize(mediaId) {
      try {
        return (await stat(getFilePath(mediaId))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    openObject: async (mediaId, range) =>
      (await open(getFilePath(mediaId))).createReadStream(range),
    deleteObject: (mediaId) => rm(getFilePath(mediaId), { force: true }),
  };
}
