import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { TimedText } from '../../../src/generator/generator.js';

const ACOUSTIC_MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
const MAX_OUTPUT_BYTES = 64 * 2 ** 20;
const RECOGNIZER_FRAME_MS = 10;
const LINE_MARGIN_MS = 120;

const executeFile = promisify(execFile);

async function runInTemporaryDirectory<Result>(
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'balladry-songs-'));
  try {
    return await action(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Decodes `audio` and measures it with FFmpeg's EBU R 128 meter. */
export function measureDecodedAudio(audio: Uint8Array): Promise<{ lufs: number; peakDb: number }> {
  return runInTemporaryDirectory(async (cwd) => {
    await writeFile(join(cwd, 'song.m4a'), audio);
    const { stderr } = await executeFile(
      'ffmpeg',
      ['-i', 'song.m4a', '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'],
      { cwd },
    );
    return {
      lufs: Number(/I: +(\S+) LUFS/.exec(stderr)?.[1]),
      peakDb: Number(/Peak: +(\S+) dBFS/.exec(stderr)?.[1]),
    };
  });
}

/** Returns what pocketsphinx, with its general English model, hears in each of `lines`. */
export function transcribeLines(vocalStem: Uint8Array, lines: TimedText[]): Promise<string[]> {
  return runInTemporaryDirectory(async (cwd) => {
    await writeFile(join(cwd, 'stem.wav'), vocalStem);
    await executeFile('ffmpeg', ['-i', 'stem.wav', '-ar', '16000', '-f', 's16le', 'stem.raw'], {
      cwd,
    });
    const utterances = lines.map(({ startMs, endMs }, index) => {
      const startFrame = Math.round((startMs - LINE_MARGIN_MS) / RECOGNIZER_FRAME_MS);
      const endFrame = Math.round((endMs + LINE_MARGIN_MS) / RECOGNIZER_FRAME_MS);
      return `stem ${startFrame} ${endFrame} line${index}\n`;
    });
    await writeFile(join(cwd, 'lines.ctl'), utterances.join(''));
    await executeFile(
      'pocketsphinx_batch',
      [
        ...['-adcin', 'yes', '-cepdir', '.', '-cepext', '.raw', '-ctl', 'lines.ctl'],
        ...['-hmm', join(ACOUSTIC_MODEL_DIRECTORY, 'en-us')],
        ...['-lm', join(ACOUSTIC_MODEL_DIRECTORY, 'en-us.lm.bin')],
        ...['-dict', join(ACOUSTIC_MODEL_DIRECTORY, 'cmudict-en-us.dict')],
        ...['-hyp', 'lines.hyp'],
      ],
      { cwd, maxBuffer: MAX_OUTPUT_BYTES },
    );
    const hypotheses = await readFile(join(cwd, 'lines.hyp'), 'utf8');
    return hypotheses
      .trimEnd()
      .split('\n')
      .map((hypothesis) => hypothesis.replace(/\(line.*/, '').trim());
  });
}
