import { pickInteger, pickItem, type RandomSource } from '../../random.js';

/** A melodic contour, as scale-degree offsets at even intervals of time. */
export type Motif = readonly number[];

export const VERSE_MOTIFS: Motif[] = [
  [-1, -1, 0, 0, 1, 1, 0, 0],
  [1, 1, 1, 0, -1, -1, 0, 0],
  [-1, 0, 1, 1, 1, 0, -1, -1],
  [1, 0, -1, 0, 1, 0, -1, -1],
  [-1, -1, 1, 1, 0, 0, -1, -2],
  [1, 1, 0, 0, -1, -1, -2, -1],
  [-2, -1, 0, 1, 1, 2, 1, 0],
  [1, 1, 1, 2, 1, 0, -1, -1],
  [-1, 1, 1, 0, -1, 1, 1, 0],
  [2, 1, 0, -1, -1, -1, 0, 1],
];

export const CHORUS_MOTIFS: Motif[] = [
  [0, 0, 2, 2, 1, 1, 0, -1],
  [2, 2, 1, 0, 2, 2, 1, 0],
  [-2, -2, 0, 0, 2, 2, 1, 1],
  [2, 2, 2, 1, 0, 0, -1, -1],
  [0, 1, 2, 1, 0, -1, -2, -1],
  [-2, -2, 2, 2, 1, 0, 1, 1],
  [1, 1, -1, -1, 1, 1, 2, 1],
  [0, 0, 0, 1, 2, 2, 0, 0],
  [2, 1, 0, 1, 2, 0, -1, -1],
  [-1, 0, 1, 2, 2, 1, 0, 1],
  [0, -1, -2, -1, 0, 1, 2, 2],
  [2, 0, 0, 2, 1, -1, -1, 1],
];

/** The preferred note onsets of a line, as steps from its downbeat. Negative steps are pickups. */
export const RHYTHM_TEMPLATES: (readonly number[])[] = [
  [0, 2, 4, 6, 8, 12, 14, 16, 20],
  [-2, 0, 4, 6, 8, 10, 12, 14, 16],
  [0, 3, 6, 8, 10, 12, 14, 16, 20],
  [2, 4, 6, 8, 11, 14, 16, 18, 20],
  [-2, 0, 2, 4, 8, 10, 12, 16, 18],
  [0, 2, 3, 6, 8, 10, 11, 14, 16],
  [2, 4, 6, 8, 10, 12, 14, 18, 20],
  [0, 4, 6, 10, 12, 14, 16, 18, 20],
];

/** Like `RHYTHM_TEMPLATES`, for a hook that fits in one bar. */
export const SHORT_HOOK_TEMPLATES: (readonly number[])[] = [
  [-2, 0, 2, 4, 6, 8],
  [0, 3, 6, 8],
  [-2, 0, 3, 4, 6, 8],
];

export function invertMotif(motif: Motif): Motif {
  return motif.map((offset) => -offset);
}

/** Picks one of `motifs`, forwards or in retrograde, and moves two of its notes by a degree. */
export function pickMotif(random: RandomSource, motifs: Motif[]): Motif {
  const source = pickItem(random, motifs);
  const motif = pickItem(random, [[...source], source.toReversed()]);
  for (const offset of [-1, 1]) motif[pickInteger(random, 0, motif.length - 1)]! += offset;
  return motif;
}
