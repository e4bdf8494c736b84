import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { readMedia, saveMedia, type MediaStorage } from '../../src/media/mediaStorage.js';

const CONTENT = randomBytes(300_000);
const MISSING_ID = `${'0'.repeat(32)}.jpg`;

/** The behaviour that every `MediaStorage` must have. */
export function defineStorageContractTests(storage: MediaStorage) {
  const saveContent = () => saveMedia(storage, CONTENT, 'm4a');

  it('returns the stored bytes', async () => {
    expect(CONTENT.equals(await readMedia(storage, await saveContent()))).toBe(true);
  });

  it('returns the size', async () => {
    expect(await storage.getObjectSize(await saveContent())).toBe(CONTENT.length);
  });

  it('returns an inclusive byte range', async () => {
    const stream = await storage.openObject(await saveContent(), { start: 10, end: 19 });

    expect(await buffer(stream)).toEqual(CONTENT.subarray(10, 20));
  });

  it('has no size for a deleted object', async () => {
    const mediaId = await saveContent();

    await storage.deleteObject(mediaId);

    expect(await storage.getObjectSize(mediaId)).toBeNull();
  });

  it('deletes a missing object without an error', async () => {
    await expect(storage.deleteObject(MISSING_ID)).resolves.toBeUndefined();
  });

  it('fails to open a missing object', async () => {
    await expect(storage.openObject(MISSING_ID)).rejects.toThrow();
  });
}
