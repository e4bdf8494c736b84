import { pickItem, type RandomSource } from '../../random.js';
import { type Note, type Score, type Section, type SectionId } from '../composition/score.js';
import type { SectionKey } from './style.js';

/** The pattern keys that each section tries, in order. A part without any of them rests. */
const SECTION_KEYS: Record<SectionId, SectionKey[]> = {
  intro: ['intro'],
  verse: ['verse'],
  chorus: ['chorus'],
  interlude: ['chorus'],
  secondVerse: ['secondVerse', 'verse'],
  bridge: ['bridge'],
  finalChorus: ['finalChorus', 'chorus'],
  outro: ['finalChorus', 'chorus'],
};
const SYMBOL_ACCENTS: Record<string, number> = { X: 1, x: 0.8, o: 0.52, r: 0.66 };
const DEFAULT_ACCENT = 0.85;

export interface BandNote extends Note {
  /** From 0 to 1, before section dynamics and humanisation. */
  accent: number;
  delaySec?: number;
}

export function getSymbolAccent(symbol: string): number {
  return SYMBOL_ACCENTS[symbol] ?? DEFAULT_ACCENT;
}

/**
 * Returns the sections in which a part plays, each with its pattern. Sections that use the same key
 * share one choice, and the outro stops at the final chord.
 */
export function assignPatterns<Pattern>(
  score: Score,
  patterns: Partial<Record<SectionKey, Pattern[]>>,
  random: RandomSource,
): (Section & { pattern: Pattern })[] {
  const choices = new Map(
    Object.entries(patterns).map(([key, alternatives]) => [key, pickItem(random, alternatives)]),
  );
  return score.sections.flatMap((section) => {
    const key = SECTION_KEYS[section.id].find((candidate) => choices.has(candidate));
    const endStep = Math.min(section.endStep, score.finalChordStep);
    return key ? { ...section, endStep, pattern: choices.get(key)! } : [];
  });
}
