import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { z } from 'zod';
import { type Mood, ORIGINAL_STYLE, type SongStyleSummary } from '../../generator.js';
import { FILTER_TYPES } from '../audio/filters.js';
import { DRUM_NAMES } from './drumKit.js';

const REMIX_DIRECTORY = new URL('../../../../assets/song/remixes/', import.meta.url);
const ORIGINAL_DIRECTORY = new URL('../../../../assets/song/originals/', import.meta.url);

const midiValueSchema = z.int().min(0).max(127);
const fractionSchema = z.number().min(0).max(1);

const effectSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.enum(FILTER_TYPES),
    frequencyHz: z.number().min(20).max(15_000),
    gainDb: z.number().optional(),
    q: z.number().positive().optional(),
  }),
  z.strictObject({ type: z.literal('drive'), amount: z.number().positive() }),
  z.strictObject({ type: z.literal('decimate'), factor: z.int().min(2) }),
  z.strictObject({ type: z.literal('echo'), steps: z.number().positive(), gain: fractionSchema }),
  z.strictObject({ type: z.literal('pump'), depth: fractionSchema }),
  z.strictObject({ type: z.literal('crackle'), levelDb: z.number().negative() }),
  z.strictObject({
    type: z.literal('wobble'),
    rateHz: z.number().positive(),
    depthCents: z.number().positive(),
  }),
]);

/** One symbol for each step, in whole beats. Spaces and bar lines are ignored. */
function createPatternSchema(symbols: RegExp): z.ZodType<string, string> {
  return z
    .string()
    .transform((pattern) => pattern.replace(/[ |]/g, ''))
    .pipe(z.string().regex(symbols));
}

/** Accepts one value or several alternatives, of which each arrangement picks one. */
function createChoiceSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value[]> {
  return z.union([schema.transform((value) => [value]), z.array(schema).min(1)]);
}

const sectionKeySchema = z.enum([
  'intro',
  'verse',
  'secondVerse',
  'chorus',
  'bridge',
  'finalChorus',
]);
const drumPatternSchema = z.partialRecord(
  z.enum(DRUM_NAMES),
  createPatternSchema(/^(?:[Xxo.]{4})+$/),
);
const pitchedPatternSchema = createPatternSchema(/^(?:[XxoRrTFSOLA1-8.-]{4})+$/);

const channelFields = {
  name: z.string(),
  /** Loudness while the part plays, relative to the style's other parts. */
  levelDb: z.number().max(0),
  pan: z.number().min(-1).max(1).default(0),
  reverbSend: fractionSchema.default(0.2),
  effects: z.array(effectSchema).default([]),
};
const pitchedFields = {
  ...channelFields,
  /** A General MIDI program, from 0, or an oscillator waveform. */
  instrument: createChoiceSchema(
    z.union([midiValueSchema, z.enum(['square', 'pulse', 'triangle', 'saw'])]),
  ),
  bank: midiValueSchema.default(0),
  lowestPitch: midiValueSchema,
};

const partSchema = z.discriminatedUnion('role', [
  z.strictObject({
    ...channelFields,
    role: z.literal('drums'),
    /** A General MIDI drum kit program. */
    instrument: createChoiceSchema(midiValueSchema),
    patterns: z.partialRecord(sectionKeySchema, createChoiceSchema(drumPatternSchema)),
    fills: z.array(drumPatternSchema).min(1),
    /** The drums that mark the start of a section and the final chord. */
    accents: z.array(z.enum(DRUM_NAMES)).default(['kick', 'crash']),
  }),
  z.strictObject({
    ...pitchedFields,
    role: z.literal('accompaniment'),
    voicing: z.enum(['triad', 'seventh', 'ninth', 'open', 'power']).default('triad'),
    patterns: z.partialRecord(sectionKeySchema, createChoiceSchema(pitchedPatternSchema)),
    /** The share of its written length that a note sounds. */
    gate: fractionSchema.default(0.95),
    strumMs: z.number().min(0).max(40).default(0),
  }),
  z.strictObject({ ...pitchedFields, role: z.literal('lead') }),
]);

const styleSchema = z.strictObject({
  name: z.string(),
  description: z.string(),
  tempoBpm: z.tuple([z.number().min(70), z.number().max(132)]),
  swing: z
    .strictObject({ noteSteps: z.literal([1, 2]), ratio: z.number().min(0.5).max(0.67) })
    .default({ noteSteps: 1, ratio: 0.5 }),
  humanizeMs: z.number().min(0).max(25),
  reverbTime: midiValueSchema,
  vocal: z.strictObject({
    reverbSend: fractionSchema,
    echoSteps: z.number().positive(),
    echoGain: fractionSchema,
  }),
  parts: z.array(partSchema).min(1),
  bandEffects: z.array(effectSchema).default([]),
});

export type Style = z.infer<typeof styleSchema>;
export type Effect = z.infer<typeof effectSchema>;
export type Part = z.infer<typeof partSchema>;
export type DrumPart = Extract<Part, { role: 'drums' }>;
export type AccompanimentPart = Extract<Part, { role: 'accompaniment' }>;
export type LeadPart = Extract<Part, { role: 'lead' }>;
export type Instrument = Part['instrument'][number];
export type SectionKey = z.infer<typeof sectionKeySchema>;

async function readStyle(directory: URL, id: string): Promise<Style> {
  const json = await readFile(new URL(`${id}.json`, directory), 'utf8');
  const result = styleSchema.safeParse(JSON.parse(json));
  if (!result.success) throw new Error(`Invalid style ${id}: ${z.prettifyError(result.error)}`);
  return result.data;
}

async function listRemixStyleIds(): Promise<string[]> {
  const fileNames = await readdir(REMIX_DIRECTORY);
  return fileNames
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => basename(fileName, '.json'))
    .sort();
}

export async function listRemixStyles(): Promise<SongStyleSummary[]> {
  const ids = await listRemixStyleIds();
  return Promise.all(
    ids.map(async (id) => {
      const { name, description } = await readStyle(REMIX_DIRECTORY, id);
      return { id, name, description };
    }),
  );
}

export async function loadStyle(styleId: string, mood: Mood): Promise<Style> {
  if (styleId === ORIGINAL_STYLE) return readStyle(ORIGINAL_DIRECTORY, mood);
  const remixIds = await listRemixStyleIds();
  if (!remixIds.includes(styleId)) {
    const expectedIds = [ORIGINAL_STYLE, ...remixIds].join(', ');
    throw new RangeError(`style must be one of ${expectedIds}; received "${styleId}"`);
  }
  return readStyle(REMIX_DIRECTORY, styleId);
}
