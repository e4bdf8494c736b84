import { MOODS, ORIGINAL_STYLE, type SongInput } from '../../src/generator/generator.js';
import { createNarrator } from '../../src/generator/narrator/narrator.js';
import { createRandomSource, shuffleItems } from '../../src/generator/random.js';
import { createSongGenerator } from '../../src/generator/song/songGenerator.js';
import { planSong, type SongPlan } from '../../src/generator/song/songPlan.js';
import { createWorkerPool } from '../../src/generator/workerPool.js';
import { formatShare, readStories } from './dataSets.js';
import { measureDecodedAudio, transcribeLines } from './song/externalTools.js';
import {
  checkStrongBeatNotes,
  countWordErrors,
  getChorusSignature,
  measurePitchErrors,
} from './song/measurements.js';

/** The song engine is tuned on the stories before this index, and measured on the rest. */
const FIRST_HELD_OUT_INDEX = 24;
const CAPS = [5, 20, 50];
const SCORE_COUNT = 100;
/** Rendered in the original style, besides one remix in each style. */
const ORIGINAL_COUNT = 12;
const THREAD_COUNT = 2;

/** Titles come from the narrator, moods take turns, and three random sentences are awarded. */
async function createInputs(stories: string[][]): Promise<SongInput[]> {
  const narrator = createNarrator();
  const inputs: SongInput[] = [];
  for (let index = 0; index < SCORE_COUNT; index++) {
    const cap = CAPS[(index + Math.floor(index / MOODS.length)) % CAPS.length];
    const sentences = stories[index % stories.length]!.slice(0, cap);
    const { title } = await narrator.generateSummary({ sentences, randomSeed: index });
    inputs.push({
      sentences,
      title,
      mood: MOODS[index % MOODS.length]!,
      style: ORIGINAL_STYLE,
      randomSeed: index,
      arrangementSeed: 0,
      awardedIndexes: shuffleItems(createRandomSource(index), [...sentences.keys()]).slice(0, 3),
      twistIndexes: [],
      includeVocalStem: true,
    });
  }
  return inputs;
}

function printScoreFigures(plans: SongPlan[]): void {
  const checks = plans.flatMap(({ score }) => checkStrongBeatNotes(score));
  const chordToneShare = formatShare(checks.filter(Boolean).length, checks.length);
  console.log(`Strong-beat notes that are chord tones: ${chordToneShare}`);
  const signatures = plans.map(({ score }) => getChorusSignature(score));
  const equalPairs = signatures.flatMap((signature, index) =>
    signatures.slice(0, index).filter((other) => other === signature),
  );
  console.log(`Pairs among ${plans.length} songs with the same chorus: ${equalPairs.length}`);
  console.log(`Duration: ${formatRange(plans.map(({ timeline }) => timeline.durationSec))} s`);
}

function formatRange(values: number[]): string {
  return `${Math.min(...values).toFixed(1)} to ${Math.max(...values).toFixed(1)}`;
}

async function measureSong(input: SongInput, generator: ReturnType<typeof createSongGenerator>) {
  const plan = await planSong(input);
  const song = await generator.generateSong(input);
  const [transcripts, levels] = await Promise.all([
    transcribeLines(song.vocalStem!, song.lyrics),
    measureDecodedAudio(song.audio),
  ]);
  const lines = plan.score.lines.map(({ words }, index) => {
    const expectedWords = words.flatMap(({ spokenText }) => spokenText.split(' '));
    const errorCount = countWordErrors(expectedWords, transcripts[index]!.split(' '));
    return { wordCount: expectedWords.length, errorCount };
  });
  return {
    ...levels,
    lines,
    version: input.style === ORIGINAL_STYLE ? `original, ${input.mood}` : input.style,
    singerId: plan.score.leadSingerId,
    pitchErrors: measurePitchErrors(song.vocalStem!, plan),
  };
}

type SongMeasurement = Awaited<ReturnType<typeof measureSong>>;

function formatWordErrors(measurements: SongMeasurement[]): string {
  const lines = measurements.flatMap((measurement) => measurement.lines);
  return formatShare(
    lines.reduce((sum, { errorCount }) => sum + errorCount, 0),
    lines.reduce((sum, { wordCount }) => sum + wordCount, 0),
  );
}

function printAudioFigures(measurements: SongMeasurement[]): void {
  const pitchErrors = measurements.flatMap((measurement) => measurement.pitchErrors);
  const inTuneCount = pitchErrors.filter((cents) => cents <= 50).length;
  console.log(`Notes within 50 cents: ${formatShare(inTuneCount, pitchErrors.length)}`);
  for (const singerId of ['low', 'high']) {
    const songs = measurements.filter((measurement) => measurement.singerId === singerId);
    console.log(
      `Word errors, ${singerId} voice, ${songs.length} songs: ${formatWordErrors(songs)}`,
    );
  }
  const versions = new Set(measurements.map(({ version }) => version));
  console.table(
    Array.from(versions, (version) => {
      const songs = measurements.filter((measurement) => measurement.version === version);
      return {
        version,
        LUFS: formatRange(songs.map(({ lufs }) => lufs)),
        'max dBTP': Math.max(...songs.map(({ peakDb }) => peakDb)),
        'word errors': formatWordErrors(songs),
      };
    }),
  );
}

/** Needs `ffmpeg`, `pocketsphinx_batch` and its English model, which the app itself does not. */
export async function evaluateSongs({ dataDirectory }: { dataDirectory: string }): Promise<void> {
  const stories = readStories(dataDirectory).slice(FIRST_HELD_OUT_INDEX);
  const inputs = await createInputs(stories);
  printScoreFigures(await Promise.all(inputs.map(planSong)));

  const pool = createWorkerPool(THREAD_COUNT);
  const generator = createSongGenerator(pool);
  const remixStyles = await generator.listRemixStyles();
  const remixes = remixStyles.map(({ id }, index) => ({
    ...inputs[ORIGINAL_COUNT + index]!,
    style: id,
  }));
  const measurements: SongMeasurement[] = [];
  for (const input of [...inputs.slice(0, ORIGINAL_COUNT), ...remixes]) {
    measurements.push(await measureSong(input, generator));
  }
  await pool.destroy();
  printAudioFigures(measurements);
}
