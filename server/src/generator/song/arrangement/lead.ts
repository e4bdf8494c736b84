import { pickItem, type RandomSource } from '../../random.js';
import {
  convertDegreeToSemitones,
  getChordAtStep,
  isChordDegree,
  SEMITONES_PER_OCTAVE,
} from '../composition/harmony.js';
import { type Score, shiftNotes, STEPS_PER_LINE, type SungLine } from '../composition/score.js';
import { createRange, findMinimum } from '../search.js';
import type { BandNote } from './patterns.js';
import type { LeadPart } from './style.js';

/** Figures as [steps before the next downbeat, degrees from the chord tone that they lead to]. */
const RESPONSE_FIGURES: [number, number][][] = [
  [
    [6, 2],
    [4, 1],
    [2, -1],
  ],
  [
    [6, -3],
    [4, -2],
    [2, -1],
  ],
  [
    [6, 0],
    [4, 2],
    [3, 1],
    [2, -1],
  ],
  [
    [4, 3],
    [3, 2],
    [2, 1],
  ],
];
const RESPONSE_LANDING_STEPS = 4;
const RESPONSE_ACCENT = 0.7;
const DOUBLING_ACCENT = 0.6;

/** Answers `line` in the singer's breath, landing on a chord tone at the next downbeat. */
function composeResponse(score: Score, line: SungLine, figure: [number, number][]): BandNote[] {
  const downbeatStep = Math.ceil(line.notes.at(-1)!.step / STEPS_PER_LINE) * STEPS_PER_LINE;
  const landingChord = getChordAtStep(score.chords, downbeatStep);
  const landingDegree = findMinimum(createRange(2, 6), (degree) =>
    isChordDegree(landingChord, degree) ? Math.abs(degree - 4) : Infinity,
  );
  const events: [number, number][] = [...figure, [0, 0]];
  return events.map(([leadSteps, degreeOffset], index) => {
    const step = downbeatStep - leadSteps;
    const chord = getChordAtStep(score.chords, step);
    return {
      step,
      durationSteps: leadSteps - (events[index + 1]?.[0] ?? -RESPONSE_LANDING_STEPS),
      pitch: score.tonicPitch + convertDegreeToSemitones(chord, landingDegree + degreeOffset),
      accent: RESPONSE_ACCENT,
    };
  });
}

function listSectionLines(score: Score, startStep: number, endStep: number): SungLine[] {
  return score.lines.filter(({ notes }) => {
    const { step } = notes.at(-1)!;
    return step >= startStep && step < endStep;
  });
}

/**
 * States the hook in the intro and the interlude, answers every second line of the verses, and
 * doubles the melody from the final chorus on.
 */
export function arrangeLead(score: Score, part: LeadPart, random: RandomSource): BandNote[] {
  const chorus = score.sections.find(({ id }) => id === 'chorus')!;
  const hook = shiftNotes(
    listSectionLines(score, chorus.startStep, chorus.startStep + STEPS_PER_LINE).flatMap(
      (line) => line.notes,
    ),
    -chorus.startStep,
  ).filter(({ step }) => step >= 0);
  const figure = pickItem(random, RESPONSE_FIGURES);

  const notes = score.sections.flatMap(({ id, startStep, endStep }): BandNote[] => {
    const lines = listSectionLines(score, startStep, endStep);
    switch (id) {
      case 'intro':
      case 'interlude':
        return shiftNotes(hook, startStep).map((note) => ({ ...note, accent: 1 }));
      case 'finalChorus':
      case 'outro':
        return lines.flatMap((line) =>
          line.notes.map((note) => ({ ...note, accent: DOUBLING_ACCENT })),
        );
      case 'verse':
      case 'secondVerse':
        return lines
          .filter((_, index) => index % 2 === (id === 'verse' ? 1 : 0))
          .flatMap((line) => composeResponse(score, line, figure));
      case 'chorus':
      case 'bridge':
        return [];
    }
  });
  const octaveCount = Math.ceil((part.lowestPitch - score.tonicPitch) / SEMITONES_PER_OCTAVE);
  return notes.map((note) => ({ ...note, pitch: note.pitch + octaveCount * SEMITONES_PER_OCTAVE }));
}
