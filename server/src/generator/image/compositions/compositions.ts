import type { Composition } from './composition.js';
import { DOUBLE_EXPOSURE, ECHO, LONG_SHADOW } from './graphic.js';
import { PAPER_CUT, POP_GRID, TILES, WALLPAPER, WAVEFORMS } from './patterned.js';
import { OVERPRINT, SPOTLIGHT, SUNBURST } from './poster.js';
import { NEON_GRID, RAINBOW } from './retro.js';
import { HORIZON, VISTA, WINDOW } from './scenic.js';

export const COMPOSITIONS: readonly Composition[] = [
  HORIZON,
  VISTA,
  WINDOW,
  OVERPRINT,
  SUNBURST,
  SPOTLIGHT,
  RAINBOW,
  NEON_GRID,
  POP_GRID,
  PAPER_CUT,
  WALLPAPER,
  TILES,
  WAVEFORMS,
  LONG_SHADOW,
  ECHO,
  DOUBLE_EXPOSURE,
];
