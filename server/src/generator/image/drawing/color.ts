import { formatHex, formatHex8, interpolate, rgb, wcagContrast } from './culori.js';

/** Interpolates in Oklab; `ratio` 0 gives `first` and 1 gives `second`. */
export function mixColors(first: string, second: string, ratio: number): string {
  return formatHex(interpolate([first, second], 'oklab')(ratio));
}

export function applyOpacity(color: string, opacity: number): string {
  return formatHex8({ ...rgb(color)!, alpha: opacity });
}

/** Returns the one of `candidates` with the highest WCAG contrast against `background`. */
export function selectContrastingColor(background: string, candidates: readonly string[]): string {
  return candidates.reduce((best, candidate) =>
    wcagContrast(background, candidate) > wcagContrast(background, best) ? candidate : best,
  );
}
