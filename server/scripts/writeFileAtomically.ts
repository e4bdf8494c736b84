import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Creates the directory of `url` if it is missing. A concurrent reader never sees a partial file. */
export function writeFileAtomically(url: URL, content: string | Int8Array): void {
  const temporaryPath = `${fileURLToPath(url)}.${process.pid}.tmp`;
  mkdirSync(new URL('.', url), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, url);
}
