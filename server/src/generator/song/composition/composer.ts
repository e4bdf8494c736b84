import type { Mood, SongSection } from '../../generator.js';
import { createRandomSource, pickInteger, pickItem, type RandomSource } from '../../random.js';
import type { Line } from '../lyrics/lineBreaking.js';
import type { Lyrics } from '../lyrics/lyrics.js';
import { countSyllables } from '../lyrics/words.js';
import { SINGERS } from '../voice/singers.js';
import { parseProgression } from './harmony.js';
import { composeHarmony, composeMelody, type HarmonicContext, type Phrase } from './melody.js';
import { MOOD_PROFILES, type MoodProfile } from './moods.js';
import {
  CHORUS_MOTIFS,
  invertMotif,
  type Motif,
  pickMotif,
  RHYTHM_TEMPLATES,
  SHORT_HOOK_TEMPLATES,
  VERSE_MOTIFS,
} from './motifs.js';
import { composeRhythm, type RhythmOptions } from './rhythm.js';
import {
  type Chord,
  type Score,
  type SectionId,
  shiftNotes,
  STEPS_PER_BAR,
  STEPS_PER_CHORD,
  STEPS_PER_LINE,
  type SungLine,
} from './score.js';

const CHORDS_PER_LINE = STEPS_PER_LINE / STEPS_PER_CHORD;
const KEY_RANGE_SEMITONES = 2;
/** A title of at most this many syllables fits in one bar, so the hook sings it twice. */
const MAX_SHORT_HOOK_SYLLABLE_COUNT = 7;
const VERSE_RHYTHM = { stepCount: STEPS_PER_LINE, maxStretch: 1.15, finalNoteSteps: 4 };
const CHORUS_RHYTHM = { stepCount: STEPS_PER_LINE, maxStretch: 1.25, finalNoteSteps: 4 };
const CADENCE_NOTE_STEPS = 6;

/** A section whose steps count from its own start. */
interface Passage {
  chords: Chord[];
  lines: SungLine[];
}

interface Material {
  profile: MoodProfile;
  tonicPitch: number;
  harmonyIntervalSemitones: number;
  random: RandomSource;
}

function pickProgression({ profile, random }: Material, progressions: string[]): Chord[] {
  return parseProgression(pickItem(random, progressions), profile.modeName);
}

function composeLine(
  section: SongSection,
  words: Line,
  startStep: number,
  phrase: Phrase & RhythmOptions,
  context: HarmonicContext,
): SungLine {
  const rhythm = shiftNotes(composeRhythm(words, phrase), startStep);
  return { section, words, notes: composeMelody(rhythm, phrase, context), harmonyNotes: [] };
}

function shiftLine(line: SungLine, stepOffset: number): SungLine {
  return {
    ...line,
    notes: shiftNotes(line.notes, stepOffset),
    harmonyNotes: shiftNotes(line.harmonyNotes, stepOffset),
  };
}

/** Both verses share a tune: antecedent and consequent phrases on one motif, then a rise over the turnaround. */
function composeVerses(verses: Line[][], material: Material): Passage[] {
  const { profile, random, tonicPitch } = material;
  const loop = pickProgression(material, profile.verseLoops);
  const turnaround = pickProgression(material, profile.turnarounds);
  const motif = pickMotif(random, VERSE_MOTIFS);
  const template = pickItem(random, RHYTHM_TEMPLATES);
  const antecedentPhrase = { motif, centerDegree: 1, targetDegree: pickInteger(random, 1, 3) };
  const consequentPhrase = { motif, centerDegree: pickItem(random, [0, 2]), targetDegree: 0 };
  const ascendingPhrase = {
    motif: motif.toSorted((a, b) => a - b),
    centerDegree: 2,
    targetDegree: 4,
  };

  return verses.map((verse) => {
    const loopLength = (verse.length - 1) * CHORDS_PER_LINE;
    const loopChords = Array.from({ length: loopLength }, (_, index) => loop[index % loop.length]!);
    const chords = [...loopChords, ...turnaround];
    const lines = verse.map((words, index) => {
      const phrase =
        index === verse.length - 1
          ? ascendingPhrase
          : [antecedentPhrase, consequentPhrase][index % 2]!;
      return composeLine(
        'verse',
        words,
        index * STEPS_PER_LINE,
        { ...VERSE_RHYTHM, ...phrase, template },
        { chords, tonicPitch },
      );
    });
    return { chords, lines };
  });
}

/** The chorus is hook, consequent, hook, cadence. The outro sets the hook's words to the cadence. */
function composeChorusAndOutro(lyrics: Lyrics, motif: Motif, material: Material): Passage[] {
  const { profile, random, tonicPitch, harmonyIntervalSemitones } = material;
  const loop = pickProgression(material, profile.chorusLoops);
  const cadenceChords = pickProgression(material, profile.cadences);
  const chords = [...loop, ...loop.slice(0, CHORDS_PER_LINE), ...cadenceChords];
  const composeDuet = (
    words: Line,
    startStep: number,
    phrase: Phrase & RhythmOptions,
  ): SungLine => {
    const context = { chords, tonicPitch };
    const line = composeLine('chorus', words, startStep, phrase, context);
    return { ...line, harmonyNotes: composeHarmony(line.notes, harmonyIntervalSemitones, context) };
  };

  const rhythm = { ...CHORUS_RHYTHM, template: pickItem(random, RHYTHM_TEMPLATES) };
  const hook = { ...rhythm, motif, centerDegree: 4.5, targetDegree: pickInteger(random, 3, 6) };
  const shortHook = {
    ...hook,
    stepCount: STEPS_PER_BAR,
    template: pickItem(random, SHORT_HOOK_TEMPLATES),
  };
  const sequence = {
    ...shortHook,
    centerDegree: pickItem(random, [3.5, 5.5]),
    targetDegree: pickItem(random, [2, 4, 7]),
  };
  const hookLines =
    countSyllables(lyrics.hook) > MAX_SHORT_HOOK_SYLLABLE_COUNT
      ? [composeDuet(lyrics.hook, 0, hook)]
      : [composeDuet(lyrics.hook, 0, shortHook), composeDuet(lyrics.hook, STEPS_PER_BAR, sequence)];

  const consequentMotif = pickMotif(random, CHORUS_MOTIFS);
  const consequentPhrase = {
    ...rhythm,
    motif: consequentMotif,
    centerDegree: 4,
    targetDegree: pickInteger(random, 2, 4),
  };
  const cadence = {
    ...consequentPhrase,
    motif: consequentMotif.map((offset, index) => offset - index / 4),
    targetDegree: 0,
    isCadence: true,
    finalNoteSteps: CADENCE_NOTE_STEPS,
  };
  const cadenceStep = 3 * STEPS_PER_LINE;
  const lines = [
    ...hookLines,
    composeDuet(lyrics.goldLines[0], STEPS_PER_LINE, consequentPhrase),
    ...hookLines.map((line) => shiftLine(line, 2 * STEPS_PER_LINE)),
    composeDuet(lyrics.goldLines[1], cadenceStep, cadence),
  ];
  const outroLine = shiftLine(composeDuet(lyrics.hook, cadenceStep, cadence), -cadenceStep);
  return [
    { chords, lines },
    { chords: cadenceChords, lines: [{ ...outroLine, section: 'outro' }] },
  ];
}

/** The bridge inverts the chorus motif and climbs line by line. */
function composeBridge(bridge: Line[], chorusMotif: Motif, material: Material): Passage {
  const { profile, random, tonicPitch } = material;
  const chords = pickProgression(material, profile.bridges).slice(-bridge.length * CHORDS_PER_LINE);
  const template = pickItem(random, RHYTHM_TEMPLATES);
  const motif = invertMotif(chorusMotif);
  const lines = bridge.map((words, index) => {
    const phrase = {
      ...CHORUS_RHYTHM,
      motif,
      template,
      centerDegree: 2 + index,
      targetDegree: 2 + 1.5 * index,
    };
    return composeLine('bridge', words, index * STEPS_PER_LINE, phrase, { chords, tonicPitch });
  });
  return { chords, lines };
}

function joinPassages(form: [SectionId, Passage][]): Pick<Score, 'sections' | 'chords' | 'lines'> {
  const joined: ReturnType<typeof joinPassages> = { sections: [], chords: [], lines: [] };
  for (const [id, { chords, lines }] of form) {
    const startStep = joined.chords.length * STEPS_PER_CHORD;
    joined.sections.push({ id, startStep, endStep: startStep + chords.length * STEPS_PER_CHORD });
    joined.chords.push(...chords);
    joined.lines.push(...lines.map((line) => shiftLine(line, startStep)));
  }
  return joined;
}

export function composeScore(lyrics: Lyrics, mood: Mood, randomSeed: number): Score {
  const random = createRandomSource(randomSeed);
  const profile = MOOD_PROFILES[mood];
  const leadSingerId = random() < profile.highVoiceProbability ? 'high' : 'low';
  const { centerTonicPitch, harmonyIntervalSemitones } = SINGERS[leadSingerId];
  const tonicPitch =
    centerTonicPitch + pickInteger(random, -KEY_RANGE_SEMITONES, KEY_RANGE_SEMITONES);
  const material = { profile, tonicPitch, harmonyIntervalSemitones, random };

  const chorusMotif = pickMotif(random, CHORUS_MOTIFS);
  const [chorus, outro] = composeChorusAndOutro(lyrics, chorusMotif, material);
  const [verse, secondVerse] = composeVerses(lyrics.verses, material);
  const instrumentalHook = { chords: chorus!.chords.slice(0, CHORDS_PER_LINE), lines: [] };
  const joined = joinPassages([
    ['intro', instrumentalHook],
    ['verse', verse!],
    ['chorus', chorus!],
    ['interlude', instrumentalHook],
    ['secondVerse', secondVerse!],
    ['bridge', composeBridge(lyrics.bridge, chorusMotif, material)],
    ['finalChorus', chorus!],
    ['outro', outro!],
  ]);
  const finalChordStep = joined.sections.at(-1)!.endStep - STEPS_PER_BAR;
  return { leadSingerId, tonicPitch, finalChordStep, ...joined };
}
