import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** Call it at the top level of a test file. The directory is deleted after the file's tests. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'balladry-test-'));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
