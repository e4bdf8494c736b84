import type { SongSection } from '../../generator.js';
import type { Word } from '../lyrics/words.js';
import type { SingerId } from '../voice/singers.js';

/** A step is a sixteenth note in 4/4 time. */
export const STEPS_PER_BEAT = 4;
export const STEPS_PER_BAR = 16;
/** Chords change on strong beats, the first and third of a bar. */
export const STEPS_PER_CHORD = 8;
export const STEPS_PER_LINE = 32;

export type SectionId =
  'intro' | 'verse' | 'chorus' | 'interlude' | 'secondVerse' | 'bridge' | 'finalChorus' | 'outro';

export interface Section {
  id: SectionId;
  startStep: number;
  endStep: number;
}

export interface Chord {
  /** The scale degree of the root, from 0. */
  rootDegree: number;
  /** Semitones above the tonic for each of the 7 degrees, altered to contain the chord. */
  scale: number[];
}

export interface Note {
  step: number;
  durationSteps: number;
  /** A MIDI note number. */
  pitch: number;
}

export interface SungNote extends Note {
  isStressed: boolean;
}

export interface SungLine {
  section: SongSection;
  words: Word[];
  /** One note for each syllable. */
  notes: SungNote[];
  /** The second singer's notes; empty if the lead sings alone. */
  harmonyNotes: SungNote[];
}

/** Everything that all versions of a song share. */
export interface Score {
  leadSingerId: SingerId;
  /** A MIDI note number near the bottom of the lead singer's range. */
  tonicPitch: number;
  sections: Section[];
  /** One chord for every `STEPS_PER_CHORD` steps. */
  chords: Chord[];
  lines: SungLine[];
  /** The downbeat of the closing tonic chord. */
  finalChordStep: number;
}

export function shiftNotes<Item extends { step: number }>(
  notes: Item[],
  stepOffset: number,
): Item[] {
  return notes.map((note) => ({ ...note, step: note.step + stepOffset }));
}
