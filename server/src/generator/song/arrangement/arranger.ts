import { createRandomSource, pickItem, pickNumber, type RandomSource } from '../../random.js';
import { clampValue } from '../audio/signal.js';
import type { Score, SectionId } from '../composition/score.js';
import { getNoteSpan, type TimeSpan } from '../composition/timeline.js';
import type { SongPlan } from '../songPlan.js';
import { arrangeAccompaniment } from './accompaniment.js';
import { arrangeDrums } from './drums.js';
import { arrangeLead } from './lead.js';
import type { BandNote } from './patterns.js';
import type { Instrument, Part } from './style.js';

/** The MIDI velocity of a fully accented note at the start and at the end of each section. */
const SECTION_VELOCITIES: Record<SectionId, [number, number]> = {
  intro: [106, 106],
  verse: [96, 102],
  chorus: [112, 114],
  interlude: [114, 110],
  secondVerse: [101, 106],
  bridge: [94, 114],
  finalChorus: [117, 120],
  outro: [118, 112],
};
const VELOCITY_JITTER = 6;

export interface NoteEvent extends TimeSpan {
  pitch: number;
  velocity: number;
}

export interface Track {
  part: Part;
  instrument: Instrument;
  events: NoteEvent[];
}

function arrangePart(score: Score, part: Part, random: RandomSource): BandNote[] {
  switch (part.role) {
    case 'drums':
      return arrangeDrums(score, part, random);
    case 'accompaniment':
      return arrangeAccompaniment(score, part, random);
    case 'lead':
      return arrangeLead(score, part, random);
  }
}

function getSectionVelocity(score: Score, step: number): number {
  const { id, startStep, endStep } = score.sections.findLast(
    (section) => section.startStep <= step,
  )!;
  const [startVelocity, endVelocity] = SECTION_VELOCITIES[id];
  const progress = (step - startStep) / (endStep - startStep);
  return startVelocity + progress * (endVelocity - startVelocity);
}

/** Applies section dynamics, and humanises timing and velocity. */
function performNote(plan: SongPlan, note: BandNote, random: RandomSource): NoteEvent {
  const { startSec, endSec } = getNoteSpan(plan.timeline, note);
  // The difference of two uniform values is triangular, so most notes land close to the grid.
  const jitterSec = ((random() - random()) * plan.style.humanizeMs) / 1000;
  const offsetSec = jitterSec + (note.delaySec ?? 0);
  const velocity =
    note.accent * getSectionVelocity(plan.score, note.step) +
    pickNumber(random, -VELOCITY_JITTER, VELOCITY_JITTER);
  return {
    startSec: startSec + offsetSec,
    endSec: endSec + offsetSec,
    pitch: note.pitch,
    velocity: Math.round(clampValue(velocity, 1, 127)),
  };
}

/** Ends each note no later than the next one of the same pitch, whose sound its release would cut. */
function removeOverlaps(events: NoteEvent[]): NoteEvent[] {
  const nextStartsSec = new Map<number, number>();
  return events
    .toSorted((first, second) => second.startSec - first.startSec)
    .map((event) => {
      const endSec = Math.min(event.endSec, nextStartsSec.get(event.pitch) ?? Infinity);
      nextStartsSec.set(event.pitch, event.startSec);
      return { ...event, endSec };
    })
    .reverse();
}

/** Returns one track for each of the style's parts, with its events in time order. */
export function arrangeBand(plan: SongPlan): Track[] {
  const random = createRandomSource(plan.arrangementSeed);
  return plan.style.parts.map((part) => ({
    part,
    instrument: pickItem<Instrument>(random, part.instrument),
    events: removeOverlaps(
      arrangePart(plan.score, part, random).map((note) => performNote(plan, note, random)),
    ),
  }));
}
