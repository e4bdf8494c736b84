import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

it('prints only a JSON line for a corrupt HEIC', () => {
  const directory = mkdtempSync(join(tmpdir(), 'balladry-photo-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const photoPath = join(directory, 'truncated.heic');
  const image = readFileSync(new URL('fixtures/red.heic', import.meta.url));
  writeFileSync(photoPath, image.subarray(0, image.length / 2));

  const { stdout } = spawnSync(
    process.execPath,
    ['--import', './register-tsx.js', 'scripts/generate.ts', 'generate-opener'],
    { input: JSON.stringify({ seedType: 'photo', photoPath }), encoding: 'utf8' },
  );

  expect(JSON.parse(stdout)).toEqual({ error: 'Line 1: photoPath was rejected: corrupt' });
});
