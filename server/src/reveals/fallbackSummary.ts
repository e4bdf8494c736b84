import type { Summary } from '../generator/generator.js';

/** Shown if the narrator cannot summarise a story, which must be revealed regardless. */
export const FALLBACK_SUMMARY: Summary = {
  title: 'No Comment',
  recap: 'The narrator has read this story and would prefer not to discuss it.',
  mood: 'absurd',
};

export const FALLBACK_CITATION = 'The judges have declined to give their reasons.';
