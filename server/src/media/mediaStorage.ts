import { randomBytes } from 'node:crypto';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

const MEDIA_ID_BYTE_COUNT = 16;

export const MEDIA_ID_PATTERN = /^[0-9a-f]{32}\.(jpg|m4a|mp4)$/;

/** Both offsets are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStorage {
  putObject(mediaId: string, content: Uint8Array): Promise<void>;
  /** Returns `null` if the object does not exist. */
  getObjectSize(mediaId: string): Promise<number | null>;
  openObject(mediaId: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds if the object does not exist. */
  deleteObject(mediaId: string): Promise<void>;
}

/** Returns the new media id. It is unguessable, because knowing it grants access. */
export async function saveMedia(
  storage: MediaStorage,
  content: Uint8Array,
  extension: 'jpg' | 'm4a' | 'mp4',
): Promise<string> {
  const mediaId = `${randomBytes(MEDIA_ID_BYTE_COUNT).toString('hex')}.${extension}`;
  await storage.putObject(mediaId, content);
  return mediaId;
}

export async function readMedia(storage: MediaStorage, mediaId: string): Promise<Uint8Array> {
  return buffer(await storage.openObject(mediaId));
}

export function getMediaUrl(mediaId: string): string {
  return `/media/${mediaId}`;
}

export function getOptionalMediaUrl(mediaId: string | null | undefined): string | null {
  return mediaId ? getMediaUrl(mediaId) : null;
}
