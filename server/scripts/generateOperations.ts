import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import {
  MOODS,
  ORIGINAL_STYLE,
  SEED_TYPES,
  type Generator,
  type PhotoDescription,
  type Song,
  type SummarizedStoryInput,
} from '../src/generator/generator.js';
import { normalizeText } from '../src/text/sentence.js';
import { resolveUserPath } from './userPath.js';

interface OperationContext {
  generator: Generator;
  randomSeed: number;
  /** Returns the path of the new file. */
  writeOutput(fileName: string, content: Uint8Array): Promise<string>;
}

type Operation = (input: unknown, context: OperationContext) => Promise<object>;

const textSchema = z.string().transform(normalizeText);
const storySchema = z.object({ sentences: z.array(textSchema), mood: z.enum(MOODS).optional() });
const songSchema = z.object({ style: z.string().default(ORIGINAL_STYLE) });
const openerSchema = z.object({
  seedType: z.enum(SEED_TYPES),
  seedText: textSchema.default(''),
  photoPath: z.string().optional(),
});

async function summarizeStory(
  input: unknown,
  { generator, randomSeed }: OperationContext,
): Promise<SummarizedStoryInput> {
  const { sentences, mood } = storySchema.parse(input);
  const summary = await generator.generateSummary({ sentences, randomSeed });
  return { sentences, randomSeed, title: summary.title, mood: mood ?? summary.mood };
}

function composeSong(
  generator: Generator,
  story: SummarizedStoryInput,
  style: string,
): Promise<Song> {
  return generator.generateSong({
    ...story,
    style,
    arrangementSeed: story.randomSeed,
    awardedIndexes: [],
    twistIndexes: [],
    includeVocalStem: true,
  });
}

async function describePhotoFile(
  generator: Generator,
  photoPath: string,
): Promise<PhotoDescription> {
  const photo = await generator.preparePhoto({ image: await readFile(resolveUserPath(photoPath)) });
  if (!photo.isAccepted) throw new Error(`photoPath was rejected: ${photo.reason}`);
  return generator.describePhoto(photo);
}

export const OPERATIONS = {
  'moderate-text': (input, { generator }) =>
    generator.moderateText(z.object({ text: textSchema }).parse(input)),

  'generate-opener': async (input, { generator, randomSeed }) => {
    const { photoPath, ...seed } = openerSchema.parse(input);
    const photoDescription = photoPath ? await describePhotoFile(generator, photoPath) : undefined;
    return generator.generateOpener({ ...seed, photoDescription, randomSeed });
  },

  'score-sentence': (input, { generator }) =>
    generator.scoreSentence(
      z.object({ previousSentences: z.array(textSchema), text: textSchema }).parse(input),
    ),

  'generate-twist': (input, { generator, randomSeed }) =>
    generator.generateTwist({ ...storySchema.parse(input), randomSeed }),

  'generate-continuation': (input, { generator, randomSeed }) =>
    generator.generateContinuation({ ...storySchema.parse(input), randomSeed }),

  'generate-prompt': (_input, { generator, randomSeed }) =>
    generator.generatePrompt({ randomSeed }),

  'generate-summary': (input, { generator, randomSeed }) =>
    generator.generateSummary({ ...storySchema.parse(input), randomSeed }),

  'generate-cover': async (input, context) => {
    const { image, subjects } = await context.generator.generateCover(
      await summarizeStory(input, context),
    );
    return { imagePath: await context.writeOutput('cover.jpg', image), subjects };
  },

  'generate-illustrations': async (input, context) => {
    const illustrations = await context.generator.generateIllustrations(
      await summarizeStory(input, context),
    );
    const imagePaths = await Promise.all(
      illustrations.map(({ image }, index) =>
        context.writeOutput(`illustration-${index + 1}.jpg`, image),
      ),
    );
    return { imagePaths };
  },

  'generate-song': async (input, context) => {
    const { style } = songSchema.parse(input);
    const song = await composeSong(context.generator, await summarizeStory(input, context), style);
    return {
      audioPath: await context.writeOutput(`song-${style}.m4a`, song.audio),
      vocalPath:
        song.vocalStem && (await context.writeOutput(`vocal-${style}.wav`, song.vocalStem)),
      durationSec: song.durationSec,
      lyrics: song.lyrics,
    };
  },

  'generate-video': async (input, context) => {
    const story = await summarizeStory(input, context);
    const song = await composeSong(context.generator, story, ORIGINAL_STYLE);
    const { video } = await context.generator.generateVideo({ ...story, song });
    return { videoPath: await context.writeOutput('clip.mp4', video) };
  },
} satisfies Record<string, Operation>;

export type OperationName = keyof typeof OPERATIONS;

/** An input without `randomSeed` uses its line number, so a run can be repeated exactly. */
export function runOperation(
  name: OperationName,
  input: unknown,
  options: { generator: Generator; lineNumber: number; outputDirectory: string },
): Promise<object> {
  const { generator, lineNumber, outputDirectory } = options;
  const { randomSeed } = z.object({ randomSeed: z.int32().default(lineNumber) }).parse(input);
  return OPERATIONS[name](input, {
    generator,
    randomSeed,
    async writeOutput(fileName, content) {
      const filePath = path.join(outputDirectory, `${lineNumber}-${fileName}`);
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(filePath, content);
      return filePath;
    },
  });
}
